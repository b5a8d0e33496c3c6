import { NativeModules } from 'react-native';
import Sound from 'react-native-nitro-sound';
import { deviceAudio } from './audio';

jest.mock('react-native-fs', () => ({ mkdir: jest.fn() }));
jest.mock('react-native-nitro-sound', () => ({
  setSubscriptionDuration: jest.fn(),
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
  startRecorder: jest.fn(),
  stopRecorder: jest.fn(),
}));

let isKeptAwake;

beforeEach(() => {
  isKeptAwake = false;
  NativeModules.KeepAwake = { keepAwake: awake => (isKeptAwake = awake) };
});

test('the screen stays awake during a recording', async () => {
  await deviceAudio.startRecording(jest.fn());
  expect(isKeptAwake).toBe(true);
});

test('the screen may sleep again even when stopping fails', async () => {
  await deviceAudio.startRecording(jest.fn());
  Sound.stopRecorder.mockRejectedValueOnce(new Error('Too short'));
  await expect(deviceAudio.stopRecording()).rejects.toThrow('Too short');
  expect(isKeptAwake).toBe(false);
});

test('a recording that cannot start lets the screen sleep', async () => {
  Sound.startRecorder.mockRejectedValueOnce(new Error('In use'));
  await expect(deviceAudio.startRecording(jest.fn())).rejects.toThrow('In use');
  expect(isKeptAwake).toBe(false);
});
