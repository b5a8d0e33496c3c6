import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import type { DiaryEntry } from '@shiftworth/records';
import { wordSearch } from '@shiftworth/reports';
import { gutter, space } from '@shiftworth/theme';
import { DiaryLapsedBanner } from '../../components/DiaryLapsedBanner';
import { useFormat } from '../../providers/FormatProvider';
import { Column, Notice, Text, TextField, useBottomInset } from '../../ui';
import { EntryCard } from './EntryCard';

interface Props {
  entries: DiaryEntry[];
  hasLapsed: boolean;
}

export function EntryList({ entries, hasLapsed }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const bottomInset = useBottomInset();
  const [query, setQuery] = useState('');
  const words = useDeferredValue(query);
  const rows = useMemo(() => rowsMatching(entries, words), [entries, words]);
  // After a lapse there is no footer to hold the list clear of the tab bar.
  const paddingBottom = hasLapsed ? bottomInset : space.sm;
  return (
    <FlashList
      data={rows}
      keyExtractor={({ entry }) => entry.id}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom }}
      ListHeaderComponent={
        <Column style={styles.item}>
          {hasLapsed && <DiaryLapsedBanner />}
          <TextField
            label={t('diary.search')}
            autoCorrect={false}
            returnKeyType="search"
            value={query}
            onChange={setQuery}
          />
        </Column>
      }
      ListEmptyComponent={
        <Notice
          glyph={Search}
          title={t('diary.noMatch.title')}
          message={t('diary.noMatch.message')}
        />
      }
      renderItem={({ item: { entry, opensMonth } }) => (
        <Column gap="sm" style={styles.item}>
          {opensMonth && (
            <Text
              role="heading"
              variant="overline"
              color="muted"
              style={styles.month}
            >
              {format.month(entry.date)}
            </Text>
          )}
          <EntryCard entry={entry} />
        </Column>
      )}
    />
  );
}

function rowsMatching(entries: DiaryEntry[], words: string) {
  const hasWords = wordSearch(words);
  const matches = entries.filter(({ text }) => hasWords(text));
  const monthAt = (index: number) => matches[index]?.date.slice(0, 7);
  return matches.map((entry, index) => ({
    entry,
    opensMonth: monthAt(index) !== monthAt(index - 1),
  }));
}

const styles = StyleSheet.create({
  item: { paddingBottom: space.sm },
  month: { paddingTop: space.md },
});
