import type { Job, Shift } from '@shiftworth/records';
import { storeRecords } from '../../dev/storeRecords';
import { buyPremium } from '../../mobile/src/store/premiumActions';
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
  premium?: boolean;
};

/** A phone that is past onboarding and holds these records. The app is not open yet. */
export async function phoneWith({
  jobs = [aJob()],
  shifts = [],
  premium = false,
  ...options
}: Options = {}) {
  const phone = createPhone(options);
  const store = await storeRecords(phone.services, {
    settings: phone.services.locale,
    jobs,
    shifts,
  });
  if (premium) {
    await buyPremium(store, phone.services.billing, 'monthly');
  }
  return phone;
}

/** Opens the app on Today, with these records stored. */
export async function launchWith(options?: Options) {
  const phone = await phoneWith(options);
  await phone.launch();
  return phone;
}
