// Builds the JavaScript of both store releases and checks what went into it.
import assert from 'node:assert';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { buildRelease } from '../dev/phone/buildRelease.mjs';

function findDevModules(sourceMap) {
  const { sources } = JSON.parse(readFileSync(sourceMap, 'utf8'));
  const modules = sources.map(source => path.relative('.', source));
  assert(modules.includes('mobile/index.js'), 'The source map has no entry');
  return modules.filter(file => /^(dev|test)\//.test(file));
}

for (const platform of ['android', 'ios']) {
  const { bytes, sourceMap } = buildRelease(platform);
  const devModules = findDevModules(sourceMap);
  assert(
    devModules.length === 0,
    `The ${platform} release must not hold ${devModules.join(', ')}`,
  );
  const megabytes = (bytes / 1e6).toFixed(1);
  console.log(
    `${platform}: ${megabytes} MB of bytecode, nothing from dev/ or test/`,
  );
}
