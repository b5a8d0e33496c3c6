import { useTranslation } from 'react-i18next';
import type { Attachment } from '@shiftworth/records';
import { Section } from '../../../ui';
import { ClipRow } from './ClipRow';
import { usePlayer } from './usePlayer';

interface Props {
  clips: Attachment[];
  isRecording: boolean;
  onRemove?(clip: Attachment): void;
}

export function ClipList({ clips, isRecording, onRemove }: Props) {
  const { t } = useTranslation();
  const { playback, toggle, stop } = usePlayer(isRecording);

  function remove(clip: Attachment) {
    stop();
    onRemove?.(clip);
  }

  return (
    <Section title={t('diary.clips.heading')}>
      {clips.map((clip, index) => (
        <ClipRow
          key={clip.id}
          clip={clip}
          number={index + 1}
          playback={playback?.clipId === clip.id ? playback : null}
          disabled={isRecording}
          onToggle={uri => toggle(clip.id, uri)}
          onRemove={onRemove && (() => remove(clip))}
        />
      ))}
    </Section>
  );
}
