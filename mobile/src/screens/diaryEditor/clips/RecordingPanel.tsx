import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { Button, Card, Icon, Row } from '../../../ui';
import { ClipProgress } from './ClipProgress';
import { LONGEST_CLIP_MS, type Recorder } from './useRecorder';

export function RecordingPanel({ recorder }: { recorder: Recorder }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <Icon glyph={Mic} color="danger" />
        <ClipProgress
          label={t('diary.clips.recording')}
          positionMs={recorder.elapsedMs}
          lengthMs={LONGEST_CLIP_MS}
        />
      </Row>
      <Button
        label={t('diary.clips.stop')}
        look="danger"
        glyph={Square}
        onPress={recorder.stop}
      />
    </Card>
  );
}
