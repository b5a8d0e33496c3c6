import { isApiError, type Api } from '@shiftworth/api';
import type { Billing } from '../../services/billing';
import { storeEntitlement } from '../premiumActions';

/** A purchase may not have reached the server yet. When it asks for premium, show the receipt and call again. */
export function claimingApi(api: Api, billing: Billing): Api {
  return async (name, request) => {
    try {
      return await api(name, request);
    } catch (error) {
      const receipt =
        isApiError(error, 'premiumRequired') &&
        (await storeEntitlement(billing)).receipt;
      if (!receipt) {
        throw error;
      }
      await api('claimEntitlement', { receipt });
      return api(name, request);
    }
  };
}
