import { StyleSheet } from 'react-native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { SECOND } from '@shiftworth/pay';
import type { Attachment } from '@shiftworth/records';
import { space } from '@shiftworth/theme';
import { useAttachmentUri } from '../../../hooks/useAttachmentUri';
import { Card, Hint, IconButton, Row } from '../../../ui';
import { ClipProgress } from './ClipProgress';
import type { Playback } from './usePlayer';

interface Props {
  clip: Attachment;
  number: number;
  /** Null unless this is the clip in the player. */
  playback: Playback | null;
  disabled: boolean;
  onToggle(uri: string): void;
  onRemove?(): void;
}

export function ClipRow({
  clip,
  number,
  playback,
  disabled,
  onToggle,
  onRemove,
}: Props) {
  const { t } = useTranslation();
  const uri = useAttachmentUri(clip);
  const isPlaying = playback?.isPaused === false;
  return (
    <Card style={[styles.card, !onRemove && styles.withoutRemove]}>
      <Row gap="xs" spread>
        <IconButton
          glyph={isPlaying ? Pause : Play}
          color="accent"
          label={t(isPlaying ? 'diary.clips.pause' : 'diary.clips.play', {
            number,
          })}
          disabled={disabled || !uri}
          onPress={() => uri && onToggle(uri)}
        />
        {uri === null ? (
          <Hint>
            {t(clip.remoteKey ? 'diary.clips.inCloud' : 'diary.clips.missing')}
          </Hint>
        ) : (
          <ClipProgress
            label={t('diary.clips.name', { number })}
            positionMs={playback?.positionMs ?? 0}
            lengthMs={(clip.durationSec ?? 0) * SECOND}
          />
        )}
        {onRemove && (
          <IconButton
            glyph={X}
            color="muted"
            label={t('diary.clips.remove', { number })}
            onPress={onRemove}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.sm, paddingHorizontal: space.xs },
  withoutRemove: { paddingEnd: space.lg },
});
