import { screen } from '@testing-library/react-native';
import { aJob, aShift, daysOf } from '../builders';
import { tap } from '../support';
import { launchWith } from './journeys';

async function openStats(options) {
  await launchWith({ premium: true, ...options });
  await tap('Stats');
}

test.each(['See Premium', 'Export'])(
  '%s in the locked preview leads to the paywall',
  async name => {
    await openStats({ premium: false, shifts: daysOf([8]) });
    expect(screen.queryByText('Hours per week')).toBeNull();
    await tap(name);
    expect(
      screen.getByRole('heading', { name: 'Shiftworth Premium' }),
    ).toBeOnTheScreen();
  },
);

test('without shifts it says how to start', async () => {
  await openStats({});
  expect(screen.getByText('No stats yet')).toBeOnTheScreen();
});

test('touching a bar shows its figures', async () => {
  await openStats({
    shifts: [...daysOf([10]), aShift({ date: '2026-03-10' })],
  });
  await tap('2 Mar – 8 Mar 2026, 10 h, including 2 h overtime');
  expect(screen.getByText('Includes 2 h overtime')).toBeOnTheScreen();
});

test('old shifts are read only when a chart is paged back to them', async () => {
  const phone = await launchWith({
    premium: true,
    shifts: [aShift({ date: '2025-06-10' }), aShift()],
  });
  const reads = jest.spyOn(phone.services.storage, 'getMany');
  await tap('Stats');
  expect(reads.mock.calls.flat(2)).not.toContain('shifts/2025-06-10');
  await tap('Earlier months');
  expect(reads.mock.calls.flat(2)).toContain('shifts/2025-06-10');
  expect(screen.getByLabelText('June 2025, £160.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Earlier months' })).toBeDisabled();
});

test('the job filter narrows charts and habits', async () => {
  await openStats({
    jobs: [aJob(), aJob({ id: 'bar', name: 'Bar', rate: 10 })],
    shifts: [...daysOf([10]), aShift({ jobId: 'bar', date: '2026-03-03' })],
  });
  await tap('Bar');
  expect(screen.getByLabelText('March 2026, £80.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Average start, 09:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Busiest day, Tuesday')).toBeOnTheScreen();
});

test('the trend compares the same days of last week', async () => {
  await openStats({
    now: '2026-03-10T20:00:00Z',
    shifts: daysOf([4, 4, 8, 8, 8, 0, 0, 6, 6]),
  });
  await tap('Week');
  expect(
    screen.getByLabelText('Hours, 12 h, was 8 h, Up 50%'),
  ).toBeOnTheScreen();
});

test('a failed read can be tried again', async () => {
  const phone = await launchWith({
    premium: true,
    shifts: [aShift({ date: '2025-06-10' }), aShift()],
  });
  await tap('Stats');
  phone.services.storage.failReads = true;
  await tap('Earlier months');
  phone.services.storage.failReads = false;
  await tap('Try again');
  await tap('Earlier months');
  expect(screen.getByLabelText('June 2025, £160.00')).toBeOnTheScreen();
});
