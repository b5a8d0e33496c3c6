import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../hooks/useAttempt';
import { useRecordStore } from '../../providers/StoreProvider';
import type { Account } from '../../store/account/accountSlot';
import { agreeToAccount } from '../../store/backup/consentActions';
import { Button, Hint, Text } from '../../ui';

interface Props {
  account: Account;
  onAgreed(): void;
}

export function OtherAccountChoice({ account, onAgreed }: Props) {
  const { t } = useTranslation();
  const store = useRecordStore();
  const attempt = useAttempt();
  const agree = () => agreeToAccount(store, account.userId).then(onAgreed);
  return (
    <>
      <Text role="heading" variant="figure">
        {t('backup.otherAccount.title')}
      </Text>
      <Text>{t('backup.otherAccount.message', { email: account.email })}</Text>
      <Hint>{t('backup.otherAccount.files')}</Hint>
      <Button
        label={t('backup.otherAccount.agree')}
        onPress={() => attempt(agree)}
      />
    </>
  );
}
