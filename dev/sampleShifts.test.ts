import { shiftSchema } from '@shiftworth/records';
import { aJob } from '../test/builders';
import { sampleShifts } from './sampleShifts';

const options = {
  job: aJob(),
  count: 300,
  lastDate: '2026-12-31',
  zone: 'Europe/London',
};
const shifts = sampleShifts(options);

test('makes as many valid shifts as asked for', () => {
  expect(shiftSchema.array().parse(shifts)).toHaveLength(300);
});

test('no shift starts before the last one ends', () => {
  expect(
    shifts.slice(1).filter(({ start }, index) => start < shifts[index].end),
  ).toEqual([]);
});

test('the same seed gives the same history', () => {
  expect(sampleShifts(options)).toEqual(shifts);
});
