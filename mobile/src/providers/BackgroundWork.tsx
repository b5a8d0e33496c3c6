import { useCommunityUpload } from '../hooks/useCommunityUpload';
import { useEntitlementRefresh } from '../hooks/useEntitlementRefresh';
import { useReminders } from '../hooks/useReminders';

/** What runs for as long as the app does, whichever screen is open. */
export function BackgroundWork() {
  useReminders();
  useEntitlementRefresh();
  useCommunityUpload();
  return null;
}
