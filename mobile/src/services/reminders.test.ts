import notifee, {
  AlarmType,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { createDeviceReminders } from './reminders';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

const reminder = {
  id: 'open-shift',
  at: 1_800_000_000_000,
  title: 'Still working?',
  body: 'Clock out.',
};
const pending = new Map();

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(1_700_000_000_000);
  pending.clear();
  notifee.cancelTriggerNotifications.mockImplementation(async () =>
    pending.clear(),
  );
  notifee.createTriggerNotification.mockImplementation(
    async (notification, trigger) =>
      pending.set(notification.id, { ...notification, trigger }),
  );
});

test.each([
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
  ['DENIED', false],
])('permission %s allows reminders: %s', async (status, allowed) => {
  notifee.requestPermission.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus[status],
  });
  expect(await createDeviceReminders().askPermission()).toBe(allowed);
});

test('a reminder is set with an inexact alarm', async () => {
  await createDeviceReminders().replaceAll([reminder]);
  expect(pending.get('open-shift').trigger).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: 1_800_000_000_000,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('of two overlapping calls only the later one leaves reminders', async () => {
  const reminders = createDeviceReminders();
  await Promise.all([
    reminders.replaceAll([reminder]),
    reminders.replaceAll([{ ...reminder, id: 'later' }]),
  ]);
  expect([...pending.keys()]).toEqual(['later']);
});

test('a failed call does not block the next', async () => {
  const reminders = createDeviceReminders();
  notifee.createTriggerNotification.mockRejectedValueOnce(new Error('Refused'));
  await expect(reminders.replaceAll([reminder])).rejects.toThrow('Refused');
  await reminders.replaceAll([reminder]);
  expect([...pending.keys()]).toEqual(['open-shift']);
});

test.each([
  ['android', 'R&amp;D &lt;late>'],
  ['ios', 'R&D <late>'],
])('a job name stays text on %s', async (os, sent) => {
  const platform = jest.replaceProperty(Platform, 'OS', os);
  await createDeviceReminders().replaceAll([
    { ...reminder, body: 'R&D <late>' },
  ]);
  platform.restore();
  expect(pending.get('open-shift').body).toBe(sent);
});

test('a reminder whose time has passed is left out', async () => {
  await createDeviceReminders().replaceAll([
    { ...reminder, id: 'past', at: 1 },
    reminder,
  ]);
  expect([...pending.keys()]).toEqual(['open-shift']);
});
