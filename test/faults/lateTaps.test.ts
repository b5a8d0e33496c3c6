import { deleteJob } from '../../mobile/src/store/jobActions';
import {
  confirmPlannedAs,
  planShifts,
} from '../../mobile/src/store/planned/plannedActions';
import { saveTemplates } from '../../mobile/src/store/rota/rotaActions';
import { saveShift } from '../../mobile/src/store/shiftActions';
import { aShift } from '../builders';
import { launchWith } from './barePhone';

// An Undo or a Save holds a record from before whatever has happened since.

const held = aShift({ id: 'shift', date: '2026-03-10' });
const elsewhere = aShift({ id: 'shift', date: '2026-03-02' });

async function justRestored(records) {
  const phone = await launchWith(records);
  await phone.backUp();
  await phone.restore();
  return phone;
}

describe('an Undo after a restore', () => {
  test('does not double a shift that came back on another day', async () => {
    const { store, records } = await justRestored({ shifts: [elsewhere] });
    await saveShift(store, held);
    expect((await records()).shifts).toMatchObject([{ start: held.start }]);
  });

  test('does not double a plan that came back on another day', async () => {
    const { store, records } = await justRestored({
      plannedShifts: [elsewhere],
    });
    await planShifts(store, [held]);
    expect((await records()).plannedShifts).toMatchObject([
      { start: held.start },
    ]);
  });

  test('does not plan a shift that came back as worked', async () => {
    const { store } = await justRestored({ shifts: [held] });
    await expect(planShifts(store, [held])).rejects.toThrow(
      'validation.overlap',
    );
  });

  test('is refused when the shift’s rate is gone', async () => {
    const { store } = await justRestored({});
    await expect(
      saveShift(store, { ...held, rateId: 'newer' }),
    ).rejects.toThrow('failures.jobGone');
  });
});

const template = {
  id: 'early',
  name: 'Early',
  jobId: 'job',
  rateId: 'rate',
  type: 'normal',
  start: '06:00',
  lengthMin: 480,
  breaks: [],
};

test.each([
  ['shift', store => saveShift(store, held)],
  ['plan', store => planShifts(store, [held])],
  ['confirmed plan', store => confirmPlannedAs(store, held, held)],
  ['template', store => saveTemplates(store, [template])],
])('a %s of a deleted job is refused', async (_, save) => {
  const { store } = await launchWith();
  await deleteJob(store, 'job');
  await expect(save(store)).rejects.toThrow('failures.jobGone');
});

test('a plan that is confirmed twice is worked once', async () => {
  const { store, records } = await launchWith({ plannedShifts: [held] });
  await Promise.allSettled([
    confirmPlannedAs(store, held, held),
    confirmPlannedAs(store, held, held),
  ]);
  expect((await records()).shifts).toHaveLength(1);
});

test('a move to another day that is saved twice leaves one shift', async () => {
  const { store, records } = await launchWith({ shifts: [elsewhere] });
  await saveShift(store, held, elsewhere);
  await saveShift(store, held, elsewhere);
  expect((await records()).shifts).toHaveLength(1);
});
