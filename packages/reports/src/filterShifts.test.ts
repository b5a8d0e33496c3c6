import { priceShifts } from '@shiftworth/pay';
import { NO_FILTER } from '@shiftworth/records';
import { aJob, aShift } from '../../../test/builders';
import { filterShifts, isSameFilter } from './filterShifts';

const priced = priceShifts(
  [aJob(), aJob({ id: 'bar' })],
  [
    aShift({
      id: 'a',
      date: '2026-03-02',
      note: 'Covered for Zoë at the CAFÉ',
    }),
    aShift({ id: 'b', date: '2026-03-03', type: 'night', note: '夜勤 🌙' }),
    aShift({ id: 'c', date: '2026-03-04', type: 'night', jobId: 'bar' }),
  ],
  0,
);

test.each([
  [{}, ['a', 'b', 'c']],
  [{ types: ['night'] }, ['b', 'c']],
  [{ types: ['night'], jobIds: ['job'] }, ['b']],
  [{ words: ' cafe  ZOE ' }, ['a']],
  [{ words: 'cafe kitchen' }, []],
  [{ words: '🌙' }, ['b']],
  [{ words: '.*' }, []],
])('%j keeps %j', (filter, ids) => {
  const kept = filterShifts(priced, { ...NO_FILTER, ...filter });
  expect(kept.map(({ shift }) => shift.id)).toEqual(ids);
});

test('the order of choices does not make a filter different', () => {
  expect(
    isSameFilter(
      { ...NO_FILTER, jobIds: ['a', 'b'] },
      { ...NO_FILTER, jobIds: ['b', 'a'] },
    ),
  ).toBe(true);
});
