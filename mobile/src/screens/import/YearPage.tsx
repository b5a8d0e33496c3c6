import { useState } from 'react';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import type { Question } from '@shiftworth/import';
import { Button, Notice, SelectField } from '../../ui';
import { ImportPage } from './ImportPage';
import type { ImportFlow } from './useImportFlow';

interface Props {
  flow: ImportFlow;
  question: Extract<Question, { ask: 'year' }>;
}

const YEARS_OFFERED = 30;

export function YearPage({ flow, question: { example, suggested } }: Props) {
  const { t } = useTranslation();
  const [year, setYear] = useState(suggested);
  const years = Array.from(
    { length: YEARS_OFFERED },
    (_, back) => suggested + 1 - back,
  );
  return (
    <ImportPage
      flow={flow}
      actions={
        <Button
          label={t('importing.continue')}
          onPress={() => flow.answer({ year })}
        />
      }
    >
      <Notice
        glyph={CalendarDays}
        title={t('importing.year.question', { example })}
        message={t('importing.year.hint')}
      />
      <SelectField<number>
        label={t('importing.year.label')}
        options={years.map(value => ({ value, label: String(value) }))}
        value={year}
        onChange={setYear}
      />
    </ImportPage>
  );
}
