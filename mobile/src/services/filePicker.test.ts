import { Platform } from 'react-native';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import { stat, unlink } from 'react-native-fs';
import { deviceFilePicker } from './filePicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: {},
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('react-native-blob-util', () => ({ fs: { readFile: jest.fn() } }));
jest.mock('react-native-fs', () => ({
  exists: async () => true,
  stat: jest.fn(),
  unlink: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
  pick.mockResolvedValue([
    { uri: 'content://files/7', name: 'May.csv', size: null },
  ]);
  keepLocalCopy.mockResolvedValue([
    { status: 'success', localUri: 'file:///cache/one/timesheet.csv' },
  ]);
  stat.mockResolvedValue({ size: 10 });
  BlobUtil.fs.readFile.mockResolvedValue('Date,Start');
});

test('on Android only the copy is removed', async () => {
  expect(await deviceFilePicker.pickCsv()).toEqual({
    name: 'May.csv',
    text: 'Date,Start',
  });
  expect(unlink.mock.calls).toEqual([['/cache/one']]);
});

test('a cancel gives null', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await deviceFilePicker.pickCsv()).toBeNull();
});

test('on iOS a large file is refused, and the system’s copy removed', async () => {
  Platform.OS = 'ios';
  pick.mockResolvedValue([
    { uri: 'file:///tmp/My%20hours.csv', size: 30_000_000 },
  ]);
  await expect(deviceFilePicker.pickCsv()).rejects.toMatchObject({
    code: 'tooLarge',
  });
  expect(unlink.mock.calls).toEqual([['/tmp/My hours.csv']]);
});

test('a large file of unknown size is refused unread', async () => {
  stat.mockResolvedValue({ size: 30_000_000 });
  await expect(deviceFilePicker.pickCsv()).rejects.toMatchObject({
    code: 'tooLarge',
  });
  expect(BlobUtil.fs.readFile).not.toHaveBeenCalled();
});
