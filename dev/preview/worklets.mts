import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Runs Reanimated's Babel plugin, as Metro does, on the files that animate. */
export function worklets(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: { include: /\.(js|tsx?)$/, exclude: /\/\.vite\// },
        code: /['"](worklet|react-native-(reanimated|gesture-handler))['"]/,
      },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          babelrc: false,
          configFile: false,
          compact: false,
          sourceMaps: true,
          // Vite's scan for dependencies hands over the app's files with their types still in.
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: [
            [
              'react-native-worklets/plugin',
              { omitNativeOnlyData: true, disableSourceMaps: true },
            ],
          ],
        });
        return { code: result?.code ?? source, map: result?.map };
      },
    },
  };
}
