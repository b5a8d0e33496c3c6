import { useTranslation } from 'react-i18next';
import { payPremiumSchema, WEEKDAYS } from '@shiftworth/records';
import { useSettings } from '../../../../hooks/useSettings';
import { useFormat } from '../../../../providers/FormatProvider';
import {
  Button,
  Card,
  Chip,
  DateTimeField,
  Field,
  NumberField,
  Row,
  SegmentsField,
  SideBySide,
  SwitchRow,
  TextField,
} from '../../../../ui';
import { useJobField } from '../../useJobField';

export const EVENING = { from: '18:00', to: '22:00' };

export function PremiumCard({
  index,
  onRemove,
}: {
  index: number;
  onRemove(): void;
}) {
  const { t } = useTranslation();
  const { currency } = useFormat();
  const name = useJobField(`premiums.${index}.name`);
  const unit = useJobField(`premiums.${index}.unit`);
  const extra = useJobField(`premiums.${index}.value`);
  const hours = useJobField(`premiums.${index}.window`);
  return (
    <Card>
      <SideBySide>
        <TextField {...name} label={t('job.premiums.name')} />
        <NumberField
          {...extra}
          label={t('job.premiums.value')}
          unit={unit.value === 'percent' ? t('job.percentUnit') : currency}
        />
      </SideBySide>
      <SegmentsField
        {...unit}
        label={t('job.premiums.unit')}
        options={payPremiumSchema.shape.unit.options.map(value => ({
          value,
          label: t(`job.premiums.units.${value}`),
        }))}
      />
      <DayChips index={index} />
      <SwitchRow
        title={t('job.premiums.window')}
        value={hours.value !== null}
        onChange={on => hours.onChange(on ? EVENING : null)}
      />
      {hours.value && <WindowFields index={index} />}
      <Button
        look="plain"
        label={t('job.premiums.remove')}
        onPress={onRemove}
      />
    </Card>
  );
}

function DayChips({ index }: { index: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { weekStartsOn } = useSettings();
  const days = useJobField(`premiums.${index}.days`);
  const onHolidays = useJobField(`premiums.${index}.onHolidays`);

  function toggle(day: number) {
    days.onChange(
      days.value.includes(day)
        ? days.value.filter(other => other !== day)
        : [...days.value, day].sort(),
    );
  }

  return (
    <Field label={t('job.premiums.days')} error={days.error}>
      <Row wrap gap="xs">
        {WEEKDAYS.map(offset => (weekStartsOn + offset) % 7).map(day => (
          <Chip
            key={day}
            label={format.weekday(day)}
            selected={days.value.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
        <Chip
          label={t('job.premiums.onHolidays')}
          selected={onHolidays.value}
          onPress={() => onHolidays.onChange(!onHolidays.value)}
        />
      </Row>
    </Field>
  );
}

function WindowFields({ index }: { index: number }) {
  const { t } = useTranslation();
  const from = useJobField(`premiums.${index}.window.from`);
  const to = useJobField(`premiums.${index}.window.to`);
  return (
    <SideBySide>
      <DateTimeField {...from} mode="time" label={t('job.premiums.from')} />
      <DateTimeField {...to} mode="time" label={t('job.premiums.to')} />
    </SideBySide>
  );
}
