import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { CloudObstacle } from '../hooks/useCloud';
import { Banner } from '../ui';

/** Says why a cloud feature cannot be used now, and leads past it where that is possible. */
export function CloudObstacleBanner({ obstacle }: { obstacle: CloudObstacle }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  switch (obstacle) {
    case 'offline':
      return <Banner tone="warning" message={t('failures.needsInternet')} />;
    case 'notSetUp':
      return <Banner tone="info" message={t('account.notSetUp')} />;
    case 'signedOut':
      return (
        <Banner
          tone="info"
          message={t('account.needed')}
          action={{
            label: t('account.signIn'),
            onPress: () => navigation.navigate('SignIn'),
          }}
        />
      );
    case 'notPremium':
      return (
        <Banner
          tone="info"
          message={t('premium.needed')}
          action={{
            label: t('premium.unlock'),
            onPress: () => navigation.navigate('Paywall', {}),
          }}
        />
      );
  }
}
