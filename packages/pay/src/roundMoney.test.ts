import { roundMoney } from './roundMoney';

test.each([
  ['a half rounds up', 16.125, 2, 16.13],
  ['so does a half that a float holds low', 1.005, 2, 1.01],
  ['just under a half rounds down', 1.00499999, 2, 1],
  ['a currency may have no decimals', 1200.5, 0, 1201],
  ['or three', 1.0005, 3, 1.001],
  ['a huge amount keeps its cents', 9_000_000_000.004, 2, 9_000_000_000],
  ['a negative amount mirrors the positive', -1.005, 2, -1.01],
  ['nothing becomes minus zero', -0.001, 2, 0],
])('%s', (_name, amount, digits, expected) => {
  expect(roundMoney(amount, digits)).toBe(expected);
});

test('a half survives the drift of a long sum', () => {
  const sum = Array(10_001)
    .fill(150.015)
    .reduce((total, pay) => total + pay);
  expect(roundMoney(sum, 2)).toBe(1_500_300.02);
});
