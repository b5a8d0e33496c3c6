import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from '@notifee/react-native';
import i18next from 'i18next';
import { Platform } from 'react-native';
import { SECOND } from '@shiftworth/pay';
import type { Instant } from '@shiftworth/records';

export interface Reminder {
  id: string;
  at: Instant;
  title: string;
  body: string;
}

export interface Reminders {
  isAllowed(): Promise<boolean>;
  /** Shows the system's question. Resolves to whether reminders may show. */
  askPermission(): Promise<boolean>;
  /** Makes these the only pending reminders, less any whose time has passed. */
  replaceAll(reminders: Reminder[]): Promise<void>;
}

export function createDeviceReminders(): Reminders {
  // Notifee expects a handler, though a tapped reminder only has to open the app.
  notifee.onBackgroundEvent(() => Promise.resolve());

  let latest = Promise.resolve();
  return {
    isAllowed: () => notifee.getNotificationSettings().then(allowsReminders),
    askPermission: () =>
      notifee
        .requestPermission({ badge: false, carPlay: false })
        .then(allowsReminders),
    replaceAll(reminders) {
      // Calls take turns, or a quick clock-out could leave the clock-in's reminder behind.
      const replace = () => replacePending(reminders);
      latest = latest.then(replace, replace);
      return latest;
    },
  };
}

function allowsReminders({ authorizationStatus }: NotificationSettings) {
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
  for (const reminder of reminders) {
    // Notifee throws on a time in the past, which would lose the later reminders too.
    if (reminder.at > Date.now() + SECOND) {
      await schedule(reminder, channelId);
    }
  }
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
