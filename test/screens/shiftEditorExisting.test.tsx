import { screen } from '@testing-library/react-native';
import { aJob, aShift, at, daysOf } from '../builders';
import { fill, pick, tap } from '../support';
import { launchWith } from './journeys';

const now = '2026-03-07T12:00:00+00:00';

async function openShift(times: RegExp, options) {
  const phone = await launchWith({ now, ...options });
  await tap('History');
  await tap(times);
  return phone;
}

test('editing Monday updates Friday’s overtime', async () => {
  await openShift(/09:00 – 17:00/, {
    jobs: [aJob({ rules: { dailyOtThresholdMin: null } })],
    shifts: [
      aShift(),
      ...daysOf([0, 8, 8, 8]),
      aShift({ date: '2026-03-06', from: '10:00', to: '18:00' }),
    ],
  });
  await pick('End', '19:00');
  await tap('Save');
  await tap(/10:00 – 18:00/);
  expect(screen.getByLabelText('Overtime, 2 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total, £180.00')).toBeOnTheScreen();
});

test('a note in any script is kept, and changes no pay', async () => {
  const shift = aShift({ end: at('2026-03-02 16:00') + 54_000 });
  const phone = await openShift(/09:00 – 16:00/, { shifts: [shift] });
  await fill('Note', '夜勤 👩🏽‍⚕️ مناوبة');
  await tap('Save');
  await phone.relaunch();
  await tap('History');
  await tap(/09:00 – 16:00/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('夜勤 👩🏽‍⚕️ مناوبة');
  expect(screen.getByLabelText('Total, £140.30')).toBeOnTheScreen();
});

test('a shift is edited in the zone it was worked in', async () => {
  await openShift(/09:00 – 17:00/, {
    shifts: [aShift({ zone: 'America/New_York' })],
  });
  await pick('End', '16:00');
  expect(screen.getByText(/New York time/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Worked, 7 h')).toBeOnTheScreen();
});

test('a shift is deleted only once that is confirmed', async () => {
  await openShift(/09:00 – 17:00/, { shifts: [aShift()] });
  await tap('Delete shift');
  await tap('Cancel');
  await tap('Delete shift');
  await tap('Delete');
  expect(screen.getByText('No shifts yet')).toBeOnTheScreen();
});
