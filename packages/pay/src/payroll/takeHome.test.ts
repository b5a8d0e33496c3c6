import { takeHome } from './takeHome';

const tax = { name: 'Tax', unit: 'percent', value: 20 };
const union = { name: 'Union', unit: 'perPeriod', value: 15 };

test.each([
  {
    name: 'no deductions leave the gross',
    gross: 1000,
    deductions: [],
    amounts: [],
    net: 1000,
  },
  {
    name: 'a percentage is of the gross',
    gross: 1000,
    deductions: [union, tax],
    amounts: [15, 200],
    net: 785,
  },
  {
    name: 'deductions stop at nothing left',
    gross: 10,
    deductions: [tax, union],
    amounts: [2, 8],
    net: 0,
  },
])('$name', ({ gross, deductions, amounts, net }) => {
  expect(takeHome(gross, deductions)).toMatchObject({
    deductions: amounts.map(amount => ({ amount })),
    net,
  });
});
