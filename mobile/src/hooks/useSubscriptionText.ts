import { useTranslation } from 'react-i18next';
import { localDateOf } from '@shiftworth/pay';
import { useFormat } from '../providers/FormatProvider';
import { useServices } from '../providers/ServicesProvider';
import { premiumUntilSlot } from '../store/slots';
import { useIsPremium } from './usePremium';
import { useSlot } from './useSlot';

export function useSubscriptionText(): string {
  const { t } = useTranslation();
  const format = useFormat();
  const { clock } = useServices();
  const isPremium = useIsPremium();
  const until = useSlot(premiumUntilSlot);
  if (until === null) {
    return t('premium.status.free');
  }
  const date = format.date(localDateOf(until, clock.zone()));
  if (until > clock.now()) {
    return t('premium.status.active', { date });
  }
  return t(isPremium ? 'premium.status.grace' : 'premium.status.ended', {
    date,
  });
}
