import { addDays, DAY } from '@shiftworth/pay';
import {
  clockIn,
  clockOut,
  endBreak,
  startBreak,
} from '../../mobile/src/store/clockActions';
import { lastImportSlot } from '../../mobile/src/store/import/importSlots';
import { readImport } from '../../mobile/src/store/import/readImport';
import { saveImport } from '../../mobile/src/store/import/saveImport';
import { undoImport } from '../../mobile/src/store/import/undoImport';
import { deleteJob } from '../../mobile/src/store/jobActions';
import {
  confirmPlanned,
  planShifts,
  removePlanned,
} from '../../mobile/src/store/planned/plannedActions';
import { deleteShift, saveShift } from '../../mobile/src/store/shiftActions';
import { aShift, MONDAY } from '../builders';
import { DETAILS, SETTINGS } from './barePhone';

/** What one random number picks for an action to work on. Any of the records may be missing. */
export function choicesFor(roll, { shifts, plannedShifts, jobs }) {
  const oneOf = list => list[roll % list.length];
  return {
    id: `shift-${roll}`,
    date: addDays(MONDAY, roll % 13),
    shift: oneOf(shifts),
    plan: oneOf(plannedShifts),
    importedJob: jobs[1],
  };
}

export const ACTIONS = {
  clockIn: ({ store }) => clockIn(store, 'job', DETAILS),
  startBreak: ({ store }) => startBreak(store),
  endBreak: ({ store }) => endBreak(store),
  clockOut: ({ store }) => clockOut(store, DETAILS),
  add: ({ store }, { id, date }) => saveShift(store, aShift({ id, date })),
  edit: ({ store }, { shift }) =>
    shift && saveShift(store, aDayEarlier(shift), shift),
  delete: ({ store }, { shift }) => shift && deleteShift(store, shift),
  undoDelete: ({ store }, { deleted }) => deleted && saveShift(store, deleted),
  plan: ({ store }, { id, date }) =>
    planShifts(store, [
      aShift({ id: `${id}-early`, date, from: '05:00', to: '08:00' }),
      aShift({ id: `${id}-late`, date: addDays(date, 1), from: '16:00' }),
    ]),
  confirm: ({ store }, { plan }) => plan && confirmPlanned(store, [plan]),
  unplan: ({ store }, { plan }) => plan && removePlanned(store, [plan]),
  undoUnplan: ({ store }, { unplanned }) =>
    unplanned && planShifts(store, [unplanned]),
  import: importTimesheet,
  async undoImport({ store }) {
    const last = await store.read(lastImportSlot);
    return last && undoImport(store, last);
  },
  deleteJob: ({ store }, { importedJob }) =>
    importedJob && deleteJob(store, importedJob.id),
  restore: phone => phone.restore(),
  undoRestore: phone => phone.undo(),
};

function aDayEarlier(shift) {
  return {
    ...shift,
    start: shift.start - DAY,
    end: shift.end - DAY,
    breaks: [],
  };
}

async function importTimesheet({ store }, { date }) {
  const text = [
    'Job,Date,Start,End,Rate',
    `Café,${date},09:00,13:00,15`,
    `Warehouse,${addDays(date, 1)},14:00,18:00,20`,
  ].join('\n');
  const request = { file: { name: 'hours.csv', text }, answers: {} };
  const reading = await readImport(store, request, 1, () => {});
  const newJobs = reading.outcome.jobs
    .filter(({ isNew }) => isNew)
    .map(({ job }) => job);
  await saveImport(store, reading, newJobs, SETTINGS);
}
