import { MINUTE } from '@shiftworth/pay';
import { parseClock } from './parseClock';
import { plainText } from './plainText';

test.each([
  ['9:30', 570],
  ['9.30', 570],
  ['9h30', 570],
  ['0930', 570],
  ['09:30:00', 570],
  ['9:30 Uhr', 570],
  ['9am', 540],
  ['9:30\u202fPM', 1290],
  ['9:30 p. m.', 1290],
  ['12:10 AM', 10],
  ['12:10 PM', 730],
  ['24:00', 1440],
])('%s is %i minutes after midnight', (text, minutes) => {
  expect(parseClock(plainText(text))?.ms).toBe(minutes * MINUTE);
});

test.each(['9.5', '9:75', '24:30', '17:00 am', 'soon'])(
  '%s is no time',
  text => {
    expect(parseClock(text)).toBeUndefined();
  },
);
