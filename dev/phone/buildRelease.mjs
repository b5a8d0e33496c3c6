import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import path from 'node:path';

const HERMESC = path.resolve(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function run(command, args) {
  execFileSync(command, args, {
    cwd: 'mobile',
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/**
 * Compiles a store release's JavaScript to Hermes bytecode, which needs neither
 * platform's SDK, and returns its size. Run from the repository's root.
 */
export function buildRelease(platform) {
  const bundle = path.resolve(`node_modules/.cache/release/${platform}.js`);
  const sourceMap = `${bundle}.map`;
  const bytecode = `${bundle}.hbc`;
  mkdirSync(path.dirname(bundle), { recursive: true });

  run('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=mobile/index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--assets-dest=${path.dirname(bundle)}`,
    `--sourcemap-output=${sourceMap}`,
  ]);
  run(HERMESC, ['-emit-binary', '-O', '-w', '-out', bytecode, bundle]);

  return { bytes: statSync(bytecode).size, sourceMap };
}
