import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import type { DateOrder, Question } from '@shiftworth/import';
import { useFormat } from '../../providers/FormatProvider';
import { Button, Notice } from '../../ui';
import { ImportPage } from './ImportPage';
import type { ImportFlow } from './useImportFlow';

interface Props {
  flow: ImportFlow;
  question: Extract<Question, { ask: 'dateOrder' }>;
}

const ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];

export function DateOrderPage({ flow, question }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = ORDERS.map(dateOrder => (
    <Button
      key={dateOrder}
      look="soft"
      label={t(`importing.dateOrder.${dateOrder}`, {
        date: format.date(question[dateOrder]),
      })}
      onPress={() => flow.answer({ dateOrder })}
    />
  ));
  return (
    <ImportPage flow={flow} actions={actions}>
      <Notice
        glyph={CalendarDays}
        title={t('importing.dateOrder.question', { example: question.example })}
        message={t('importing.dateOrder.hint')}
      />
    </ImportPage>
  );
}
