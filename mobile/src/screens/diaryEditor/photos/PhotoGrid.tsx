import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { LIMITS, type Attachment } from '@shiftworth/records';
import { space } from '@shiftworth/theme';
import { PhotoThumbnail } from '../../../components/PhotoThumbnail';
import { Section, Touchable } from '../../../ui';
import { PhotoViewer } from './PhotoViewer';

interface Props {
  photos: Attachment[];
  onRemove?(photo: Attachment): void;
}

export function PhotoGrid({ photos, onRemove }: Props) {
  const { t } = useTranslation();
  const [shown, setShown] = useState<Attachment | null>(null);
  return (
    <Section
      title={t('diary.photos.heading', { ...LIMITS, number: photos.length })}
    >
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={t('diary.photos.position', {
              number: index + 1,
              total: photos.length,
            })}
            onPress={() => setShown(photo)}
            style={styles.cell}
          >
            <PhotoThumbnail photo={photo} />
          </Touchable>
        ))}
      </View>
      {shown && (
        <PhotoViewer
          photos={photos}
          photo={shown}
          onShow={setShown}
          onRemove={onRemove}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.3%', padding: space.xs },
});
