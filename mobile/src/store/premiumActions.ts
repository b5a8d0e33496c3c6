import {
  isPremiumAt,
  NOT_PREMIUM,
  type Entitlement,
} from '@shiftworth/records';
import { Failure } from '../i18n/Failure';
import type { Billing } from '../services/billing';
import type { RecordStore } from './core/recordStore';
import { premiumUntilSlot } from './slots';

export type BillingOutcome =
  'bought' | 'cancelled' | 'pending' | 'restored' | 'nothingToRestore';

/** Keeps the later expiry, so that an empty or stale answer never takes premium away. */
export function cacheEntitlement(
  store: RecordStore,
  { premium, expiresAt }: Entitlement,
) {
  return store.change(async draft => {
    const cached = await draft.read(premiumUntilSlot);
    if (
      premium &&
      expiresAt !== null &&
      (cached === null || expiresAt > cached)
    ) {
      draft.write(premiumUntilSlot, expiresAt);
    }
  });
}

/** A store that does not answer counts as empty, which is what the cache and its grace are for. */
export function storeEntitlement(billing: Billing): Promise<Entitlement> {
  return billing.getEntitlement().catch(() => NOT_PREMIUM);
}

export async function buyPremium(
  store: RecordStore,
  billing: Billing,
  offeringId: string,
): Promise<BillingOutcome> {
  const outcome = await billing.purchase(offeringId).catch(storeFailed);
  if (outcome === 'cancelled') {
    return 'cancelled';
  }
  // A store can accept an order that still waits for payment or a parent's approval.
  return (await accept(store, outcome)) ? 'bought' : 'pending';
}

export async function restorePremium(
  store: RecordStore,
  billing: Billing,
): Promise<BillingOutcome> {
  const entitlement = await billing.restore().catch(storeFailed);
  return (await accept(store, entitlement)) ? 'restored' : 'nothingToRestore';
}

async function accept(
  store: RecordStore,
  entitlement: Entitlement,
): Promise<boolean> {
  await cacheEntitlement(store, entitlement);
  return (
    entitlement.premium && isPremiumAt(entitlement.expiresAt, store.clock.now())
  );
}

function storeFailed(cause: unknown): never {
  throw new Failure('premium.storeFailed', cause);
}
