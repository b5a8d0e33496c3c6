import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type OptionsCommon,
} from 'react-native-image-picker';
import { removeIfThere } from './attachmentFiles';

export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  /** Up to `limit` temporary files, downsized and without location. None if cancelled. */
  pick(source: PhotoSource, limit: number): Promise<string[]>;
}

const LONGEST_SIDE = 1600;

const OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: LONGEST_SIDE,
  maxHeight: LONGEST_SIDE,
  // Below 1, both platforms encode even a small photo afresh, which drops its location.
  quality: 0.7,
};

export const devicePhotoPicker: PhotoPicker = {
  async pick(source, limit) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = source === 'camera'
      ? await launchCamera(OPTIONS)
      : await launchImageLibrary({ ...OPTIONS, selectionLimit: limit });
    if (errorCode) {
      throw new Error(errorMessage ?? errorCode);
    }
    const uris = assets.flatMap(({ uri }) => uri ?? []);
    // When Android cannot scale a photo it hands over the original, location and all.
    if (!assets.every(isDownsized)) {
      await discard(uris);
      throw new Error('A photo could not be downsized.');
    }
    // Older Android pickers ignore the limit.
    await discard(uris.slice(limit));
    return uris.slice(0, limit);
  },
};

function isDownsized({ width = 0, height = 0 }: Asset): boolean {
  return width > 0 && Math.max(width, height) <= LONGEST_SIDE;
}

function discard(uris: string[]) {
  return Promise.all(uris.map(uri => removeIfThere(decodeURIComponent(uri))));
}
