import { isTimeZone } from '@shiftworth/pay';
import { findShiftProblem, type Shift } from '@shiftworth/records';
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
  const ratesByJob = new Map(jobs.map(({ id, rates }) => [id, rates]));
  const hasRate = (jobId: string, rateId: string) =>
    ratesByJob.get(jobId)?.some(({ id }) => id === rateId);
  const canBePriced = ({ jobId, rateId, zone }: Shift) =>
    hasRate(jobId, rateId) && isTimeZone(zone);
  const allShifts = [...shifts, ...openShift];
  const templateIds = new Set(templates.map(({ id }) => id));

  return (
    settings.length === 1 &&
    openShift.length <= 1 &&
    [jobs, allShifts, plannedShifts, templates, rotations, diaryEntries].every(
      hasUniqueIds,
    ) &&
    jobs.every(({ id, defaultRateId }) => hasRate(id, defaultRateId)) &&
    [...allShifts, ...plannedShifts].every(canBePriced) &&
    templates.every(({ jobId, rateId }) => hasRate(jobId, rateId)) &&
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
