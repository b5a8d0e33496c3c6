import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SignInPages } from '../../components/signIn/SignInPages';
import { useSlot } from '../../hooks/useSlot';
import { useServices } from '../../providers/ServicesProvider';
import { useRecordStore } from '../../providers/StoreProvider';
import {
  confirmLinkedAccount,
  deleteAccount,
} from '../../store/account/accountActions';
import { accountSlot } from '../../store/account/accountSlot';
import { Banner, useConfirm, useToast } from '../../ui';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cloud, media } = useServices();
  const store = useRecordStore();
  const confirm = useConfirm();
  const toast = useToast();
  const account = useSlot(accountSlot);

  const askOnceMore = () =>
    confirm({
      title: t('account.deletion.question'),
      message: t('account.deletion.lastWord'),
      confirmLabel: t('account.deletion.confirm'),
      danger: true,
    });

  // The account is gone a moment before this screen is.
  if (!cloud || !account) {
    return null;
  }
  return (
    <SignInPages
      auth={cloud.auth}
      title={t('account.deletion.title')}
      intro={<Banner tone="warning" message={t('account.deletion.intro')} />}
      fixedEmail={account.email}
      onBack={navigation.goBack}
      onSignedIn={async user => {
        await confirmLinkedAccount(store, cloud, user);
        if (await askOnceMore()) {
          await deleteAccount(store, cloud, media, user.userId);
          toast({ tone: 'success', message: t('account.deletion.done') });
          if (navigation.isFocused()) {
            navigation.goBack();
          }
        }
      }}
    />
  );
}
