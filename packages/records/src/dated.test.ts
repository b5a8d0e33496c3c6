import { inForce, revise } from './dated';

const versions = [
  { from: null, amount: 20, multiplier: 1.5 },
  { from: '2026-04-01', amount: 22, multiplier: 1.5 },
];

test('the day before a change still has the old version', () => {
  expect(inForce(versions, '2026-03-31').amount).toBe(20);
});

test('a change is in force on its own date', () => {
  expect(inForce(versions, '2026-04-01').amount).toBe(22);
});

test('a dated change leaves earlier days alone', () => {
  expect(revise(versions, { amount: 25 }, '2026-06-01')).toEqual([
    { from: null, amount: 20, multiplier: 1.5 },
    { from: '2026-04-01', amount: 22, multiplier: 1.5 },
    { from: '2026-06-01', amount: 25, multiplier: 1.5 },
  ]);
});

test('a second change on one date replaces the first', () => {
  expect(revise(versions, { amount: 23 }, '2026-04-01')).toEqual([
    { from: null, amount: 20, multiplier: 1.5 },
    { from: '2026-04-01', amount: 23, multiplier: 1.5 },
  ]);
});

test('a backdated change carries through later versions', () => {
  expect(revise(versions, { multiplier: 2 }, '2026-02-01')).toEqual([
    { from: null, amount: 20, multiplier: 1.5 },
    { from: '2026-02-01', amount: 20, multiplier: 2 },
    { from: '2026-04-01', amount: 22, multiplier: 2 },
  ]);
});

test('fixing one field everywhere keeps the history of the others', () => {
  expect(revise(versions, { multiplier: 2 }, null)).toEqual([
    { from: null, amount: 20, multiplier: 2 },
    { from: '2026-04-01', amount: 22, multiplier: 2 },
  ]);
});
