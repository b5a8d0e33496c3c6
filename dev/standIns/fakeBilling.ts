import { v4 as newId } from 'uuid';
import { DAY } from '@shiftworth/pay';
import { NOT_PREMIUM, type Instant } from '@shiftworth/records';
import type { Billing, Offering } from '../../mobile/src/services/billing';
import { fakeReceipt } from './fakeReceipt';

export interface FakeBilling extends Billing {
  fails: boolean;
  cancels: boolean;
  slow: boolean;
}

const OFFERINGS: Offering[] = [
  { id: 'yearly', period: 'year', price: '$24.99' },
  { id: 'monthly', period: 'month', price: '$2.99' },
];
const SLOW_MS = 3000;

export function createFakeBilling(now: () => Instant): FakeBilling {
  let entitlement = NOT_PREMIUM;

  async function respond<T>(answer: () => T): Promise<T> {
    if (billing.slow) {
      await new Promise(resolve => setTimeout(resolve, SLOW_MS));
    }
    if (billing.fails) {
      throw new Error('Billing is set to fail.');
    }
    return answer();
  }

  function buy(offeringId: string) {
    const expiresAt = now() + (offeringId === 'yearly' ? 365 : 30) * DAY;
    entitlement = {
      premium: true,
      expiresAt,
      receipt: fakeReceipt(newId(), expiresAt),
    };
    return entitlement;
  }

  const billing: FakeBilling = {
    fails: false,
    cancels: false,
    slow: false,
    getOfferings: () => respond(() => OFFERINGS),
    purchase: offeringId =>
      respond(() => (billing.cancels ? 'cancelled' : buy(offeringId))),
    restore: () => respond(() => entitlement),
    getEntitlement: () => respond(() => entitlement),
  };
  return billing;
}
