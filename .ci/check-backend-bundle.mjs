// Builds what `firebase deploy` uploads, and loads it.
import assert from 'node:assert';
import { execSync } from 'node:child_process';
import { createRequire, isBuiltin } from 'node:module';

const require = createRequire(import.meta.url);
const metafile = '../node_modules/.cache/backend-bundle.json';

execSync(`npm run --silent bundle -w backend -- --metafile=${metafile}`, {
  stdio: 'inherit',
});

const { inputs, outputs } = require(metafile);
const { dependencies, main } = require('../backend/package.json');

assert.deepEqual(
  Object.keys(inputs).filter(file => /^\.\.\/(dev|test)\//.test(file)),
  [],
  'The backend release must hold nothing from dev/ or test/',
);
for (const { path } of outputs[main].imports) {
  assert(
    isBuiltin(path) || path.split('/')[0] in dependencies,
    `${path} is neither bundled nor installed`,
  );
}

const functions = Object.keys(require(`../backend/${main}`));
assert(functions.length > 0, 'The backend release exports no function');
console.log(
  `backend: ${functions.length} functions, nothing from dev/ or test/`,
);
