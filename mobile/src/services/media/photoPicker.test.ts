import { NativeModules, Platform } from 'react-native';
import { readdir, unlink } from 'react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { devicePhotoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  exists: async () => true,
  readdir: jest.fn(),
  unlink: jest.fn(),
}));

const PHOTO = 'rn_image_picker_lib_temp_1.jpg';
const ORIGINAL = 'rn_image_picker_lib_temp_2.jpg';

function pickOnAndroid({ width = 800, hasLocation = false } = {}) {
  jest.clearAllMocks();
  Platform.OS = 'android';
  NativeModules.PhotoLocation = { hasLocation: async () => hasLocation };
  readdir.mockResolvedValue([PHOTO, ORIGINAL, 'exports']);
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: `file:///cache/${PHOTO}`, width, height: 600 }],
  });
  return devicePhotoPicker.pick('library', 10);
}

test('a downsized photo without a location is handed over', async () => {
  expect(await pickOnAndroid()).toEqual([`file:///cache/${PHOTO}`]);
});

test('a photo that kept its size is refused', async () => {
  await expect(pickOnAndroid({ width: 4000 })).rejects.toThrow('downsized');
});

test('a small photo that kept its location is refused', async () => {
  await expect(pickOnAndroid({ hasLocation: true })).rejects.toThrow(
    'location',
  );
});

test("the picker's copy of the original does not stay in the cache", async () => {
  await pickOnAndroid();
  expect(unlink.mock.calls).toEqual([[`/cache/${ORIGINAL}`]]);
});

test('a refused photo does not stay in the cache', async () => {
  await expect(pickOnAndroid({ hasLocation: true })).rejects.toThrow();
  expect(unlink).toHaveBeenCalledWith(`/cache/${PHOTO}`);
});
