import { ReminderSettings } from './ReminderSettings';
import { ShareRota } from './ShareRota';

export function RotaTools() {
  return (
    <>
      <ReminderSettings />
      <ShareRota />
    </>
  );
}
