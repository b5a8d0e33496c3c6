import { useState } from 'react';
import { StackActions } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { useIsPremium } from '../../hooks/usePremium';
import { useSubscriptionText } from '../../hooks/useSubscriptionText';
import type { AppRoutes } from '../../navigation/routes';
import { Banner, Screen } from '../../ui';
import { PremiumFeatures } from './PremiumFeatures';
import { PremiumOffer } from './PremiumOffer';

export function PaywallScreen({
  navigation,
  route,
}: NativeStackScreenProps<AppRoutes, 'Paywall'>) {
  const { t } = useTranslation();
  const status = useSubscriptionText();
  // Fixed on arrival, so that a purchase moves on rather than redrawing this screen.
  const [cameAsPremium] = useState(useIsPremium());
  const { next } = route.params;

  function moveOn() {
    // A slow purchase can finish after the user has left.
    if (navigation.isFocused()) {
      navigation.dispatch(
        next
          ? StackActions.replace(next.name, next.params)
          : StackActions.pop(),
      );
    }
  }

  if (!cameAsPremium) {
    return <PremiumOffer onBack={navigation.goBack} onPremium={moveOn} />;
  }
  return (
    <Screen title={t('premium.title')} onBack={navigation.goBack}>
      <Banner tone="success" message={status} />
      <PremiumFeatures />
    </Screen>
  );
}
