import { useTranslation } from 'react-i18next';
import { SHIFT_TYPES, type ShiftFilter } from '@shiftworth/records';
import { DateRangeFields } from '../../components/DateRangeFields';
import { JobFilterChips } from '../../components/filters/JobFilterChips';
import { toggled } from '../../components/filters/toggled';
import {
  Button,
  Chip,
  Field,
  Row,
  SegmentsField,
  Sheet,
  SideBySide,
} from '../../ui';
import type { History } from './useHistory';

interface Props {
  history: History;
  onClose(): void;
}

export function FilterSheet({ history, onClose }: Props) {
  const { t } = useTranslation();
  const {
    filter: { jobIds, types },
    changeFilter,
  } = history;
  return (
    <Sheet title={t('history.filter.title')} onClose={onClose}>
      <DatesField history={history} />
      {!history.payJob && (
        <Field label={t('history.filter.jobs')}>
          <Row wrap>
            <JobFilterChips
              chosenIds={jobIds}
              onToggle={id => changeFilter({ jobIds: toggled(jobIds, id) })}
            />
          </Row>
        </Field>
      )}
      <Field label={t('shift.type')}>
        <Row wrap>
          {SHIFT_TYPES.map(type => (
            <Chip
              key={type}
              label={t(`shift.types.${type}`)}
              selected={types.includes(type)}
              onPress={() => changeFilter({ types: toggled(types, type) })}
            />
          ))}
        </Row>
      </Field>
      <SideBySide>
        <Button
          look="soft"
          label={t('history.filter.clear')}
          disabled={!history.isFiltered}
          onPress={history.clearFilter}
        />
        <Button label={t('ui.done')} onPress={onClose} />
      </SideBySide>
    </Sheet>
  );
}

function DatesField({ history }: { history: History }) {
  const { t } = useTranslation();
  const { dates } = history.filter;
  const range = typeof dates === 'string' ? history.period.range : dates;
  const change = (chosen: ShiftFilter['dates']) =>
    history.changeFilter({ dates: chosen });
  return (
    <>
      <SegmentsField<ShiftFilter['dates']>
        label={t('history.filter.dates')}
        options={[
          { value: 'period', label: t('history.filter.period') },
          { value: range, label: t('history.filter.range') },
          { value: 'all', label: t('history.allTime') },
        ]}
        value={dates}
        onChange={change}
      />
      {dates === range && <DateRangeFields value={range} onChange={change} />}
    </>
  );
}
