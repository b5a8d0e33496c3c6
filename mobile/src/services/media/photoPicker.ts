import { NativeModules, Platform } from 'react-native';
import { CachesDirectoryPath, readdir } from 'react-native-fs';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type OptionsCommon,
} from 'react-native-image-picker';
import { pathOfUri, removeIfThere } from '../localFiles';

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

const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

export const devicePhotoPicker: PhotoPicker = {
  async pick(source, limit) {
    const assets = await launch(source, limit);
    const uris = assets.flatMap(({ uri }) => uri ?? []);
    let kept: string[] = [];
    try {
      await Promise.all(assets.map(refuseOriginal));
      // Older Android pickers ignore the limit.
      kept = uris.slice(0, limit);
      return kept;
    } finally {
      await discardAllBut(kept, uris);
    }
  },
};

async function launch(source: PhotoSource, limit: number): Promise<Asset[]> {
  const { assets, errorCode, errorMessage } =
    source === 'camera'
      ? await launchCamera(OPTIONS)
      : await launchImageLibrary({ ...OPTIONS, selectionLimit: limit });
  if (errorCode) {
    throw new Error(errorMessage ?? errorCode);
  }
  return assets ?? [];
}

/** When Android cannot encode a photo it silently hands over the original. */
async function refuseOriginal({ uri = '', width = 0, height = 0 }: Asset) {
  if (width <= 0 || Math.max(width, height) > LONGEST_SIDE) {
    throw new Error('A photo could not be downsized.');
  }
  if (
    Platform.OS === 'android' &&
    (await NativeModules.PhotoLocation.hasLocation(pathOfUri(uri)))
  ) {
    throw new Error('A photo kept its location.');
  }
}

async function discardAllBut(kept: string[], picked: string[]) {
  const paths =
    Platform.OS === 'android' ? await androidCopies() : picked.map(pathOfUri);
  const keptPaths = kept.map(pathOfUri);
  await Promise.all(
    paths.filter(path => !keptPaths.includes(path)).map(removeIfThere),
  );
}

/** Beside each photo, the picker leaves a copy of its original that it does not report. */
async function androidCopies(): Promise<string[]> {
  const names = await readdir(CachesDirectoryPath);
  return names
    .filter(name => name.startsWith(ANDROID_COPY_PREFIX))
    .map(name => `${CachesDirectoryPath}/${name}`);
}
