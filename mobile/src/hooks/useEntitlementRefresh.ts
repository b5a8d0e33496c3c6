import { useEffect } from 'react';
import { NOT_PREMIUM } from '@shiftworth/records';
import { useServices } from '../providers/ServicesProvider';
import { useRecordStore } from '../providers/StoreProvider';
import { cacheEntitlement } from '../store/premiumActions';
import { useAppState } from './useAppState';
import { useAttempt } from './useAttempt';
import { useIsOnline } from './useIsOnline';

/** Picks up renewals whenever the app comes to the front or back online. */
export function useEntitlementRefresh(): void {
  const { billing } = useServices();
  const store = useRecordStore();
  const attempt = useAttempt();
  const isOnline = useIsOnline();
  const isActive = useAppState() === 'active';

  useEffect(() => {
    if (isOnline && isActive) {
      // A store that does not answer is what the cache and its grace are for.
      const answer = billing.getEntitlement().catch(() => NOT_PREMIUM);
      attempt(async () => cacheEntitlement(store, await answer));
    }
  }, [isOnline, isActive, billing, store, attempt]);
}
