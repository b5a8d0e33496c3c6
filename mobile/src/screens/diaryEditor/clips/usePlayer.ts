import { useEffect, useState } from 'react';
import { useAppState } from '../../../hooks/useAppState';
import { useAttempt } from '../../../hooks/useAttempt';
import { Failure } from '../../../i18n/Failure';
import { useServices } from '../../../providers/ServicesProvider';

export interface Playback {
  clipId: string;
  positionMs: number;
  isPaused: boolean;
}

/** Plays one clip at a time, and stops for a recording, the background or leaving. */
export function usePlayer(isRecording: boolean) {
  const { audio } = useServices().media;
  const attempt = useAttempt();
  const inBackground = useAppState() === 'background';
  const [playback, setPlayback] = useState<Playback | null>(null);
  const hasClip = playback !== null;
  const stop = () => setPlayback(null);
  const revise = (fields: Partial<Playback>) =>
    setPlayback(current => current && { ...current, ...fields });

  if (hasClip && (isRecording || inBackground)) {
    stop();
  }

  useEffect(
    () => () => {
      if (hasClip) {
        attempt(audio.stopPlaying);
      }
    },
    [attempt, audio, hasClip],
  );

  async function playOrPause(clipId: string, uri: string) {
    try {
      if (playback?.clipId === clipId) {
        revise({ isPaused: !playback.isPaused });
        await (playback.isPaused ? audio.resume() : audio.pause());
      } else {
        setPlayback({ clipId, positionMs: 0, isPaused: false });
        await audio.play(uri, positionMs => revise({ positionMs }), stop);
      }
    } catch (cause) {
      stop();
      throw new Failure('diary.clips.notPlayed', cause);
    }
  }

  return {
    playback,
    stop,
    toggle: (clipId: string, uri: string) =>
      attempt(() => playOrPause(clipId, uri)),
  };
}
