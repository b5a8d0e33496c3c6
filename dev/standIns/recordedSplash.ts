import type { Splash } from '../../mobile/src/services/splash';

export function createRecordedSplash(): Splash & { showing: boolean } {
  const splash = {
    showing: true,
    async hide() {
      splash.showing = false;
    },
  };
  return splash;
}
