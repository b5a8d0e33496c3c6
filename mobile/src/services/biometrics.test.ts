import { NativeModules, Platform } from 'react-native';
import { getGenericPassword } from 'react-native-keychain';
import '../i18n';
import { createDeviceBiometrics } from './biometrics';

jest.mock('react-native-keychain', () => ({
  BIOMETRY_TYPE: {},
  ERROR_CODE: { AUTH_CANCELED: 'E_AUTH_CANCELED' },
  getGenericPassword: jest.fn(),
}));

describe('on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
  });

  test('a phone that was just unlocked still needs a finger', async () => {
    getGenericPassword.mockResolvedValue({ password: 'enrolled' });
    NativeModules.AppLock = { askForBiometrics: async () => 'cancelled' };
    expect(await createDeviceBiometrics().prompt()).toBe('cancelled');
  });

  test('a keystore that makes no key leaves biometrics unavailable', async () => {
    NativeModules.AppLock = {
      rememberEnrolment: () => Promise.reject(new Error('No finger')),
      askForBiometrics: async () => 'accepted',
    };
    expect(await createDeviceBiometrics().enrol()).toBe('unavailable');
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
  });

  test('a dropped item means that the faces changed', async () => {
    getGenericPassword.mockResolvedValue(false);
    expect(await createDeviceBiometrics().prompt()).toBe('changed');
  });

  test('closing the prompt is no failure', async () => {
    getGenericPassword.mockRejectedValue({ code: 'E_AUTH_CANCELED' });
    expect(await createDeviceBiometrics().prompt()).toBe('cancelled');
  });
});
