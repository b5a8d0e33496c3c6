import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../components/FailureBanner';
import {
  Banner,
  Button,
  ChoiceRow,
  Hint,
  ListCard,
  Loading,
  Screen,
} from '../../ui';
import { PremiumFeatures } from './PremiumFeatures';
import { useCheckout } from './useCheckout';
import { useOfferings } from './useOfferings';

export function PremiumOffer({
  onBack,
  onPremium,
}: {
  onBack(): void;
  onPremium(): void;
}) {
  const { t } = useTranslation();
  const shop = useOfferings();
  const checkout = useCheckout(onPremium);
  const { chosen, isOnline } = shop;
  const disabled = !isOnline || checkout.buying || checkout.restoring;

  const footer = (
    <>
      {!isOnline && (
        <Banner tone="warning" message={t('failures.needsInternet')} />
      )}
      {checkout.outcome && (
        <Banner
          tone="info"
          message={t(`premium.outcomes.${checkout.outcome}`)}
        />
      )}
      <FailureBanner error={checkout.error} />
      {/* The plans can be scrolled out of sight, and Buy must never show without its price. */}
      {chosen && (
        <Hint centered>
          {t(`premium.prices.${chosen.period}`, { price: chosen.price })}
        </Hint>
      )}
      <Button
        label={t('premium.buy')}
        busy={checkout.buying}
        disabled={disabled || !chosen}
        onPress={() => chosen && checkout.buy(chosen.id)}
      />
      <Button
        look="plain"
        label={t('premium.restore')}
        busy={checkout.restoring}
        disabled={disabled}
        onPress={checkout.restore}
      />
    </>
  );

  return (
    <Screen title={t('premium.title')} onBack={onBack} footer={footer}>
      <PremiumFeatures />
      {isOnline && <Offerings shop={shop} />}
      <Hint centered>{t('premium.alwaysFree')}</Hint>
    </Screen>
  );
}

function Offerings({ shop }: { shop: ReturnType<typeof useOfferings> }) {
  const { t } = useTranslation();
  const { offerings, failed, reload, chosen, choose } = shop;
  if (failed) {
    return (
      <Banner
        tone="danger"
        message={t('premium.storeFailed')}
        action={{ label: t('ui.tryAgain'), onPress: reload }}
      />
    );
  }
  if (!offerings) {
    return <Loading />;
  }
  if (offerings.length === 0) {
    return <Banner tone="info" message={t('premium.notOnSale')} />;
  }
  return (
    <ListCard>
      {offerings.map(({ id, period, price }) => (
        <ChoiceRow
          key={id}
          title={t(`premium.plans.${period}`)}
          detail={t(`premium.prices.${period}`, { price })}
          chosen={id === chosen?.id}
          onPress={() => choose(id)}
        />
      ))}
    </ListCard>
  );
}
