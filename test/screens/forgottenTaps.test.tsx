import { screen } from '@testing-library/react-native';
import { HOUR, SECOND } from '@shiftworth/pay';
import { aShift, at } from '../builders';
import { pick, tap } from '../support';
import { launchWith } from './journeys';

async function clockedInFor(ms) {
  const phone = await launchWith();
  await tap('Clock in');
  await phone.wait(ms);
  return phone;
}

test('starting ten minutes ago takes two taps', async () => {
  await launchWith();
  await tap('Started earlier');
  await tap('10 min ago');
  expect(screen.getByText('Working since 08:50')).toBeOnTheScreen();
});

test('the start of a running shift can be moved', async () => {
  await clockedInFor(HOUR);
  await tap('Started earlier');
  await pick('Pick the exact time', '07:00');
  expect(screen.getByLabelText('Earned this shift, £60.00')).toBeOnTheScreen();
});

test('a start inside another shift is refused', async () => {
  await launchWith({
    shifts: [aShift({ date: '2026-03-16', from: '05:00', to: '08:45' })],
  });
  await tap('Started earlier');
  await tap('30 min ago');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Overlaps a shift on Mon, 16 Mar 2026',
  );
});

test('a start in the future is refused', async () => {
  await launchWith();
  await tap('Started earlier');
  await pick('Pick the exact time', '09:30');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'That time has not come yet. Check the day.',
  );
});

test('a break can begin earlier', async () => {
  await clockedInFor(2 * HOUR);
  await tap('Break began earlier');
  await tap('30 min ago');
  expect(screen.getByLabelText('Earned this shift, £30.00')).toBeOnTheScreen();
});

test('the banner comes at 24 hours, not before', async () => {
  const phone = await clockedInFor(24 * HOUR - SECOND);
  expect(screen.queryByRole('alert')).toBeNull();
  await phone.wait(SECOND);
  expect(screen.getByRole('alert')).toHaveTextContent(
    /Did you forget to clock out/,
  );
});

test('a forgotten clock-out is fixed from the banner', async () => {
  await clockedInFor(25 * HOUR);
  await tap('Set the real end');
  await pick('Pick the exact time', '17:00');
  expect(
    screen.getByLabelText('Mon 16 Mar, 09:00 – 17:00, £160.00'),
  ).toBeOnTheScreen();
});

test('clocking out after 36 hours asks for the real end', async () => {
  await clockedInFor(37 * HOUR);
  await tap('Clock out');
  expect(screen.getByText('When did you finish?')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(
    'A shift can last up to 36 hours',
  );
});

test('a shift started by mistake can be discarded', async () => {
  await clockedInFor(HOUR);
  await tap('Discard shift');
  await tap('Discard');
  expect(screen.getByLabelText('Earned today, £0.00')).toBeOnTheScreen();
});

test('clocking in sets a reminder for 24 hours later', async () => {
  const phone = await clockedInFor(SECOND);
  expect(phone.services.reminders.pending).toMatchObject([
    { at: at('2026-03-17 09:00'), title: 'Still at work?' },
  ]);
});

test('clocking out cancels the reminder', async () => {
  const phone = await clockedInFor(HOUR);
  await tap('Clock out');
  expect(phone.services.reminders.pending).toEqual([]);
});

test('someone who refused notifications is not asked again', async () => {
  const phone = await launchWith();
  phone.services.reminders.allowed = false;
  await tap('Clock in');
  await phone.relaunch();
  expect(phone.services.reminders.timesAsked).toBe(1);
});

test('a shift forgotten since Monday leaves room to add Thursday’s', async () => {
  await clockedInFor(4 * 24 * HOUR);
  await tap('History');
  await tap('Add shift');
  await tap('Save');
  expect(screen.getByText('Saved the shift on Thu 19 Mar')).toBeOnTheScreen();
});
