import { randomUUID } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import {
  MAX_FILE_BYTES,
  readTimesheet,
  TimesheetError,
} from '@shiftworth/import';
import { clockTimeOf, localDateOf } from '@shiftworth/pay';

async function summaryOf(file?: string) {
  if (!file) {
    throw new Error('Usage: npm run -s read-timesheet -- FILE');
  }
  const path = resolve(process.env.INIT_CWD ?? '', file);
  if (statSync(path).size > MAX_FILE_BYTES) {
    throw new TimesheetError('tooLarge');
  }
  const result = await readTimesheet(
    readFileSync(path, 'utf8'),
    {},
    {
      zone: 'UTC',
      now: Date.now(),
      weekStartsOn: 1,
      jobs: [],
      newId: randomUUID,
      shiftsAround: async () => [],
    },
  );
  if ('ask' in result) {
    return { ask: result.ask };
  }
  const [first] = result.shifts;
  return {
    shifts: result.shifts.length,
    workedMin: result.workedMin,
    skipped: result.skipped.length,
    firstStart: first
      ? `${localDateOf(first.start, first.zone)}T${clockTimeOf(first.start, first.zone)}`
      : null,
  };
}

summaryOf(process.argv[2]).then(
  summary => console.log(JSON.stringify(summary)),
  (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  },
);
