import type { ReactNode } from 'react';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { addDays } from '@shiftworth/pay';
import type { DateRange, LocalDate } from '@shiftworth/records';
import { useFormat } from '../../providers/FormatProvider';
import { Column, IconButton, Row, Text } from '../../ui';

interface Props {
  month: DateRange;
  /** Stepping stops at the months that hold its ends. */
  limits?: DateRange;
  onGoTo(date: LocalDate): void;
  children?: ReactNode;
}

export function MonthHeading({ month, limits, onGoTo, children }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row gap="xxs">
      <Column grow>
        <Text role="heading" aria-live="polite" variant="heading">
          {format.month(month.from)}
        </Text>
      </Column>
      {children}
      <IconButton
        glyph={ChevronLeft}
        label={t('history.period.month.previous')}
        disabled={limits && month.from <= limits.from}
        onPress={() => onGoTo(addDays(month.from, -1))}
      />
      <IconButton
        glyph={ChevronRight}
        label={t('history.period.month.next')}
        disabled={limits && month.to >= limits.to}
        onPress={() => onGoTo(addDays(month.to, 1))}
      />
    </Row>
  );
}
