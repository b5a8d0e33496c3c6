import { useState } from 'react';
import type { Instant, Job, Shift } from '@shiftworth/records';
import { useAttempt } from '../../hooks/useAttempt';
import { useSlot } from '../../hooks/useSlot';
import { useServices } from '../../providers/ServicesProvider';
import { useRecordStore } from '../../providers/StoreProvider';
import {
  clockIn,
  clockOut,
  discardOpenShift,
  endBreak,
  moveClockIn,
  setBreakPaid,
  setCalledIn,
  startBreak,
} from '../../store/clockActions';
import { ShiftRefusal } from '../../store/ShiftRefusal';
import { openShiftSlot } from '../../store/slots';
import { useJobOfDuePlan } from './useJobOfDuePlan';
import { usePlan } from './usePlan';
import { useShiftDetails } from './useShiftDetails';

/** A moment that the time clock records. */
export type Punch = 'start' | 'breakStart' | 'breakEnd' | 'end';

/** "When did it happen?", and why the app asks if the user did not. */
export interface TimeQuestion {
  punch: Punch;
  reason?: ShiftRefusal;
}

/** A refusal that another time would mend. */
function isAboutTimes(error: unknown): error is ShiftRefusal {
  return error instanceof ShiftRefusal && error.problem.code !== 'noteTooLong';
}

/** The state and the actions of Today. */
export function useTimeClock(job: Job) {
  const store = useRecordStore();
  const { haptics } = useServices();
  const attempt = useAttempt();
  const openShift = useSlot(openShiftSlot);
  const plan = usePlan(openShift);
  useJobOfDuePlan(plan.due);
  const { details, changeDetails } = useShiftDetails(job, openShift, plan.due);
  const [question, setQuestion] = useState<TimeQuestion>();
  const [justFinished, setJustFinished] = useState<Shift>();

  const actions: Record<Punch, (at?: Instant) => Promise<void>> = {
    start: at =>
      openShift && at !== undefined
        ? moveClockIn(store, at)
        : clockIn(store, job.id, details, at),
    breakStart: at => startBreak(store, at),
    breakEnd: at => endBreak(store, at),
    async end(at) {
      const finished = await clockOut(store, details, at);
      if (finished) {
        setJustFinished(finished);
      }
    },
  };

  async function punchAt(punch: Punch, at?: Instant) {
    await actions[punch](at);
    setQuestion(undefined);
    haptics.play('success');
  }

  async function punchOrAskWhen(punch: Punch) {
    try {
      await punchAt(punch);
    } catch (error) {
      if (punch !== 'end' || !isAboutTimes(error)) {
        throw error;
      }
      setQuestion({ punch, reason: error });
    }
  }

  return {
    openShift,
    plan,
    details,
    changeDetails,
    punch: (punch: Punch) => attempt(() => punchOrAskWhen(punch)),
    punchAt,
    discard: () => attempt(() => discardOpenShift(store)),
    setCalledIn: (calledIn: boolean) =>
      attempt(() => setCalledIn(store, details, calledIn)),
    setBreakPaid: (paid: boolean) => attempt(() => setBreakPaid(store, paid)),
    question,
    askWhen: (punch: Punch) => setQuestion({ punch }),
    dropQuestion: () => setQuestion(undefined),
    justFinished,
    closeSummary: () => setJustFinished(undefined),
  };
}
