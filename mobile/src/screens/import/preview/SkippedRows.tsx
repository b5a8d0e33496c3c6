import { useState } from 'react';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import type { SkippedRow } from '@shiftworth/import';
import { LIMITS } from '@shiftworth/records';
import { gutter } from '@shiftworth/theme';
import {
  FullPage,
  ListCard,
  ListRow,
  Section,
  useBottomInset,
} from '../../../ui';

const SHOWN_AT_FIRST = 3;

export function SkippedRows({ rows }: { rows: SkippedRow[] }) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const [showsAll, setShowsAll] = useState(false);
  const title = t('importing.skipped.title', { count: rows.length });
  return (
    <Section title={title}>
      <ListCard>
        {rows.slice(0, SHOWN_AT_FIRST).map((row, index) => (
          <Skipped key={index} {...row} />
        ))}
        {rows.length > SHOWN_AT_FIRST && (
          <ListRow
            title={t('importing.skipped.all')}
            onPress={() => setShowsAll(true)}
          />
        )}
      </ListCard>
      {showsAll && (
        <FullPage title={title} onClose={() => setShowsAll(false)}>
          <FlashList
            data={rows}
            contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom }}
            renderItem={({ item }) => <Skipped {...item} />}
          />
        </FullPage>
      )}
    </Section>
  );
}

function Skipped({ line, reason }: SkippedRow) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={t('importing.skipped.line', { line })}
      detail={t(`importing.skipped.reasons.${reason}`, LIMITS)}
    />
  );
}
