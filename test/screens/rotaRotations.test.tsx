import { screen } from '@testing-library/react-native';
import { aShift } from '../builders';
import { choose, createPhone, fill, pick, tap } from '../support';
import { expectLabel, expectText } from './expectations';
import { expectTotal, openHistory } from './historySteps';
import { signIn } from './journeys';

async function addRotation(options?) {
  const phone = await openHistory(options);
  await tap('Calendar');
  await tap('Set up your rota');
  await tap('Add rotation');
  return phone;
}

async function saveFourOnFourOff(options?) {
  const phone = await addRotation(options);
  await tap('4 on 4 off');
  await tap('Save');
  await tap('Back');
  return phone;
}

async function previewFourOnFourOff(options?) {
  const phone = await saveFourOnFourOff(options);
  await tap('Plan 4 on 4 off');
  return phone;
}

test('four taps lay 4 on 4 off over a month: the forecast moves and the totals do not', async () => {
  await saveFourOnFourOff({
    premium: true,
    shifts: [aShift()],
    now: '2026-03-16T06:00:00+00:00',
  });
  await tap('List');
  await tap('Stats');
  expectLabel('So far in March 2026, £160.00');
  await tap('Today');

  await tap('History');
  await tap('Calendar');
  await tap('Plan 4 on 4 off');
  await tap('Plan 8 shifts');

  expectTotal('£160.00');
  await tap('Stats');
  expectLabel('Expected for March 2026, £2,400.00');
});

test('one Undo takes the whole rotation back', async () => {
  await previewFourOnFourOff();
  await tap('Plan 8 shifts');
  expect(screen.getAllByLabelText(/Planned 07:00/)).toHaveLength(8);
  await tap('Undo');
  expect(screen.queryAllByLabelText(/Planned 07:00/)).toEqual([]);
});

test('the next month continues from the day that the last one started on', async () => {
  await previewFourOnFourOff();
  await choose('Start the cycle on', 'Day 4: Day');
  await tap('Plan 8 shifts');
  await tap('Next month');
  await tap('Plan 4 on 4 off');
  expectLabel(/^Wednesday 1 April. Planned 07:00 – 19:00/);
  expectLabel('Thursday 2 April. No shifts');
});

test('a clash is listed and skipped', async () => {
  await previewFourOnFourOff({
    shifts: [aShift({ date: '2026-03-15', from: '22:00', to: '08:00' })],
  });
  expectText('Overlaps 22:00 – 08:00 on Sun 15 Mar');
  await tap('Plan 7 shifts');
  expectLabel('Monday 16 March. Today. No shifts');
});

test('dates more than two years ahead are refused', async () => {
  await previewFourOnFourOff();
  await pick('To', '2028-03-17');
  expectText('Choose dates within two years of today.');
  expect(screen.queryByRole('button', { name: /^Plan \d+ shifts/ })).toBeNull();
});

test('a failed save can be tried again', async () => {
  const { services } = await previewFourOnFourOff();
  services.storage.failWrites = true;
  await tap('Plan 8 shifts');
  expect(screen.getByRole('alert')).toBeOnTheScreen();
  services.storage.failWrites = false;
  await tap('Plan 8 shifts');
  expectText('Planned 8 shifts');
});

test('a month’s plans can be removed at once', async () => {
  await previewFourOnFourOff();
  await tap('Plan 8 shifts');
  await tap('Remove these planned shifts');
  await tap('Remove');
  expect(screen.queryAllByLabelText(/Planned 07:00/)).toEqual([]);
});

test('a custom cycle needs a shift', async () => {
  await addRotation();
  await fill('Rotation name', 'Mine');
  await tap('Save');
  expectText('Put a shift on at least one day');
  await tap('Night, Warehouse');
  await tap('Day 2: Off');
  await tap('Remove the last day');
  await tap('Save');
  expectText('1 shift in 6 days');
});

test('a deleted template’s days become days off', async () => {
  await addRotation();
  await tap('4 on 4 off');
  await tap('Night, Warehouse');
  await tap('Day 4: Day');
  await tap('Save');
  await tap('Night');
  await tap('Delete');
  await tap('Delete');
  expectText('3 shifts in 8 days');
});

test('plans, templates and rotations return from a backup', async () => {
  const { server } = await previewFourOnFourOff({
    premium: true,
    signedIn: true,
  });
  await tap('Plan 8 shifts');
  await tap('Settings');
  await tap('Backup and restore');
  await tap('Back up now');
  await screen.unmountAsync();

  await createPhone({ server }).launch();
  await tap('Restore a backup');
  await tap('Sign in');
  await signIn();
  await tap('16 Mar 2026 at 09:00');
  await tap('Restore my records');
  await tap('History');
  await tap('Calendar');
  expect(screen.getAllByLabelText(/Planned 07:00 – 19:00, Day/)).toHaveLength(
    8,
  );
  expectText('4 on 4 off');
});
