import { readFileSync } from 'node:fs';
import { priceScenarios } from './priceScenarios';

function main(file: string) {
  try {
    const { answers, problems } = priceScenarios(readFileSync(file, 'utf8'));
    console.log(JSON.stringify(answers, null, 2));
    problems.forEach(fail);
  } catch (error) {
    fail(`Cannot price ${file}. ${error}`);
  }
}

function fail(message: string) {
  console.error(message);
  process.exitCode = 1;
}

if (process.argv[2]) {
  main(process.argv[2]);
} else {
  fail('Usage: npm run -s price -- FILE (see docs/pay-scenarios.md)');
}
