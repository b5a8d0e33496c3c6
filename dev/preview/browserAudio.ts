import type { ClipAudio } from '../../mobile/src/services/media/audio';

const PROGRESS_MS = 250;

export function createBrowserAudio(): ClipAudio {
  const player = new Audio();
  let recorder: MediaRecorder;
  let timer: number;
  return {
    async startRecording(onProgress) {
      recorder = new MediaRecorder(
        await navigator.mediaDevices.getUserMedia({ audio: true }),
      );
      recorder.start();
      const start = performance.now();
      timer = window.setInterval(
        () => onProgress(performance.now() - start),
        PROGRESS_MS,
      );
    },
    stopRecording: () =>
      new Promise(resolve => {
        window.clearInterval(timer);
        recorder.ondataavailable = ({ data }) =>
          resolve(URL.createObjectURL(data));
        recorder.stop();
        recorder.stream.getTracks().forEach(track => track.stop());
      }),
    play(uri, onProgress, onEnd) {
      player.src = uri;
      player.ontimeupdate = () => onProgress(player.currentTime * 1000);
      player.onended = onEnd;
      return player.play();
    },
    pause: async () => player.pause(),
    resume: () => player.play(),
    stopPlaying: async () => player.pause(),
  };
}
