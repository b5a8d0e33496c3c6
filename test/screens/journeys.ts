import { act } from '@testing-library/react-native';
import type { Job, Shift } from '@shiftworth/records';
import { storeRecords } from '../../dev/storeRecords';
import { accountSlot } from '../../mobile/src/store/account/accountSlot';
import { buyPremium } from '../../mobile/src/store/premiumActions';
import { aJob } from '../builders';
import { createPhone, fill, settle, tap, type Phone } from '../support';

/** Goes through onboarding: an hourly job at 20. */
export async function setUpJob(rate = '20') {
  await fill('Job name', 'Warehouse');
  await fill('Pay per hour', rate);
  await tap('Get started');
}

export const LOGIN = { email: 'sam@example.com', password: 'night-shift-8' };

/** Fills in the open sign-in screen. */
export async function signIn({ email, password } = LOGIN) {
  await fill('E-mail', email);
  await fill('Password', password);
  await tap('Sign in');
}

export async function setOnline(phone: Phone, isOnline: boolean) {
  await act(async () => phone.services.network.setOnline(isOnline));
  await settle();
}

type Options = Parameters<typeof createPhone>[0] & {
  jobs?: Job[];
  shifts?: Shift[];
  premium?: boolean;
  /** Signed in to a new account with `LOGIN`. */
  signedIn?: boolean;
};

/** A phone that is past onboarding and holds these records. The app is not open yet. */
export async function phoneWith({
  jobs = [aJob()],
  shifts = [],
  premium = false,
  signedIn = false,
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
  if (signedIn) {
    const user = await phone.services.cloud.auth.createAccount(
      LOGIN.email,
      LOGIN.password,
    );
    await store.change(draft =>
      draft.write(accountSlot, { ...user, expired: false }),
    );
  }
  return phone;
}

/** Opens the app on Today, with these records stored. */
export async function launchWith(options?: Options) {
  const phone = await phoneWith(options);
  await phone.launch();
  return phone;
}
