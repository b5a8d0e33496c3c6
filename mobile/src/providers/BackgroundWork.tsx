import { useCommunityUpload } from '../hooks/background/useCommunityUpload';
import { useEntitlementRefresh } from '../hooks/background/useEntitlementRefresh';
import { useReminders } from '../hooks/background/useReminders';

/** What runs for as long as the app does, whichever screen is open. */
export function BackgroundWork() {
  useReminders();
  useEntitlementRefresh();
  useCommunityUpload();
  return null;
}
