import { aShift, at } from '../../../test/builders';
import { DETAILS, launchWith } from '../../../test/faults/barePhone';
import { clockIn, moveClockIn } from './clockActions';
import { saveShift } from './shiftActions';

const forgotten = aShift({ date: '2026-03-09', to: null });
const thursday = aShift({ date: '2026-03-12' });

describe('a shift left open for a week', () => {
  test('still holds its first 36 hours', async () => {
    const { store } = await launchWith({ openShift: [forgotten] });
    await expect(
      saveShift(store, aShift({ date: '2026-03-10' })),
    ).rejects.toThrow('validation.overlap');
  });

  test('leaves the later days free', async () => {
    const { store, records } = await launchWith({ openShift: [forgotten] });
    await saveShift(store, thursday);
    expect((await records()).shifts).toHaveLength(1);
  });

  test('can have its start corrected beside those later shifts', async () => {
    const { store, records } = await launchWith({
      openShift: [forgotten],
      shifts: [thursday],
    });
    await moveClockIn(store, at('2026-03-09 08:00'));
    expect((await records()).openShift[0].start).toBe(at('2026-03-09 08:00'));
  });
});

test('a clock-in cannot be moved back across a shift that is days later', async () => {
  const { store } = await launchWith({ shifts: [thursday] });
  await clockIn(store, 'job', DETAILS);
  await expect(moveClockIn(store, forgotten.start)).rejects.toThrow(
    'validation.overlap',
  );
});
