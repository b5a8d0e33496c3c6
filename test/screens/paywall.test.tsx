import { act, screen } from '@testing-library/react-native';
import { DAY, SECOND } from '@shiftworth/pay';
import { billingWithoutStore } from '../../mobile/src/services/billing';
import { tap } from '../support';
import { expectText } from './expectations';
import { launchWith, setOnline } from './journeys';

async function openPaywall(prepare = () => {}) {
  const phone = await launchWith();
  await act(async () => prepare(phone.services));
  await tap('Settings');
  await tap('Subscription');
  return phone;
}

async function subscriptionRow() {
  await tap('Settings');
  return screen.getByRole('button', { name: 'Subscription' });
}

test('buying a month makes the user premium for it', async () => {
  await openPaywall();
  await tap('Monthly');
  await tap('Buy');
  expect(await subscriptionRow()).toHaveTextContent(
    /Premium until Wed, 15 Apr 2026/,
  );
});

test('after buying, the user lands where they were going', async () => {
  await launchWith();
  await tap('Settings');
  await tap('Export');
  await tap('Buy');
  expect(screen.getByRole('heading', { name: 'Export' })).toBeOnTheScreen();
});

test('a cancelled purchase says so', async () => {
  await openPaywall(({ billing }) => (billing.cancels = true));
  await tap('Buy');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Purchase cancelled. You have not been charged.',
  );
});

test('a failed purchase says so', async () => {
  const phone = await openPaywall();
  phone.services.billing.fails = true;
  await tap('Buy');
  expect(screen.getByRole('alert')).toHaveTextContent(
    /The store did not answer/,
  );
});

test('a slow purchase keeps the button busy', async () => {
  const phone = await openPaywall();
  phone.services.billing.slow = true;
  await tap('Buy');
  expect(screen.getByRole('button', { name: 'Buy' })).toBeBusy();
});

test('offline, buying needs internet', async () => {
  await openPaywall(({ network }) => network.setOnline(false));
  expect(screen.getByRole('alert')).toHaveTextContent('Needs internet');
  expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
});

test('the offerings appear when the connection returns', async () => {
  const phone = await openPaywall(({ network }) => network.setOnline(false));
  await setOnline(phone, true);
  expectText('Yearly');
});

test('without a store, the paywall says that nothing is on sale', async () => {
  await openPaywall(({ billing }) =>
    Object.assign(billing, billingWithoutStore),
  );
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Premium is not on sale in this version.',
  );
});

test('restoring brings back a purchase made elsewhere', async () => {
  await openPaywall(({ billing }) => billing.purchase('yearly'));
  await tap('Restore purchases');
  expect(await subscriptionRow()).toHaveTextContent(
    /Premium until Tue, 16 Mar 2027/,
  );
});

test('restoring with nothing bought says so', async () => {
  await launchWith();
  await tap('Settings');
  await tap('Restore purchases');
  expectText('The store has no purchase to restore');
});

test.each([
  ['fails', { fails: true }],
  ['is empty', billingWithoutStore],
])('premium stays when the refresh %s', async (_, behaviour) => {
  const phone = await launchWith({ premium: true });
  Object.assign(phone.services.billing, behaviour);
  await phone.relaunch();
  expect(await subscriptionRow()).toHaveTextContent(/Premium until/);
});

test.each([
  ['holds to its last second', 33 * DAY, /Waiting for the renewal/],
  ['ends a second later', 33 * DAY + SECOND, /Premium ended/],
])('grace %s', async (_, sincePurchase, status) => {
  const phone = await launchWith({ premium: true });
  await phone.wait(sincePurchase);
  expect(await subscriptionRow()).toHaveTextContent(status);
});

test('the chosen plan’s price is repeated beside Buy', async () => {
  await openPaywall();
  await tap('Monthly');
  expect(screen.getAllByText('$2.99 a month, until you cancel')).toHaveLength(
    2,
  );
});
