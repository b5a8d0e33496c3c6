import { useCallback, useEffect, useRef, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { MINUTE, SECOND } from '@shiftworth/pay';
import { LIMITS } from '@shiftworth/records';
import { useAppState } from '../../../hooks/useAppState';
import { useAttempt } from '../../../hooks/useAttempt';
import { Failure } from '../../../i18n/Failure';
import { useServices } from '../../../providers/ServicesProvider';
import { keepAttachment } from '../../../store/diary/attachmentActions';
import type { EntryEditor } from '../../../store/diary/entryEditor';

export const LONGEST_CLIP_MS = LIMITS.clipMinutes * MINUTE;

export interface Recorder {
  isRecording: boolean;
  elapsedMs: number;
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** The time limit and the background each stop a clip and keep it. */
export function useRecorder(editor: EntryEditor): Recorder {
  const { audio, files } = useServices().media;
  const navigation = useNavigation();
  const attempt = useAttempt();
  const inBackground = useAppState() === 'background';
  const [isRecording, setRecording] = useState(false);
  const [elapsedMs, setElapsedMs] = useState(0);
  // Several things can stop the same clip at once.
  const stopping = useRef<Promise<void> | null>(null);

  async function start() {
    setElapsedMs(0);
    await audio.startRecording(setElapsedMs).catch(notRecorded);
    if (navigation.isFocused()) {
      stopping.current = null;
      setRecording(true);
    } else {
      await audio.stopRecording();
    }
  }

  const stop = useCallback(() => {
    stopping.current ??= attempt(async () => {
      const uri = await audio.stopRecording().catch(notRecorded);
      const seconds = Math.floor(Math.min(elapsedMs, LONGEST_CLIP_MS) / SECOND);
      const clip = await keepAttachment(files, uri, {
        kind: 'audio',
        durationSec: Math.max(seconds, 1),
      }).catch(notRecorded);
      await editor.attach(clip);
    }).then(() => setRecording(false));
    return stopping.current;
  }, [attempt, audio, editor, elapsedMs, files]);

  useEffect(() => {
    if (isRecording && (inBackground || elapsedMs >= LONGEST_CLIP_MS)) {
      stop();
    }
  }, [isRecording, inBackground, elapsedMs, stop]);

  return { isRecording, elapsedMs, start, stop };
}

function notRecorded(cause: unknown): never {
  throw new Failure('diary.clips.notRecorded', cause);
}
