import { v4 as newId } from 'uuid';
import { addDays, datesIn, localDateOf, MINUTE } from '@shiftworth/pay';
import {
  choosableRates,
  jobOf,
  type Job,
  type LocalDate,
  type Shift,
} from '@shiftworth/records';
import { findProblemBeside } from '../../../store/checkShift';
import type { RecordStore } from '../../../store/core/recordStore';
import { latestShift } from '../../../store/latestShift';
import { shiftSlotsFor } from '../../../store/shiftDays';
import { jobsSlot, openShiftSlot } from '../../../store/slots';
import { daysInReach } from './daysInReach';
import { formFromShift } from './formFromShift';
import type { ShiftForm } from './shiftForm';
import { shiftFromForm } from './shiftFromForm';

const DAYS_TO_LOOK_BACK = 31;

/** What a new shift starts as: the last one again, on `date` or the latest free day on which it is over. */
export async function proposeShift(
  store: RecordStore,
  activeJob: Job,
  isPremium: boolean,
  date?: LocalDate,
): Promise<ShiftForm> {
  const blank: ShiftForm = {
    jobId: activeJob.id,
    rateId: activeJob.defaultRateId,
    type: 'normal',
    note: '',
    date: date ?? localDateOf(store.clock.now(), store.clock.zone()),
    start: '09:00',
    end: '17:00',
    extraDay: false,
    breaks: [],
    tips: null,
    bonus: null,
    mileage: null,
  };
  const last = await latestShift(store);
  const lastJob = jobOf(await store.read(jobsSlot), last?.jobId);
  const job = lastJob && !lastJob.archived ? lastJob : activeJob;
  const rate = choosableRates(job, blank.date, isPremium).find(
    ({ id }) => id === last?.rateId,
  );
  const form = {
    ...blank,
    ...(last && repeatOf(last)),
    jobId: job.id,
    rateId: rate?.id ?? job.defaultRateId,
  };
  return { ...form, date: date ?? (await latestFreeDay(store, form)) };
}

function repeatOf(last: Shift) {
  const { type, start, end, extraDay, breaks } = formFromShift(last);
  // To the minute, a clock-in and out by mistake would read as 24 hours.
  const isMistap = last.end !== null && last.end - last.start < MINUTE;
  return {
    ...(!isMistap && { start, end }),
    type,
    // Seconds are not repeated, so an extra day or a break of mere seconds goes too.
    extraDay: extraDay && start !== end,
    breaks: breaks
      .filter(pause => pause.start !== pause.end)
      .map(pause => ({ ...pause, id: newId(), isRepeated: true })),
  };
}

async function latestFreeDay(
  store: RecordStore,
  form: ShiftForm,
): Promise<LocalDate> {
  const subject = { id: newId(), zone: store.clock.zone() };
  const now = store.clock.now();
  const open = await store.read(openShiftSlot);
  const dates = datesIn({
    from: addDays(form.date, -DAYS_TO_LOOK_BACK),
    to: form.date,
  });
  for (const date of dates.reverse()) {
    const days = await store.readAll(shiftSlotsFor(daysInReach(date)));
    const neighbours = days.flat().concat(open ?? []);
    const shift = shiftFromForm({ ...form, date }, subject, neighbours);
    if (
      shift.end <= now &&
      findProblemBeside(shift, days.flat(), open, now)?.code !== 'overlap'
    ) {
      return date;
    }
  }
  return form.date;
}
