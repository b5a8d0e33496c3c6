import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPinPage } from '../../components/pin/NewPinPage';
import { SignInPages } from '../../components/signIn/SignInPages';
import { useSlot } from '../../hooks/useSlot';
import { useServices } from '../../providers/ServicesProvider';
import { useRecordStore } from '../../providers/StoreProvider';
import { confirmLinkedAccount } from '../../store/account/accountActions';
import { accountSlot } from '../../store/account/accountSlot';
import { turnLockOn } from '../../store/lock/lockActions';
import { Button, Text } from '../../ui';
import { ErasePage } from './ErasePage';

/** A fresh sign-in to the linked account allows a new PIN. Without one, the only way in is to erase. */
export function ForgotPinPage({
  onBack,
  onReset,
}: {
  onBack(): void;
  onReset(): void;
}) {
  const { t } = useTranslation();
  const services = useServices();
  const store = useRecordStore();
  const account = useSlot(accountSlot);
  const [step, setStep] = useState<'signIn' | 'newPin' | 'erase'>('signIn');
  const { cloud } = services;

  if (!cloud || !account || step === 'erase') {
    return <ErasePage onBack={onBack} />;
  }
  if (step === 'newPin') {
    return (
      <NewPinPage
        title={t('lock.forgot.title')}
        onBack={onBack}
        onChosen={pin => turnLockOn(store, services, pin).then(onReset)}
      />
    );
  }
  return (
    <SignInPages
      auth={cloud.auth}
      title={t('lock.forgot.title')}
      intro={<Text color="muted">{t('lock.forgot.signIn')}</Text>}
      fixedEmail={account.email}
      onBack={onBack}
      onSignedIn={user =>
        confirmLinkedAccount(store, cloud, user).then(() => setStep('newPin'))
      }
    >
      <Button
        look="plain"
        label={t('lock.forgot.cannotSignIn')}
        onPress={() => setStep('erase')}
      />
    </SignInPages>
  );
}
