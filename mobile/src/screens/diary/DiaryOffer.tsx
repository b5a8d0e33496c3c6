import Camera from 'lucide-react-native/icons/camera';
import Mic from 'lucide-react-native/icons/mic';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@shiftworth/records';
import { Column, ListCard, Notice } from '../../ui';
import { RowContent } from '../../ui/RowContent';

const FEATURES = [
  { name: 'text', glyph: PenLine },
  { name: 'photos', glyph: Camera },
  { name: 'clips', glyph: Mic },
] as const;

export function DiaryOffer() {
  const { t } = useTranslation();
  return (
    <Column gap="xs">
      <Notice
        glyph={NotebookPen}
        title={t('diary.offer.title')}
        message={t('diary.offer.message')}
      />
      <ListCard>
        {FEATURES.map(({ name, glyph }) => (
          <RowContent
            key={name}
            glyph={glyph}
            title={t(`diary.offer.${name}`)}
            detail={t(`diary.offer.${name}Detail`, LIMITS)}
          />
        ))}
      </ListCard>
    </Column>
  );
}
