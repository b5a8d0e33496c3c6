import { useMemo } from 'react';
import { useServices } from '../providers/ServicesProvider';
import { useRecordStore } from '../providers/StoreProvider';
import type { CloudSession } from '../services/cloud';
import { accountSlot } from '../store/account/accountSlot';
import { claimingApi } from '../store/account/claimingApi';
import { useIsOnline } from './useIsOnline';
import { useIsPremium } from './usePremium';
import { useSlot } from './useSlot';

/** The signed-in user's way to the server. Null while signed out. */
export function useCloudSession(): CloudSession | null {
  const { cloud, billing } = useServices();
  const store = useRecordStore();
  const account = useSlot(accountSlot);
  const userId = account && !account.expired ? account.userId : null;
  return useMemo(() => {
    const session = userId === null ? undefined : cloud?.sessionOf(userId);
    return session
      ? { ...session, api: claimingApi(session.api, billing, store) }
      : null;
  }, [cloud, billing, store, userId]);
}

export type CloudObstacle = 'notSetUp' | 'offline' | 'signedOut' | 'notPremium';

/** The first thing that stands in the way of a premium cloud feature. */
export function useCloudObstacle(): CloudObstacle | null {
  const { cloud } = useServices();
  const isOnline = useIsOnline();
  const session = useCloudSession();
  const isPremium = useIsPremium();
  if (!isOnline) {
    return 'offline';
  }
  if (!cloud) {
    return 'notSetUp';
  }
  // Before the paywall, because signing in may bring premium back.
  if (!session) {
    return 'signedOut';
  }
  return isPremium ? null : 'notPremium';
}
