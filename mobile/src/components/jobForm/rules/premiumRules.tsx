import BadgePlus from 'lucide-react-native/icons/badge-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { payRulesSchema, WEEKDAYS, type JobForm } from '@shiftworth/records';
import { Chip, Row, Section, SegmentsField, Text } from '../../../ui';
import { useJobField } from '../useJobField';
import { HolidayDates } from './premiums/HolidayDates';
import { EVENING, PremiumCard } from './premiums/PremiumCard';
import { summaryOf, type RuleGroup } from './ruleGroup';

// None has an amount, which only the worker's contract can give.
const QUICK_STARTS = {
  weekend: { days: [0, 6], onHolidays: false, window: null },
  holiday: { days: [], onHolidays: true, window: null },
  evening: { days: WEEKDAYS, onHolidays: false, window: EVENING },
  other: { days: [], onHolidays: false, window: null },
};

type QuickStart = keyof typeof QUICK_STARTS;

export const premiumRules: RuleGroup = {
  titleKey: 'job.premiums.title',
  glyph: BadgePlus,
  fields: ['premiums', 'premiumStacking', 'holidays'],
  Fields: PremiumFields,
  summarise: ({ premiums }, t, format) =>
    summaryOf(
      premiums.map(({ name, unit, value }) =>
        t(`job.premiums.summary.${unit}`, {
          name,
          value: unit === 'percent' ? format.number(value) : format.rate(value),
        }),
      ),
      t('job.none'),
    ),
};

function PremiumFields() {
  const { t } = useTranslation();
  const stacking = useJobField('premiumStacking');
  const { fields, append, remove } = useFieldArray<JobForm, 'premiums'>({
    name: 'premiums',
  });

  function add(start: QuickStart) {
    append(
      {
        ...QUICK_STARTS[start],
        name: t(`job.premiums.starts.${start}`),
        unit: 'percent',
        value: NaN,
      },
      { focusName: `premiums.${fields.length}.value` },
    );
  }

  return (
    <>
      <Text color="muted">{t('job.premiums.intro')}</Text>
      {fields.map(({ id }, index) => (
        <PremiumCard key={id} index={index} onRemove={() => remove(index)} />
      ))}
      <HolidayDates />
      <Section title={t('job.premiums.add')}>
        <Row wrap>
          {(Object.keys(QUICK_STARTS) as QuickStart[]).map(start => (
            <Chip
              key={start}
              glyph={Plus}
              label={t(`job.premiums.starts.${start}`)}
              onPress={() => add(start)}
            />
          ))}
        </Row>
      </Section>
      {fields.length > 0 && (
        <SegmentsField
          {...stacking}
          label={t('job.premiums.stacking')}
          hint={t(`job.premiums.stackings.${stacking.value}.detail`)}
          options={payRulesSchema.shape.premiumStacking.options.map(value => ({
            value,
            label: t(`job.premiums.stackings.${value}.name`),
          }))}
        />
      )}
    </>
  );
}
