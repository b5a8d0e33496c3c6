import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import type { Preview } from '@shiftworth/import';
import { dateOfShift } from '@shiftworth/pay';
import { useFormat } from '../../../providers/FormatProvider';
import type { Reading } from '../../../store/import/readImport';
import { FigureTile, ListCard, ListRow, Notice, SideBySide } from '../../../ui';

export function PreviewSummary({ reading }: { reading: Reading<Preview> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { shifts, skipped, workedMin } = reading.outcome;
  const [first, last] = [shifts[0], shifts[shifts.length - 1]];

  if (!first || !last) {
    return skipped.some(({ reason }) => reason === 'alreadyStored') ? (
      <Notice
        tone="success"
        title={t('importing.preview.nothingNew')}
        message={t('importing.preview.nothingNewHint')}
      />
    ) : (
      <Notice
        tone="warning"
        title={t('importing.preview.none')}
        message={t('importing.preview.noneHint')}
      />
    );
  }
  return (
    <>
      <ListCard>
        <ListRow
          glyph={FileText}
          title={format.range({
            from: dateOfShift(first),
            to: dateOfShift(last),
          })}
          detail={t('importing.preview.file', {
            name: reading.file.name,
            count: skipped.length,
          })}
        />
      </ListCard>
      <SideBySide>
        <FigureTile
          label={t('importing.preview.shifts')}
          figure={format.number(shifts.length)}
        />
        <FigureTile
          label={t('importing.preview.hours')}
          figure={format.duration(workedMin)}
        />
      </SideBySide>
    </>
  );
}
