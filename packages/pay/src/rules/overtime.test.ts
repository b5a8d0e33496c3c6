import { aJob, aShift, daysOf } from '../../../../test/builders';
import { priceShifts } from '../priceShifts';

test.each([
  {
    name: 'time past the daily threshold',
    shifts: daysOf([10, 8]),
    otHours: [2, 0],
  },
  {
    name: 'a long day is not counted again for the week',
    shifts: daysOf([12, 8, 8, 8, 8]),
    otHours: [4, 0, 0, 0, 0],
  },
  {
    name: 'weekly overtime falls on the latest shifts',
    shifts: daysOf([7, 7, 7, 7, 7, 7, 7]),
    otHours: [0, 0, 0, 0, 0, 2, 7],
  },
  {
    name: 'two shifts in a day share its threshold',
    shifts: [aShift({ to: '14:00' }), aShift({ from: '16:00', to: '21:00' })],
    otHours: [0, 2],
  },
  {
    name: 'hours after midnight count for the day the shift began',
    shifts: [
      aShift({ from: '20:00', to: '06:00' }),
      aShift({ date: '2026-03-03' }),
    ],
    otHours: [2, 0],
  },
  {
    name: 'the daily threshold can be off',
    rules: { dailyOtThresholdMin: null },
    shifts: daysOf([12, 12, 12, 12]),
    otHours: [0, 0, 0, 8],
  },
  {
    name: 'the weekly threshold can be off',
    rules: { weeklyOtThresholdMin: null },
    shifts: daysOf([8, 8, 8, 8, 8, 9]),
    otHours: [0, 0, 0, 0, 0, 1],
  },
  {
    name: 'the count restarts on the job’s first day of the week',
    rules: { weekStartsOn: 6 },
    shifts: daysOf([8, 8, 8, 8, 8, 8]),
    otHours: [0, 0, 0, 0, 0, 0],
  },
  {
    name: 'each job has its own count',
    shifts: [aShift(), aShift({ jobId: 'bar', from: '18:00', to: '21:00' })],
    otHours: [0, 0],
  },
])('$name', ({ rules, shifts, otHours }) => {
  const priced = priceShifts([aJob({ rules }), aJob({ id: 'bar' })], shifts, 0);
  expect(priced.map(({ otMin }) => otMin / 60)).toEqual(otHours);
});
