import type { AppSwitcher } from '../../mobile/src/services/appSwitcher';

export function createRecordedAppSwitcher(): AppSwitcher & { hidden: boolean } {
  const appSwitcher = {
    hidden: false,
    hideContent(hidden: boolean) {
      appSwitcher.hidden = hidden;
    },
  };
  return appSwitcher;
}
