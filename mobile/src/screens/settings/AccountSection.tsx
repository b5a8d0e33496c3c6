import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../hooks/useAttempt';
import { useSlot } from '../../hooks/useSlot';
import { useServices } from '../../providers/ServicesProvider';
import { useRecordStore } from '../../providers/StoreProvider';
import { signOut } from '../../store/account/accountActions';
import { accountSlot } from '../../store/account/accountSlot';
import { ListCard, ListRow, Section, useConfirm } from '../../ui';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cloud } = useServices();
  const store = useRecordStore();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const account = useSlot(accountSlot);

  async function confirmSignOut() {
    const agreed = await confirm({
      title: t('account.signOutTitle'),
      message: t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
    });
    if (agreed && cloud) {
      await signOut(store, cloud);
    }
  }

  return (
    <Section title={t('account.title')}>
      <ListCard>
        {account && (
          <ListRow
            glyph={User}
            title={account.email}
            detail={t(account.expired ? 'account.expired' : 'account.signedIn')}
          />
        )}
        {(!account || account.expired) && (
          <ListRow
            glyph={LogIn}
            title={t('account.signIn')}
            detail={t('account.purpose')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        {account && (
          <>
            <ListRow
              glyph={LogOut}
              title={t('account.signOut')}
              onPress={() => attempt(confirmSignOut)}
            />
            <ListRow
              danger
              glyph={Trash}
              title={t('account.deletion.title')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </>
        )}
      </ListCard>
    </Section>
  );
}
