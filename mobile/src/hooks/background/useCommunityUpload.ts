import { useEffect, useRef } from 'react';
import { ApiError } from '@shiftworth/api';
import { HOUR } from '@shiftworth/pay';
import { useRecordStore } from '../../providers/StoreProvider';
import { communitySlot } from '../../store/community/communitySlot';
import { syncCommunity } from '../../store/community/syncCommunity';
import { useAppState } from '../useAppState';
import { useAttempt } from '../useAttempt';
import { useCloudSession } from '../useCloud';
import { useIsOnline } from '../useIsOnline';
import { useNow } from '../useNow';
import { useIsPremium } from '../usePremium';
import { useSlot } from '../useSlot';

/**
 * Syncs when consent changes, when the app comes to the front or back online, and hourly.
 * Not when a shift is saved, or a week that is being typed in would go after its first shift.
 */
export function useCommunityUpload(): void {
  const store = useRecordStore();
  const attempt = useAttempt();
  const session = useCloudSession();
  const isPremium = useIsPremium();
  const isOnline = useIsOnline();
  const isActive = useAppState() === 'active';
  const hour = Math.floor(useNow(HOUR) / HOUR);
  const consentOf = useSlot(communitySlot)?.consentOf;
  const lastSync = useRef(Promise.resolve());

  useEffect(() => {
    if (session && isOnline && isActive) {
      const sync = () =>
        syncCommunity(store, session, isPremium).catch(leaveForNextSync);
      // One at a time, so that a removal cannot overtake an upload.
      lastSync.current = lastSync.current.then(() => attempt(sync));
    }
  }, [session, isOnline, isActive, isPremium, consentOf, hour, store, attempt]);
}

/** What the server did not take is still owed, and is no reason to interrupt the user. */
function leaveForNextSync(error: unknown) {
  if (!(error instanceof ApiError)) {
    throw error;
  }
}
