import { ApiError, type Api } from '@shiftworth/api';
import type { Billing } from '../../services/billing';
import type { RecordStore } from '../core/recordStore';
import { cacheEntitlement, storeEntitlement } from '../premiumActions';

/** Caches the later of the store's entitlement and the account's, and shows the server any newer receipt. */
export async function syncEntitlement(
  store: RecordStore,
  billing: Billing,
  api?: Api,
) {
  const bought = await storeEntitlement(billing);
  await cacheEntitlement(store, bought);
  if (!api) {
    return;
  }
  try {
    const onAccount = await api('getEntitlement', {});
    await cacheEntitlement(store, onAccount);
    if (
      bought.receipt &&
      (bought.expiresAt ?? 0) > (onAccount.expiresAt ?? 0)
    ) {
      await api('claimEntitlement', { receipt: bought.receipt });
    }
  } catch (error) {
    // The cache stands. A refusal is shown when the user next calls on a cloud feature.
    if (!(error instanceof ApiError)) {
      throw error;
    }
  }
}
