import { useCommunityUpload } from '../hooks/useCommunityUpload';
import { useEntitlementRefresh } from '../hooks/useEntitlementRefresh';
import { useOpenShiftReminder } from '../hooks/useOpenShiftReminder';

/** What runs for as long as the app does, whichever screen is open. */
export function BackgroundWork() {
  useOpenShiftReminder();
  useEntitlementRefresh();
  useCommunityUpload();
  return null;
}
