import { addDays, MINUTE } from '@shiftworth/pay';
import {
  isAbsence,
  jobOf,
  planDueAt,
  planOf,
  type Shift,
} from '@shiftworth/records';
import { useCurrentJobs } from '../../hooks/useActiveJob';
import { useNow, useToday } from '../../hooks/useNow';
import { usePlannedShifts } from '../../hooks/usePlannedShifts';
import { useSlot } from '../../hooks/useSlot';
import { plannedDaysSlot } from '../../store/planned/plannedSlots';

/** Enough planned days to see past a stretch of leave. */
const DAYS_TO_READ_AHEAD = 21;

export type Plan = ReturnType<typeof usePlan>;

/** The rota as Today sees it. */
export function usePlan(openShift: Shift | null) {
  const now = useNow(MINUTE);
  const today = useToday();
  const jobs = useCurrentJobs();
  const days = useSlot(plannedDaysSlot);
  const lastDay =
    days
      .filter(day => day > today)
      .slice(0, DAYS_TO_READ_AHEAD)
      .at(-1) ?? today;
  const { data = [], error } = usePlannedShifts({
    from: addDays(days[0] ?? today, -1),
    to: addDays(lastDay, 1),
  });

  const beingWorked = openShift ? planOf(openShift, data) : undefined;
  const others = data.filter(
    plan => plan !== beingWorked && jobOf(jobs, plan.jobId),
  );
  const isOver = ({ end }: Shift) => end !== null && end <= now;
  return {
    error,
    /** What clocking in now would take over. */
    due: openShift ? undefined : planDueAt(others, now),
    next: others.find(plan => !isOver(plan) && !isAbsence(plan.type)),
    unconfirmed: others.filter(isOver),
  };
}
