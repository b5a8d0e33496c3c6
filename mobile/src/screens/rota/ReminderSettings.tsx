import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../hooks/useAttempt';
import { useSlot } from '../../hooks/useSlot';
import { useFormat } from '../../providers/FormatProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useRecordStore } from '../../providers/StoreProvider';
import { chooseReminders } from '../../store/planned/plannedActions';
import {
  reminderChoicesSlot,
  type ReminderChoices,
} from '../../store/planned/plannedSlots';
import { Banner, Card, Section, SegmentsField, SwitchRow } from '../../ui';

const LEAD_MINUTES = [30, 60, 120, 720];
const USUAL_LEAD_MIN = 60;

export function ReminderSettings() {
  const { t } = useTranslation();
  const format = useFormat();
  const { reminders, media } = useServices();
  const store = useRecordStore();
  const attempt = useAttempt();
  const { leadMin, atEnd } = useSlot(reminderChoicesSlot);
  const [isDenied, setDenied] = useState(false);

  function choose(change: Partial<ReminderChoices>, turnsOn: boolean) {
    return attempt(async () => {
      const allowed = !turnsOn || (await reminders.askPermission());
      setDenied(!allowed);
      if (allowed) {
        await chooseReminders(store, change);
      }
    });
  }

  return (
    <Section title={t('planned.reminders.title')}>
      <Card>
        <SwitchRow
          title={t('planned.reminders.before')}
          value={leadMin !== null}
          onChange={on => choose({ leadMin: on ? USUAL_LEAD_MIN : null }, on)}
        />
        {leadMin !== null && (
          <SegmentsField
            label={t('planned.reminders.lead')}
            hint={t('planned.reminders.notAnAlarm')}
            options={LEAD_MINUTES.map(value => ({
              value,
              label: format.duration(value),
            }))}
            value={leadMin}
            onChange={value => choose({ leadMin: value }, true)}
          />
        )}
        <SwitchRow
          title={t('planned.reminders.atEnd')}
          detail={t('planned.reminders.atEndDetail')}
          value={atEnd}
          onChange={on => choose({ atEnd: on }, on)}
        />
      </Card>
      {isDenied && (
        <Banner
          tone="warning"
          message={t('planned.reminders.denied')}
          action={{
            label: t('planned.reminders.openSettings'),
            onPress: () => attempt(media.permissions.openSettings),
          }}
        />
      )}
    </Section>
  );
}
