import { findShiftProblem } from '@shiftworth/records';
import { canBePriced, hasRate } from '../canBePriced';
import type { Snapshot } from './snapshot';

/** Whether records that each fit their schema also make sense together. */
export function isCoherent({
  settings,
  jobs,
  openShift,
  shifts,
  plannedShifts,
  templates,
  rotations,
  diaryEntries,
}: Snapshot): boolean {
  const allShifts = [...shifts, ...openShift];
  const templateIds = new Set(templates.map(({ id }) => id));

  return (
    settings.length === 1 &&
    openShift.length <= 1 &&
    [jobs, allShifts, plannedShifts, templates, rotations, diaryEntries].every(
      hasUniqueIds,
    ) &&
    jobs.every(job =>
      hasRate(jobs, { jobId: job.id, rateId: job.defaultRateId }),
    ) &&
    canBePriced(jobs, [...allShifts, ...plannedShifts]) &&
    templates.every(template => hasRate(jobs, template)) &&
    rotations.every(({ days }) =>
      days.every(day => day === null || templateIds.has(day)),
    ) &&
    openShift.every(({ end }) => end === null) &&
    [...shifts, ...plannedShifts].every(
      shift => shift.end !== null && !findShiftProblem(shift, [], shift.end),
    )
  );
}

function hasUniqueIds(records: { id: string }[]): boolean {
  return new Set(records.map(({ id }) => id)).size === records.length;
}
