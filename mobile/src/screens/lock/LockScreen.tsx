import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../components/FailureBanner';
import { CurrentPin } from '../../components/pin/CurrentPin';
import { Button, Screen } from '../../ui';
import { useAndroidBack } from '../../ui/useAndroidBack';
import { ForgotPinPage } from './ForgotPinPage';
import { useBiometricUnlock } from './useBiometricUnlock';

export function LockScreen({ onUnlock }: { onUnlock(): void }) {
  const { t } = useTranslation();
  const [hasForgotten, setForgotten] = useState(false);
  const biometrics = useBiometricUnlock(onUnlock);
  const showKeypad = () => setForgotten(false);

  useAndroidBack(showKeypad);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  if (hasForgotten) {
    return <ForgotPinPage onBack={showKeypad} onReset={onUnlock} />;
  }
  return (
    <Screen
      footer={
        <Button
          look="plain"
          label={t('lock.forgot.title')}
          onPress={() => setForgotten(true)}
        />
      }
    >
      <FailureBanner error={biometrics.error} />
      <CurrentPin
        title={t('lock.enter')}
        hint={biometrics.problem ?? t('lock.locked')}
        extraKey={biometrics.key}
        onAccepted={onUnlock}
      />
    </Screen>
  );
}
