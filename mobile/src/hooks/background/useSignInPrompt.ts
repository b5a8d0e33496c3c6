import { useEffect } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../providers/ServicesProvider';
import { useRecordStore } from '../../providers/StoreProvider';
import { expireSession } from '../../store/account/accountActions';
import { useToast } from '../../ui';
import { useAttempt } from '../useAttempt';
import { useCloudSession } from '../useCloud';

/** Offers a new sign-in when the session ends by itself, as it does after a 401. */
export function useSignInPrompt(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cloud } = useServices();
  const store = useRecordStore();
  const toast = useToast();
  const attempt = useAttempt();
  const userId = useCloudSession()?.userId;

  useEffect(() => {
    if (!cloud || userId === undefined) {
      return undefined;
    }
    const watching = cloud.auth.watch(signedInId =>
      attempt(async () => {
        if (signedInId !== userId && (await expireSession(store, userId))) {
          toast({
            tone: 'warning',
            message: t('account.expired'),
            action: {
              label: t('account.signIn'),
              onPress: () => navigation.navigate('SignIn'),
            },
          });
        }
      }),
    );
    return () => {
      watching.then(stop => stop());
    };
  }, [cloud, userId, store, toast, attempt, navigation, t]);
}
