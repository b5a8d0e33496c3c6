import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../ui';

export function DiaryLapsedBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner
      tone="info"
      message={t('diary.lapsed')}
      action={{
        label: t('diary.renew'),
        onPress: () => navigation.navigate('Paywall', {}),
      }}
    />
  );
}
