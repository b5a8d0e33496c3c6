import { isApiError, type Api } from '@shiftworth/api';
import type { Billing } from '../../services/billing';
import type { SlotReader } from '../core/slot';
import { storeEntitlement } from '../premiumActions';
import { accountSlot } from './accountSlot';

/** A purchase may not have reached the server yet. When it asks for premium, show the receipt and call again. */
export function claimingApi(
  api: Api,
  billing: Billing,
  reader: SlotReader,
): Api {
  async function receiptToShow() {
    const { receipt } = await storeEntitlement(billing);
    // A claim would bring back an account that is being deleted.
    const account = await reader.read(accountSlot);
    return account && !account.expired ? receipt : undefined;
  }

  return async (name, request) => {
    try {
      return await api(name, request);
    } catch (error) {
      const receipt =
        isApiError(error, 'premiumRequired') && (await receiptToShow());
      if (!receipt) {
        throw error;
      }
      await api('claimEntitlement', { receipt });
      return api(name, request);
    }
  };
}
