import type { Job, Shift } from '@shiftworth/records';
import { openRecordStore } from '../../mobile/src/store/openRecordStore';
import { fileShift } from '../../mobile/src/store/shiftDays';
import { jobsSlot, settingsSlot } from '../../mobile/src/store/slots';
import { aJob } from '../builders';
import { createPhone, fill, tap } from '../support';

/** Goes through onboarding: an hourly job at 20. */
export async function setUpJob(rate = '20') {
  await fill('Job name', 'Warehouse');
  await fill('Pay per hour', rate);
  await tap('Get started');
}

type Options = Parameters<typeof createPhone>[0] & {
  jobs?: Job[];
  shifts?: Shift[];
};

/** A phone that is past onboarding and holds these records. The app is not open yet. */
export async function phoneWith({
  jobs = [aJob()],
  shifts = [],
  ...options
}: Options = {}) {
  const phone = createPhone(options);
  const { storage, clock, locale } = phone.services;
  const store = await openRecordStore(storage, clock);
  await store.change(async draft => {
    draft.write(settingsSlot, {
      currency: locale.currency,
      weekStartsOn: locale.weekStartsOn,
    });
    draft.write(jobsSlot, jobs);
    for (const shift of shifts) {
      await fileShift(draft, shift, clock.now());
    }
  });
  return phone;
}

/** Opens the app on Today, with these records stored. */
export async function launchWith(options?: Options) {
  const phone = await phoneWith(options);
  await phone.launch();
  return phone;
}
