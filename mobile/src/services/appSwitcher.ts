import { NativeModules, Platform } from 'react-native';

export interface AppSwitcher {
  /** Stops Android picturing the app, which it does before a cover can be drawn. */
  hideContent(hidden: boolean): void;
}

export const deviceAppSwitcher: AppSwitcher = {
  hideContent(hidden) {
    if (Platform.OS === 'android') {
      NativeModules.AppLock.hideInRecents(hidden);
    }
  },
};
