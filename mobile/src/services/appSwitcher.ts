import { androidLock } from './androidLock';

export interface AppSwitcher {
  /** Stops Android picturing the app, which it does before a cover can be drawn. */
  hideContent(hidden: boolean): void;
}

export const deviceAppSwitcher: AppSwitcher = {
  hideContent: hidden => androidLock?.hideInRecents(hidden),
};
