// Builds the JavaScript of both store releases, which needs neither platform's SDK.
import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const root = path.resolve(import.meta.dirname, '..');
const entry = 'mobile/index.js';
const hermesc = path.join(
  root,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function run(command, args) {
  execFileSync(command, args, {
    cwd: path.join(root, 'mobile'),
    stdio: 'inherit',
  });
}

function findDevModules(sourceMap) {
  const { sources } = JSON.parse(readFileSync(sourceMap, 'utf8'));
  const modules = sources.map(source => path.relative(root, source));
  assert(modules.includes(entry), `The source map does not list ${entry}`);
  return modules.filter(file => /^(dev|test)\//.test(file));
}

function checkRelease(platform, folder) {
  const bundle = path.join(folder, `${platform}.js`);
  run('npx', [
    'react-native',
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entry}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
  ]);

  const devModules = findDevModules(`${bundle}.map`);
  if (devModules.length > 0) {
    throw new Error(
      `The ${platform} release must not hold ${devModules.join(', ')}`,
    );
  }

  run(hermesc, ['-emit-binary', '-O', '-w', '-out', `${bundle}.hbc`, bundle]);
  const megabytes = (statSync(`${bundle}.hbc`).size / 1e6).toFixed(1);
  console.log(
    `${platform}: ${megabytes} MB of bytecode, nothing from dev/ or test/`,
  );
}

const folder = mkdtempSync(path.join(tmpdir(), 'shiftworth-release-'));
try {
  checkRelease('android', folder);
  checkRelease('ios', folder);
} finally {
  rmSync(folder, { recursive: true });
}
