import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ClockTime, Template } from '@shiftworth/records';
import { DAY_MIN, minutesUntil, timeAfter } from '@shiftworth/reports';
import { useField } from '../../hooks/useField';
import { useFormat } from '../../providers/FormatProvider';
import { Card, DateTimeField, SideBySide, SwitchRow } from '../../ui';

export function TemplateTimes() {
  const { t } = useTranslation();
  const format = useFormat();
  const { control, trigger } = useFormContext<Template>();
  const start = useField(control, 'start');
  const length = useField(control, 'lengthMin');
  const end = timeAfter(start.value, length.value);
  const isOverADay = length.value > DAY_MIN;

  function retime(from: ClockTime, to: ClockTime, extraDay = isOverADay) {
    start.onChange(from);
    length.onChange(
      (minutesUntil(from, to) || DAY_MIN) + (extraDay ? DAY_MIN : 0),
    );
    return trigger(['lengthMin', 'breaks']);
  }

  return (
    <Card>
      <SideBySide>
        <DateTimeField
          mode="time"
          label={t('editor.start')}
          value={start.value}
          onChange={time => retime(time, end)}
        />
        <DateTimeField
          mode="time"
          label={t('editor.end')}
          hint={t('rota.templates.later', {
            time: format.duration(length.value),
          })}
          error={length.error}
          value={end}
          onChange={time => retime(start.value, time)}
        />
      </SideBySide>
      <SwitchRow
        title={t('editor.extraDay')}
        value={isOverADay}
        onChange={extraDay => retime(start.value, end, extraDay)}
      />
    </Card>
  );
}
