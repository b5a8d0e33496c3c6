import { calendarDateOf, parseDate } from './parseDate';
import { plainText } from './plainText';

function read(text) {
  const date = parseDate(plainText(text));
  return date && calendarDateOf(date, 'dayFirst', 2000);
}

test.each([
  '2026-02-10',
  '2026/2/10',
  '20260210',
  '10.02.26',
  'Di, 10. 2. 2026',
  '10/02/2026 (Tue)',
  '10-Feb-26',
  'Tuesday, February 10th, 2026',
  'mar. 10 févr. 2026',
  '10 de fevereiro de 2026',
  '46063',
])('%s is 10 February 2026', text => {
  expect(read(text)).toBe('2026-02-10');
});

test.each(['30/02/2026', '10/02/226', 'February 2026', 'Week 7'])(
  '%s is no date',
  text => {
    expect(read(text)).toBeUndefined();
  },
);
