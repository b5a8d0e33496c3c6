import BootSplash from 'react-native-bootsplash';

export interface Splash {
  hide(): Promise<void>;
}

export const deviceSplash: Splash = {
  hide: () => BootSplash.hide({ fade: true }),
};
