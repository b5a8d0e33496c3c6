import { clockTimeOf } from '@shiftworth/pay';
import { aShift } from '../../../test/builders';
import { withAutomaticBreak } from './automaticBreak';

describe('30 min after 6 h', () => {
  test.each([
    ['goes in the middle of a shift without breaks', {}, ['12:45-13:15']],
    ['is not due at exactly 6 h', { to: '15:00' }, []],
    [
      'tops up a shorter break',
      { breaks: [['10:00', '10:10']] },
      ['10:00-10:10', '13:25-13:45'],
    ],
    [
      'adds nothing to a full break',
      { breaks: [['12:00', '12:30']] },
      ['12:00-12:30'],
    ],
    ['leaves on-call time alone', { type: 'oncall' }, []],
  ])('%s', (_, shift, expected) => {
    const { breaks } = withAutomaticBreak(
      aShift(shift),
      { lengthMin: 30, afterMin: 360 },
      'auto',
    );
    expect(
      breaks.map(
        ({ start, end }) =>
          `${clockTimeOf(start, 'UTC')}-${clockTimeOf(end, 'UTC')}`,
      ),
    ).toEqual(expected);
  });
});
