import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../components/FailureBanner';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSubscriptionText } from '../../hooks/useSubscriptionText';
import { useTask } from '../../hooks/useTask';
import { useServices } from '../../providers/ServicesProvider';
import { useRecordStore } from '../../providers/StoreProvider';
import { restorePremium } from '../../store/premiumActions';
import { ListCard, ListRow, Section, useToast } from '../../ui';

export function PremiumSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { billing } = useServices();
  const store = useRecordStore();
  const toast = useToast();
  const status = useSubscriptionText();
  const isOnline = useIsOnline();
  const restoring = useTask();

  async function restore() {
    const outcome = await restorePremium(store, billing);
    toast({
      tone: outcome === 'restored' ? 'success' : 'info',
      message: t(`premium.outcomes.${outcome}`),
    });
  }

  return (
    <Section title={t('premium.badge')}>
      <ListCard>
        <ListRow
          glyph={Sparkles}
          title={t('premium.subscription')}
          detail={status}
          onPress={() => navigation.navigate('Paywall', {})}
        />
        <ListRow
          glyph={RotateCcw}
          title={t('premium.restore')}
          detail={isOnline ? undefined : t('failures.needsInternet')}
          busy={restoring.busy}
          onPress={isOnline ? () => restoring.run(restore) : undefined}
        />
      </ListCard>
      <FailureBanner error={restoring.error} />
    </Section>
  );
}
