import { CommonActions, useNavigation } from '@react-navigation/native';
import { MINUTE } from '@shiftworth/pay';
import { isPremiumAt } from '@shiftworth/records';
import type { PremiumDestination } from '../navigation/routes';
import { premiumUntilSlot } from '../store/slots';
import { useNow } from './useNow';
import { useSlot } from './useSlot';

/** The one place where the app decides whether the user is premium. */
export function useIsPremium(): boolean {
  return isPremiumAt(useSlot(premiumUntilSlot), useNow(MINUTE));
}

/** Opens a premium screen, by way of the paywall for a free user. */
export function useOpenPremium(): (destination: PremiumDestination) => void {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  return next =>
    isPremium
      ? navigation.dispatch(CommonActions.navigate(next.name, next.params))
      : navigation.navigate('Paywall', { next });
}
