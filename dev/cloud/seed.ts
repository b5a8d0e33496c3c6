import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { addDays, DAY, localDateOf, periodOf } from '@shiftworth/pay';
import { RATE_TYPES, type Instant, type LocalDate } from '@shiftworth/records';
import { communityRecordsOf } from '../../backend/src/services/community';
import { claimEntitlement } from '../../backend/src/services/entitlements';
import { LOOPBACK, type Stack } from './stacks';
import { TEST_LOGINS } from './testLogins';

const CURRENCIES = ['GBP', 'EUR', 'USD'];
const COHORT_SIZE = 24;
const MONDAY = 1;

export async function seed({ projectId, ports }: Stack): Promise<void> {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK}:${ports.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK}:${ports.firestore}`;
  const app = initializeApp({ projectId });
  const now = Date.now();

  await createTestLogins(now);
  // This week too, since it may finish while the emulators run.
  const thisWeek = periodOf('week', localDateOf(now, 'UTC'), MONDAY).from;
  for (const weeksAgo of [0, 1, 2]) {
    await createCohorts(addDays(thisWeek, -7 * weeksAgo));
  }
  await deleteApp(app);
}

async function createTestLogins(now: Instant) {
  const { free, premium, password } = TEST_LOGINS;
  const create = (email: string) =>
    getAuth().createUser({ email, password, emailVerified: true });
  await create(free);
  const { uid } = await create(premium);
  await claimEntitlement(
    { userId: uid, email: premium },
    { purchaseId: 'test-login', expiresAt: now + 365 * DAY },
    now,
  );
}

async function createCohorts(week: LocalDate) {
  const members = CURRENCIES.flatMap(currency =>
    RATE_TYPES.flatMap(rateType =>
      Array.from({ length: COHORT_SIZE }, (_, place) => ({
        week,
        currency,
        rateType,
        hours: 8 + 2 * place,
        hourlyPay: 11.5 + 0.75 * place,
        hoursId: randomUUID(),
        payId: randomUUID(),
      })),
    ),
  );
  const batch = getFirestore().batch();
  for (const { ref, record } of members.flatMap(communityRecordsOf)) {
    batch.set(ref, record);
  }
  await batch.commit();
}
