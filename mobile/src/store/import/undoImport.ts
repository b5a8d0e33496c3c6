import type { RecordStore } from '../core/recordStore';
import type { SlotReader } from '../core/slot';
import { payslipChecksSlot } from '../payslipActions';
import { readAllPlanned } from '../planned/plannedDays';
import { templatesSlot } from '../rota/rotaSlots';
import { readAllShifts, unfileShifts } from '../shiftDays';
import { jobsSlot, openShiftSlot } from '../slots';
import { lastImportSlot, type LastImport } from './importSlots';

/** What is left of an import: its shifts, and those of its jobs that nothing else uses. */
export async function findImported(
  reader: SlotReader,
  { idPrefix }: LastImport,
) {
  const isImported = ({ id }: { id: string }) => id.startsWith(idPrefix);
  const shifts = await readAllShifts(reader);
  const others = [
    ...shifts.filter(shift => !isImported(shift)),
    await reader.read(openShiftSlot),
    ...(await readAllPlanned(reader)),
    ...(await reader.read(templatesSlot)),
    ...(await reader.read(payslipChecksSlot)),
  ];
  const usedJobIds = new Set(others.map(record => record?.jobId));
  return {
    shifts: shifts.filter(isImported),
    jobs: (await reader.read(jobsSlot)).filter(
      job => isImported(job) && !usedJobIds.has(job.id),
    ),
  };
}

export function undoImport(store: RecordStore, last: LastImport) {
  return store.changeOnDisk(async draft => {
    const { shifts, jobs } = await findImported(draft, last);
    const goneIds = new Set(jobs.map(({ id }) => id));
    await unfileShifts(draft, shifts);
    await draft.update(jobsSlot, all =>
      all.filter(({ id }) => !goneIds.has(id)),
    );
    draft.write(lastImportSlot, null);
  });
}
