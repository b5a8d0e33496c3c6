import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import type { Attachment } from '@shiftworth/records';
import { space } from '@shiftworth/theme';
import {
  Button,
  Column,
  FullPage,
  IconButton,
  Row,
  useBottomInset,
} from '../../../ui';
import { ZoomablePhoto } from './ZoomablePhoto';

interface Props {
  photos: Attachment[];
  photo: Attachment;
  /** Null closes the viewer. */
  onShow(photo: Attachment | null): void;
  onRemove?(photo: Attachment): void;
}

export function PhotoViewer({ photos, photo, onShow, onRemove }: Props) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const index = photos.indexOf(photo);
  const title = t('diary.photos.position', {
    number: index + 1,
    total: photos.length,
  });
  const turn = (step: number) => onShow(photos[index + step] ?? photo);

  function remove() {
    onShow(null);
    onRemove?.(photo);
  }

  return (
    <FullPage title={title} onClose={() => onShow(null)}>
      <ZoomablePhoto
        key={photo.id}
        photo={photo}
        label={title}
        onSwipe={turn}
      />
      <Row spread style={{ padding: space.md, paddingBottom }}>
        <IconButton
          glyph={ChevronLeft}
          label={t('diary.photos.previous')}
          disabled={index === 0}
          onPress={() => turn(-1)}
        />
        {onRemove && (
          <Column grow>
            <Button
              label={t('diary.photos.remove')}
              look="softDanger"
              onPress={remove}
            />
          </Column>
        )}
        <IconButton
          glyph={ChevronRight}
          label={t('diary.photos.next')}
          disabled={index === photos.length - 1}
          onPress={() => turn(1)}
        />
      </Row>
    </FullPage>
  );
}
