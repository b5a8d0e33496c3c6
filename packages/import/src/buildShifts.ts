import { addDays } from '@shiftworth/pay';
import {
  inForce,
  LIMITS,
  type FinishedShift,
  type Job,
  type LocalDate,
} from '@shiftworth/records';
import { jobMatcher, type JobMatch } from './jobs/jobMatcher';
import { withFileRates } from './jobs/withFileRates';
import { mapInTurns } from './mapInTurns';
import type { TimedRow } from './rows/rowTimer';
import { shiftChecker } from './rows/shiftChecker';
import type { Answers, ImportContext, PreviewJob, SkippedRow } from './types';

interface Taken {
  shift: FinishedShift;
  date: LocalDate;
  amount?: number;
}

const LONGEST_SHIFT_DAYS = Math.ceil(LIMITS.shiftHours / 24);

/** Gives each row its job and rate, and leaves out those that the editor would refuse. */
export async function buildShifts(
  timedRows: TimedRow[],
  answers: Answers,
  context: ImportContext,
  onProgress: (share: number) => void,
) {
  const rows = [...timedRows].sort((a, b) => a.start - b.start);
  const problemOf = shiftChecker(await storedAround(rows, context), context);
  const matchOf = jobMatcher(answers.jobs, context);
  const takenByJob = new Map<JobMatch, Taken[]>();

  function take(timed: TimedRow): FinishedShift | SkippedRow {
    const { line, jobName, rate } = timed.row;
    const match = matchOf(jobName);
    const taken = takenByJob.get(match) ?? [];
    takenByJob.set(match, taken);
    const shift = shiftOf(timed, match.job, context);
    const isRateUsable =
      rate === undefined || (rate >= 0 && rate <= LIMITS.amount);
    const reason = isRateUsable ? problemOf(shift) : 'badRate';
    if (reason) {
      return { line, reason };
    }
    taken.push({ shift, date: timed.date, amount: rate });
    return shift;
  }

  const results = await mapInTurns(rows, take, onProgress);
  const jobs = [...takenByJob]
    .filter(([{ isNew }, taken]) => !isNew || taken.length > 0)
    .map(([match, taken]) => assignRates(match, taken, context));
  return { results, jobs };
}

async function storedAround(rows: TimedRow[], { shiftsAround }: ImportContext) {
  const first = rows[0];
  const last = rows[rows.length - 1];
  return first && last
    ? shiftsAround({
        from: addDays(first.date, -LONGEST_SHIFT_DAYS),
        to: addDays(last.date, LONGEST_SHIFT_DAYS),
      })
    : [];
}

function shiftOf(
  { start, end, breaks, zone, row }: TimedRow,
  job: Job,
  { newId, now }: ImportContext,
): FinishedShift {
  return {
    id: newId(),
    jobId: job.id,
    rateId: job.defaultRateId,
    start,
    end,
    zone,
    type: 'normal',
    note: row.note,
    breaks: breaks.map(pause => ({
      id: newId(),
      start: pause.start,
      end: pause.end,
    })),
    updatedAt: now,
  };
}

/** A shift takes the job's rate that pays what its row says, or else keeps the base rate. */
function assignRates(
  match: JobMatch,
  taken: Taken[],
  { newId }: ImportContext,
): PreviewJob {
  const paid = taken.filter(
    (row): row is Required<Taken> => row.amount !== undefined,
  );
  const job = match.isNew ? withFileRates(match.job, paid, newId) : match.job;
  for (const { shift, date, amount } of paid) {
    const rate = job.rates.find(
      ({ amounts }) => inForce(amounts, date).amount === amount,
    );
    shift.rateId = rate?.id ?? job.defaultRateId;
  }
  return {
    ...match,
    job,
    hasRate: paid.some(({ amount }) => amount > 0),
    shiftCount: taken.length,
  };
}
