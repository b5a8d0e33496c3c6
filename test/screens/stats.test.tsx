import { screen } from '@testing-library/react-native';
import { aJob, aShift, daysOf } from '../builders';
import { tap } from '../support';
import { expectLabel, expectText } from './expectations';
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
  expectText('No stats yet');
});

test('touching a bar shows its figures', async () => {
  await openStats({
    shifts: [...daysOf([10]), aShift({ date: '2026-03-10' })],
  });
  await tap('2 Mar – 8 Mar 2026, 10 h, including 2 h overtime');
  expectText('Includes 2 h overtime');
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
  expectLabel('June 2025, £160.00');
  expect(screen.getByRole('button', { name: 'Earlier months' })).toBeDisabled();
});

test('the job filter narrows charts and habits', async () => {
  await openStats({
    jobs: [aJob(), aJob({ id: 'bar', name: 'Bar', rate: 10 })],
    shifts: [...daysOf([10]), aShift({ jobId: 'bar', date: '2026-03-03' })],
  });
  await tap('Bar');
  expectLabel('March 2026, £80.00');
  expectLabel('Average start, 09:00');
  expectLabel('Busiest day, Tuesday');
});

test('the trend compares the same days of last week', async () => {
  await openStats({
    now: '2026-03-10T20:00:00Z',
    shifts: daysOf([4, 4, 8, 8, 8, 0, 0, 6, 6]),
  });
  await tap('Week');
  expectLabel('Hours, 12 h, was 8 h, Up 50%');
});

test('a chart that could not be read is tried again on the same page', async () => {
  const phone = await launchWith({
    premium: true,
    shifts: [aShift({ date: '2025-06-10' }), aShift()],
  });
  await tap('Stats');
  phone.services.storage.failReads = true;
  await tap('Earlier months');
  phone.services.storage.failReads = false;
  await tap('Try again');
  expectLabel('June 2025, £160.00');
});
