import { NOT_PREMIUM, type Entitlement } from '@shiftworth/records';

export interface Offering {
  id: string;
  period: 'month' | 'year';
  /** As the store writes it, in the store's currency. */
  price: string;
}

export interface Billing {
  getOfferings(): Promise<Offering[]>;
  purchase(offeringId: string): Promise<Entitlement | 'cancelled'>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

/** Until an app store is plugged in here, there is nothing to buy. */
export const billingWithoutStore: Billing = {
  getOfferings: async () => [],
  purchase: offeringId =>
    Promise.reject(new Error(`No store sells ${offeringId}`)),
  restore: async () => NOT_PREMIUM,
  getEntitlement: async () => NOT_PREMIUM,
};
