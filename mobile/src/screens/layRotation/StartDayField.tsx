import { useTranslation } from 'react-i18next';
import type { LocalDate, Rotation, Template } from '@shiftworth/records';
import { cycleDayOn } from '@shiftworth/reports';
import { SelectField } from '../../ui';

interface Props {
  rotation: Rotation;
  templates: Template[];
  date: LocalDate;
  value: number;
  onChange(day: number): void;
}

export function StartDayField({ rotation, templates, date, ...field }: Props) {
  const { t } = useTranslation();
  const followsOn =
    rotation.firstDay !== null && field.value === cycleDayOn(rotation, date);
  return (
    <SelectField
      {...field}
      label={t('rota.lay.startOn')}
      hint={followsOn ? t('rota.lay.followsOn') : undefined}
      options={rotation.days.map((day, index) => ({
        value: index,
        label: t('rota.cycle.day', {
          number: index + 1,
          name: templates.find(({ id }) => id === day)?.name ?? t('ui.off'),
        }),
      }))}
    />
  );
}
