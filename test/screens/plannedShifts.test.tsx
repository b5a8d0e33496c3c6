import { screen } from '@testing-library/react-native';
import { convertIcsCalendar } from 'ts-ics';
import { HOUR } from '@shiftworth/pay';
import { openRecordStore } from '../../mobile/src/store/openRecordStore';
import { planShifts } from '../../mobile/src/store/planned/plannedActions';
import { aJob, aShift, at, daysOf } from '../builders';
import { pick, tap } from '../support';
import { expectLabel } from './expectations';
import { phoneWith } from './journeys';

/** It is Monday 16 March, 09:00. */
async function launchPlanned(planned, options?) {
  const phone = await phoneWith(options);
  await planShifts(
    await openRecordStore(phone.services.storage, phone.services.clock),
    planned,
  );
  await phone.launch();
  return phone;
}

const TODAY = aShift({ date: '2026-03-16', from: '09:30' });
const TOMORROW = aShift({ date: '2026-03-17' });

test('Today shows the next planned shift', async () => {
  await launchPlanned([TOMORROW, aShift({ date: '2026-03-18' })]);
  expectLabel('Next: Tue 17 Mar, 09:00 – 17:00');
});

test('a new shift on a later day is planned, not earned', async () => {
  await launchPlanned([]);
  await tap('Add past shift');
  await pick('Date', '2026-03-17');
  await tap('Save');
  expectLabel('Next: Tue 17 Mar, 09:00 – 17:00');
  expectLabel('This week, £0.00, 0 h');
});

test('clocking in takes the planned shift’s job and type', async () => {
  const jobs = [
    aJob(),
    aJob({ id: 'ward', name: 'Ward', rules: { onCallHourly: 4 } }),
  ];
  const phone = await launchPlanned(
    [{ ...TODAY, jobId: 'ward', type: 'oncall' }],
    { jobs },
  );
  await tap('Clock in');
  await phone.wait(HOUR);
  expectLabel('Earned this shift, £4.00');
});

test('a plan that was clocked is not left to confirm', async () => {
  const phone = await launchPlanned([TODAY]);
  await tap('Clock in');
  await phone.wait(9 * HOUR);
  await tap('Clock out');
  await tap('Done');
  expect(screen.queryByLabelText('1 shift to confirm')).toBeNull();
});

test('discarding a clock-in leaves the plan', async () => {
  await launchPlanned([TODAY]);
  await tap('Clock in');
  await tap('Discard shift');
  await tap('Discard');
  expectLabel('Next: Mon 16 Mar, 09:30 – 17:00');
});

describe('three planned days that have passed', () => {
  beforeEach(() =>
    launchPlanned(daysOf([8, 8, 8]), { now: '2026-03-05T09:00:00Z' }),
  );

  test('are not earned', () => {
    expectLabel('This week, £0.00, 0 h');
  });

  test('can be confirmed at once', async () => {
    await tap('3 shifts to confirm');
    await tap('Yes, all 3');
    expectLabel('This week, £480.00, 24 h');
  });

  test('can be confirmed singly', async () => {
    await tap('3 shifts to confirm');
    await tap('Worked Tue 3 Mar, 08:00 – 16:00');
    await tap('Close');
    expectLabel('This week, £160.00, 8 h');
  });

  test('can be confirmed with other times', async () => {
    await tap('3 shifts to confirm');
    await tap('Tue 3 Mar, 08:00 – 16:00');
    await pick('End', '12:00');
    await tap('Save as worked');
    expectLabel('This week, £80.00, 4 h');
    expectLabel('2 shifts to confirm');
  });
});

describe('on the rota screen', () => {
  async function openRota(planned) {
    const phone = await launchPlanned(planned);
    await tap('Settings');
    await tap('Rota');
    return phone;
  }

  test('a reminder is set an hour before a planned shift', async () => {
    const { services } = await openRota([TOMORROW]);
    await tap('Before a planned shift');
    expect(services.reminders.pending).toMatchObject([
      { at: at('2026-03-17 08:00'), body: 'Warehouse, 09:00 – 17:00' },
    ]);
  });

  test('a long rota stays under the 64 notifications that iOS keeps', async () => {
    const { services } = await openRota(
      daysOf(Array(80).fill(8), { date: '2026-03-17' }),
    );
    await tap('Before a planned shift');
    expect(services.reminders.pending).toHaveLength(60);
  });

  test('the reminder at the planned end is set by clocking in', async () => {
    const phone = await openRota([TODAY]);
    await tap('At its planned end');
    await phone.relaunch();
    await tap('Clock in');
    expect(phone.services.reminders.pending[0]).toMatchObject({
      at: at('2026-03-16 17:00'),
      title: 'Time to clock out?',
    });
  });

  test('denied notifications are explained', async () => {
    const { services } = await openRota([]);
    services.reminders.allowed = false;
    await tap('Before a planned shift');
    expect(
      screen.getByText(/Notifications are off for Shiftworth/),
    ).toBeOnTheScreen();
  });

  test('the coming shifts are shared as a calendar file', async () => {
    const { services } = await openRota([aShift(), TOMORROW]);
    await tap('Share the rota');
    const [{ name, content }] = services.documents.shared;
    expect(name).toBe('Rota.ics');
    expect(convertIcsCalendar(undefined, content).events).toMatchObject([
      { summary: 'Warehouse', start: { date: new Date('2026-03-17T09:00Z') } },
    ]);
  });
});
