import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import i18next from 'i18next';
import { Platform } from 'react-native';
import type { Instant } from '@shiftworth/records';

export interface Reminder {
  id: string;
  at: Instant;
  title: string;
  body: string;
}

export interface Reminders {
  /** Shows the system's question if it is unanswered. Resolves to whether reminders may show. */
  askPermission(): Promise<boolean>;
  /** Makes these, all in the future, the only pending reminders. */
  replaceAll(reminders: Reminder[]): Promise<void>;
}

export function createDeviceReminders(): Reminders {
  // Notifee expects a handler, though a tapped reminder only has to open the app.
  notifee.onBackgroundEvent(() => Promise.resolve());

  let latest = Promise.resolve();
  return {
    askPermission,
    replaceAll(reminders) {
      // Calls take turns, or a quick clock-out could leave the clock-in's reminder behind.
      const replace = () => replacePending(reminders);
      latest = latest.then(replace, replace);
      return latest;
    },
  };
}

async function askPermission() {
  const { authorizationStatus } = await notifee.requestPermission({
    badge: false,
    carPlay: false,
  });
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function replacePending(reminders: Reminder[]) {
  await notifee.cancelTriggerNotifications();
  const channelId = await notifee.createChannel({
    id: 'reminders',
    name: i18next.t('device.remindersChannel'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  for (const reminder of reminders) await schedule(reminder, channelId);
}

function schedule({ id, at, title, body }: Reminder, channelId: string) {
  return notifee.createTriggerNotification(
    {
      id,
      title: plainText(title),
      body: plainText(body),
      android: {
        channelId,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      // Inexact, because an exact alarm needs a restricted permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** On Android Notifee reads texts as HTML, which would mangle a job named "R&D <late>". */
function plainText(text: string) {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}
