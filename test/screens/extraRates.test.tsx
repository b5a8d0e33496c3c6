import { screen } from '@testing-library/react-native';
import { HOUR } from '@shiftworth/pay';
import { aJob, aShift } from '../builders';
import { choose, fill, tap } from '../support';
import { editJob } from './jobSteps';
import { launchWith } from './journeys';

const inCharge = {
  id: 'charge',
  label: 'In charge',
  amounts: [{ from: null, amount: 30 }],
};
const WORKED_IN_CHARGE = {
  now: '2026-03-16T18:00:00Z',
  jobs: [aJob({ rates: [...aJob().rates, inCharge] })],
  shifts: [aShift({ date: '2026-03-16', rateId: 'charge' })],
};

test('a free user who adds a second rate meets the paywall', async () => {
  await editJob();
  await tap('Add an extra rate');
  expect(
    screen.getByRole('heading', { name: 'Shiftworth Premium' }),
  ).toBeOnTheScreen();
});

test('an added rate can be chosen on Today', async () => {
  const phone = await editJob({ premium: true });
  await tap('Add an extra rate');
  await fill('Rate name', 'In charge');
  await fill('Rate amount', '30');
  await tap('Save');
  await phone.relaunch();
  await choose('Rate', 'In charge');
  await tap('Clock in');
  await phone.wait(HOUR);
  expect(screen.getByLabelText('Earned this shift, £30.00')).toBeOnTheScreen();
});

test('the editor prices a shift at the chosen rate', async () => {
  await launchWith({ premium: true, jobs: WORKED_IN_CHARGE.jobs });
  await tap('Add past shift');
  await choose('Rate', 'In charge');
  expect(
    screen.getByLabelText('Regular, 8 h at £30.00, £240.00'),
  ).toBeOnTheScreen();
});

test('removing a rate reprices nothing', async () => {
  const phone = await editJob({ ...WORKED_IN_CHARGE, premium: true });
  await tap('Remove rate');
  await tap('Save');
  await phone.relaunch();
  expect(screen.queryByLabelText('Rate')).toBeNull();
  expect(screen.getByLabelText('Earned today, £240.00')).toBeOnTheScreen();
});

test('without premium, an old shift keeps its extra rate', async () => {
  await launchWith(WORKED_IN_CHARGE);
  expect(screen.getByLabelText('Earned today, £240.00')).toBeOnTheScreen();
});

test('without premium, a repeated shift takes the base rate', async () => {
  await launchWith(WORKED_IN_CHARGE);
  await tap('Add past shift');
  expect(
    screen.getByLabelText('Regular, 8 h at £20.00, £160.00'),
  ).toBeOnTheScreen();
});
