import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { addDays } from '@shiftworth/pay';
import { useScheduledJobs } from '../../hooks/useScheduledJobs';
import { useFormat } from '../../providers/FormatProvider';
import { Column, IconButton, Row, Text } from '../../ui';
import type { Selection } from './useSelection';

/** Shows while the selection is one pay period of one job. */
export function PayPeriodStepper({ selection }: { selection: Selection }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { range, isPayPeriodOf, choosePayPeriod } = selection;
  const job = useScheduledJobs().find(isPayPeriodOf);
  if (!job) {
    return null;
  }
  return (
    <Row gap="xxs">
      <Column grow>
        <Text role="heading" aria-live="polite" variant="heading">
          {format.range(range)}
        </Text>
      </Column>
      <IconButton
        glyph={ChevronLeft}
        label={t('history.period.payPeriod.previous')}
        onPress={() => choosePayPeriod(job, addDays(range.from, -1))}
      />
      <IconButton
        glyph={ChevronRight}
        label={t('history.period.payPeriod.next')}
        onPress={() => choosePayPeriod(job, addDays(range.to, 1))}
      />
    </Row>
  );
}
