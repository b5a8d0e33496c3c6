import { NativeModules } from 'react-native';
import Sound, { type AudioSet } from 'react-native-nitro-sound';
import { preparePath } from './attachmentFiles';

export type OnProgress = (positionMs: number) => void;

/** One recorder and one player. */
export interface ClipAudio {
  startRecording(onProgress: OnProgress): Promise<void>;
  /** A temporary file, which the next recording replaces. */
  stopRecording(): Promise<string>;
  /** Takes over from whatever was playing. */
  play(uri: string, onProgress: OnProgress, onEnd: () => void): Promise<void>;
  pause(): Promise<unknown>;
  resume(): Promise<unknown>;
  stopPlaying(): Promise<void>;
}

/** Mono AAC at about 240 KB a minute. */
const SPEECH: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 22_050,
  AudioEncodingBitRate: 32_000,
};

const PROGRESS_SECONDS = 0.25;

async function stopPlaying() {
  Sound.removePlayBackListener();
  Sound.removePlaybackEndListener();
  await Sound.stopPlayer();
}

export const deviceAudio: ClipAudio = {
  async startRecording(onProgress) {
    Sound.setSubscriptionDuration(PROGRESS_SECONDS);
    Sound.addRecordBackListener(event => onProgress(event.currentPosition));
    // In the diary's folder, so that a wipe also takes a clip that a crash cut short.
    await Sound.startRecorder(await preparePath('recording.m4a'), SPEECH);
    // A screen that sleeps sends the app to the background, which ends the clip.
    NativeModules.KeepAwake.keepAwake(true);
  },
  stopRecording() {
    NativeModules.KeepAwake.keepAwake(false);
    Sound.removeRecordBackListener();
    return Sound.stopRecorder();
  },
  async play(uri, onProgress, onEnd) {
    await stopPlaying();
    Sound.setSubscriptionDuration(PROGRESS_SECONDS);
    Sound.addPlayBackListener(event => onProgress(event.currentPosition));
    Sound.addPlaybackEndListener(onEnd);
    await Sound.startPlayer(uri);
  },
  pause: () => Sound.pausePlayer(),
  resume: () => Sound.resumePlayer(),
  stopPlaying,
};
