import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CloudObstacleBanner } from '../../components/CloudObstacleBanner';
import { SignInPages } from '../../components/signIn/SignInPages';
import { useServices } from '../../providers/ServicesProvider';
import { useRecordStore } from '../../providers/StoreProvider';
import { linkAccount } from '../../store/account/accountActions';
import { syncEntitlement } from '../../store/account/syncEntitlement';
import { Screen, Text, useToast } from '../../ui';

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cloud, billing } = useServices();
  const store = useRecordStore();
  const toast = useToast();

  if (!cloud) {
    return (
      <Screen title={t('account.title')} onBack={navigation.goBack}>
        <CloudObstacleBanner obstacle="notSetUp" />
      </Screen>
    );
  }
  return (
    <SignInPages
      auth={cloud.auth}
      title={t('account.title')}
      intro={<Text color="muted">{t('account.intro')}</Text>}
      onBack={navigation.goBack}
      onSignedIn={async user => {
        await linkAccount(store, user);
        await syncEntitlement(store, billing, cloud.sessionOf(user.userId).api);
        toast({
          tone: 'success',
          message: t('account.signedInAs', { email: user.email }),
        });
        if (navigation.isFocused()) {
          navigation.goBack();
        }
      }}
    />
  );
}
