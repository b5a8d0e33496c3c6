import { StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { space } from '@shiftworth/theme';
import { FailureBanner } from '../../components/FailureBanner';
import { useAttempt } from '../../hooks/useAttempt';
import { useServices } from '../../providers/ServicesProvider';
import type { EntryEditor } from '../../store/diary/entryEditor';
import { Banner, Button, Column, Icon, Row, Text, Touchable } from '../../ui';
import type { Recorder } from './clips/useRecorder';
import { useAttach } from './useAttach';

interface Props {
  editor: EntryEditor;
  recorder: Recorder;
}

export function AttachBar({ editor, recorder }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { permissions } = useServices().media;
  const attempt = useAttempt();
  const attach = useAttach(editor, recorder);
  const isFull = attach.photosLeft === 0;
  const tools = [
    {
      label: t('diary.photos.camera'),
      glyph: Camera,
      onPress: attach.takePhoto,
      disabled: isFull,
    },
    {
      label: t('diary.photos.library'),
      glyph: Images,
      onPress: attach.choosePhotos,
      disabled: isFull,
    },
    { label: t('diary.clips.record'), glyph: Mic, onPress: attach.record },
  ];
  return (
    <>
      <FailureBanner error={attach.error} />
      {attach.denied && (
        <Banner
          tone="warning"
          message={t(`diary.denied.${attach.denied}`)}
          action={{
            label: t('diary.denied.action'),
            onPress: () => attempt(permissions.openSettings),
          }}
        />
      )}
      <Row wrap>
        {tools.map(({ label, glyph, onPress, disabled }) => (
          <Touchable
            key={label}
            aria-label={label}
            disabled={disabled || attach.busy}
            onPress={onPress}
            style={styles.tool}
          >
            <Icon glyph={glyph} color="accent" />
            <Text variant="label" color="accent">
              {label}
            </Text>
          </Touchable>
        ))}
        <Column style={styles.done}>
          <Button
            label={t('ui.done')}
            busy={attach.busy}
            onPress={navigation.goBack}
          />
        </Column>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tool: { alignItems: 'center', gap: space.xxs, padding: space.xs },
  done: { flexGrow: 1 },
});
