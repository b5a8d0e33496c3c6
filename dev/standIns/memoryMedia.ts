import type { Media } from '../../mobile/src/services/media';
import type { OnProgress } from '../../mobile/src/services/media/audio';

export function createMemoryMedia() {
  const photos = {
    /** How many the user chooses. None is a cancel. */
    chosen: 1,
    pick: async (source: string, limit: number): Promise<string[]> =>
      Array.from(
        { length: Math.min(photos.chosen, limit) },
        (_, index) => `memory://${source}/${index}`,
      ),
  };
  const permissions = {
    granted: true,
    openedSettings: false,
    request: async (): Promise<boolean> => permissions.granted,
    async openSettings() {
      permissions.openedSettings = true;
    },
  };
  return {
    files: createMemoryFiles(),
    audio: createScriptedAudio(),
    photos,
    permissions,
  } satisfies Media;
}

function createMemoryFiles() {
  /** Each file's content in base64, by its name. */
  const names = new Map<string, string>();
  const files = {
    names,
    isFull: false,
    keep: (temporaryUri: string, name: string): Promise<void> =>
      files.write(name, btoa(temporaryUri)),
    async read(name: string) {
      const content = names.get(name);
      if (content === undefined) {
        throw new Error(`There is no file ${name}.`);
      }
      return content;
    },
    async write(name: string, content: string) {
      if (files.isFull) {
        throw new Error('The disk is set to be full.');
      }
      names.set(name, content);
    },
    uriOf: async (name: string) =>
      names.has(name) ? `memory://${name}` : null,
    list: async () => [...names.keys()],
    async remove(name: string) {
      names.delete(name);
    },
    removeAll: async () => names.clear(),
  };
  return files;
}

interface AudioActivity {
  name: 'idle' | 'recording' | 'playing' | 'paused';
  /** Moves the recorder or the player to a position. */
  reach?: OnProgress;
  /** Ends the clip that is playing. */
  finish?(): void;
}

function createScriptedAudio() {
  let activity: AudioActivity = { name: 'idle' };
  return {
    activity: () => activity,
    async startRecording(reach: OnProgress) {
      activity = { name: 'recording', reach };
    },
    async stopRecording() {
      activity = { name: 'idle' };
      return 'memory://recording';
    },
    async play(_uri: string, reach: OnProgress, finish: () => void) {
      activity = { name: 'playing', reach, finish };
    },
    async pause() {
      activity.name = 'paused';
    },
    async resume() {
      activity.name = 'playing';
    },
    async stopPlaying() {
      if (activity.name !== 'recording') {
        activity = { name: 'idle' };
      }
    },
  };
}
