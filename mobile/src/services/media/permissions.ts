import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

export type Sensor = 'camera' | 'microphone';

export interface MediaPermissions {
  /** Asks if it has to, and resolves to whether the app may use the sensor. */
  request(sensor: Sensor): Promise<boolean>;
  openSettings(): Promise<void>;
}

// Android's camera app takes the photo under its own permission.
const NEEDED =
  Platform.OS === 'ios'
    ? { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE }
    : { camera: null, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO };

export const devicePermissions: MediaPermissions = {
  async request(sensor) {
    const permission = NEEDED[sensor];
    return (
      permission === null || (await request(permission)) === RESULTS.GRANTED
    );
  },
  openSettings: () => openSettings('application'),
};
