import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { clipsIn, photosIn, type DiaryEntry } from '@shiftworth/records';
import { PhotoThumbnail } from '../../components/PhotoThumbnail';
import { useFormat } from '../../providers/FormatProvider';
import { Badge, Card, Row, Text, Touchable } from '../../ui';

const THUMBNAILS = 4;
const EXCERPT_LENGTH = 300;

export function EntryCard({ entry }: { entry: DiaryEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const day = useFormat().day(entry.date);
  const excerpt = entry.text
    .trim()
    .slice(0, EXCERPT_LENGTH)
    .replace(/\s+/g, ' ');
  const photos = photosIn(entry.attachments);
  const clipCount = clipsIn(entry.attachments).length;
  const photosLabel =
    photos.length > 0 && t('diary.photos.count', { count: photos.length });
  const clipsLabel =
    clipCount > 0 && t('diary.clips.count', { count: clipCount });
  return (
    <Touchable
      aria-label={[day, excerpt, photosLabel, clipsLabel]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('DiaryEditor', { entryId: entry.id })}
    >
      <Card>
        <Row spread wrap>
          <Text variant="heading">{day}</Text>
          {clipsLabel && <Badge label={clipsLabel} />}
        </Row>
        {excerpt !== '' && <Text numberOfLines={3}>{excerpt}</Text>}
        {photos.length > 0 && (
          <Row>
            {photos.slice(0, THUMBNAILS).map(photo => (
              <View key={photo.id} style={styles.thumbnail}>
                <PhotoThumbnail photo={photo} />
              </View>
            ))}
            {photos.length > THUMBNAILS && (
              <Text variant="label" color="muted">
                {t('diary.photos.more', { number: photos.length - THUMBNAILS })}
              </Text>
            )}
          </Row>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: '19%' } });
