import { getFirestore, Query } from 'firebase-admin/firestore';
import { communityRecordsOf } from '../../backend/src/services/community';
import { server } from './server';
import { collectionsMentioning, newIds, outcomeOf, premiumUser } from './steps';

// Each test that counts a cohort has a currency of its own.
const figuresIn = (currency, fields = {}) => ({
  week: '2025-03-03',
  currency,
  rateType: 'hourly',
  hours: 15.5,
  hourlyPay: 5.5,
  ...fields,
});

let user;

beforeEach(async () => {
  server.now = Date.parse('2025-03-12');
  user = await premiumUser();
});

const upload = (figures, ids = newIds()) =>
  user.api('uploadWeekly', { ...figures, ...ids });
const rank = figures => user.api('getPercentiles', figures);

/** Their hours and pay are 1, 2, 3 and so on. */
async function addMembers(count, figures) {
  const batch = getFirestore().batch();
  for (let figure = 1; figure <= count; figure++) {
    communityRecordsOf({
      ...figures,
      ...newIds(),
      hours: figure,
      hourlyPay: figure,
    }).forEach(({ ref, record }) => batch.set(ref, record));
  }
  await batch.commit();
}

it('has no figures at 19 members, and has them at 20', async () => {
  const figures = figuresIn('CHF');
  await addMembers(19, figures);
  expect(await rank(figures)).toEqual({ enough: false });
  await upload(figures);
  expect(await rank(figures)).toEqual({
    enough: true,
    members: 20,
    hours: 75,
    hourlyPay: 25,
  });
});

it('compares only within a week, currency and rate type', async () => {
  await addMembers(20, figuresIn('SEK'));
  for (const other of [
    { week: '2025-02-24' },
    { currency: 'NOK' },
    { rateType: 'shift' },
  ]) {
    expect(await rank(figuresIn('SEK', other))).toEqual({ enough: false });
  }
});

it('ranks without reading the cohort', async () => {
  await addMembers(20, figuresIn('DKK'));
  const readDocuments = jest.spyOn(Query.prototype, 'get');
  expect(await rank(figuresIn('DKK'))).toMatchObject({ enough: true });
  expect(readDocuments).not.toHaveBeenCalled();
});

it('counts an account once a week, whatever ids it sends', async () => {
  const figures = figuresIn('PLN');
  await addMembers(20, figures);
  await upload(figures);
  await upload(figures);
  expect(await rank(figures)).toMatchObject({ members: 21 });
});

it('stores hours and pay apart, for four weeks', async () => {
  const ids = newIds();
  await upload(figuresIn('GBP'), ids);
  const read = async path => {
    const record = (
      await getFirestore().doc(`${path}_2025-03-03`).get()
    ).data();
    return { ...record, expiresAt: record.expiresAt.toDate().toISOString() };
  };
  const cohort = {
    week: '2025-03-03',
    currency: 'GBP',
    rateType: 'hourly',
    expiresAt: '2025-04-07T00:00:00.000Z',
  };
  expect(await read(`communityHours/${ids.hoursId}`)).toEqual({
    ...cohort,
    hours: 15.5,
  });
  expect(await read(`communityPay/${ids.payId}`)).toEqual({
    ...cohort,
    hourlyPay: 5.5,
  });
  expect(await collectionsMentioning(ids.hoursId, ids.payId)).toEqual([
    'communityHours',
    'communityPay',
  ]);
});

it('removes every week of a member who leaves, and nobody else', async () => {
  const ids = newIds();
  await addMembers(20, figuresIn('CZK'));
  await upload(figuresIn('CZK'), ids);
  await upload(figuresIn('CZK', { week: '2025-02-24' }), ids);
  await user.api('leaveCommunity', ids);
  expect(await collectionsMentioning(ids.hoursId, ids.payId)).toEqual([]);
  expect(await rank(figuresIn('CZK'))).toMatchObject({ members: 20 });
});

it.each([
  ['an unfinished week', { week: '2025-03-10' }],
  ['an expired week', { week: '2025-02-03' }],
  ['a week from Tuesday', { week: '2025-02-25' }],
  ['more hours than a week has', { hours: 169 }],
  ['a job name', { jobName: 'Ward 7' }],
])('refuses %s', async (_, fields) => {
  expect(await outcomeOf(upload(figuresIn('GBP', fields)))).toBe('badRequest');
});
