import { useEffect } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import { useRecordStore } from '../../providers/StoreProvider';
import { syncEntitlement } from '../../store/account/syncEntitlement';
import { premiumUntilSlot } from '../../store/slots';
import { useAppState } from '../useAppState';
import { useAttempt } from '../useAttempt';
import { useCloudSession } from '../useCloud';
import { useIsOnline } from '../useIsOnline';
import { useSlot } from '../useSlot';

/** Syncs premium when the app comes to the front or back online, and after a sign-in or a purchase. */
export function useEntitlementRefresh(): void {
  const { billing } = useServices();
  const store = useRecordStore();
  const attempt = useAttempt();
  const session = useCloudSession();
  const premiumUntil = useSlot(premiumUntilSlot);
  const isOnline = useIsOnline();
  const isActive = useAppState() === 'active';

  useEffect(() => {
    if (isOnline && isActive) {
      attempt(() => syncEntitlement(store, billing, session?.api));
    }
  }, [isOnline, isActive, session, premiumUntil, billing, store, attempt]);
}
