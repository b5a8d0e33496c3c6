import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { worklets } from './worklets.mts';

// Libraries keep their browser builds in `.web.*` files.
const extensions = [
  '.web.mjs',
  '.web.js',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  return {
    plugins: [react(), worklets()],
    define,
    clearScreen: false,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      dedupe: ['react', 'react-dom'],
      extensions,
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [worklets()],
        resolve: { extensions },
        transform: { define },
      },
    },
    build: {
      outDir: '../../node_modules/.cache/preview',
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
    },
    preview: { strictPort: true },
  };
});
