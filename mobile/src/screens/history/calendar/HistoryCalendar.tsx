import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { gutter, space } from '@shiftworth/theme';
import { Loaded } from '../../../components/Loaded';
import { PeriodHeading } from '../../../components/PeriodHeading';
import { Column, Text, useBottomInset } from '../../../ui';
import { ActiveFilters } from '../ActiveFilters';
import type { History } from '../useHistory';
import { MonthSummary } from './MonthSummary';
import { PlanningStrip } from './PlanningStrip';
import { TappableMonth } from './TappableMonth';
import { useMonth } from './useMonth';

interface Props {
  history: History;
  onRetry(): void;
}

export function HistoryCalendar({ history, onRetry }: Props) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const { period } = history;
  const month = useMonth(history);
  const [pickedId, pick] = useState<string>();
  const picked = month.rota?.templates.find(({ id }) => id === pickedId);
  // Someone who comes back later expects a tap to open the day.
  useFocusEffect(useCallback(() => () => pick(undefined), []));
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <PeriodHeading period={period} />
        {history.isFiltered && <ActiveFilters history={history} />}
        <Loaded
          data={month.isRead ? month.entries : undefined}
          error={month.error}
          onRetry={onRetry}
        >
          {entries => (
            <>
              <TappableMonth
                month={period.range}
                entries={entries}
                picked={picked}
              />
              <MonthSummary {...month} />
            </>
          )}
        </Loaded>
      </ScrollView>
      <Column gap="xs" style={[styles.tools, { paddingBottom }]}>
        {picked && (
          <Text
            aria-live="polite"
            variant="caption"
            color="accent"
            numberOfLines={2}
          >
            {t('rota.templates.tapDays', { name: picked.name })}
          </Text>
        )}
        {month.rota && (
          <PlanningStrip
            rota={month.rota}
            month={period.range}
            picked={picked}
            onPick={pick}
          />
        )}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: space.sm,
    paddingHorizontal: gutter,
    paddingBottom: space.sm,
  },
  tools: { paddingHorizontal: gutter, paddingTop: space.sm },
});
