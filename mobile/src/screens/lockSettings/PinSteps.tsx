import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CurrentPin } from '../../components/pin/CurrentPin';
import { NewPinPage } from '../../components/pin/NewPinPage';
import { useServices } from '../../providers/ServicesProvider';
import { useRecordStore } from '../../providers/StoreProvider';
import { turnLockOff, turnLockOn } from '../../store/lock/lockActions';
import { storePin } from '../../store/lock/storedPin';
import { Screen, useToast } from '../../ui';
import { useAndroidBack } from '../../ui/useAndroidBack';

export type PinGoal = 'turnOn' | 'change' | 'turnOff';

/** Asks for the current PIN, a new one or both, as the goal needs. */
export function PinSteps({
  goal,
  onClose,
}: {
  goal: PinGoal;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const store = useRecordStore();
  const services = useServices();
  const toast = useToast();
  const [mayChoose, setMayChoose] = useState(goal === 'turnOn');
  const title = t(`lock.${goal}.title`);
  useAndroidBack(onClose);

  async function finish(work: Promise<void>) {
    await work;
    services.haptics.play('success');
    toast({ tone: 'success', message: t(`lock.${goal}.done`) });
    onClose();
  }

  function choose(pin: string) {
    return finish(
      goal === 'turnOn'
        ? turnLockOn(store, services, pin)
        : storePin(services.keystore, pin),
    );
  }

  function proceed() {
    return goal === 'turnOff'
      ? finish(turnLockOff(store, services))
      : setMayChoose(true);
  }

  return mayChoose ? (
    <NewPinPage title={title} onBack={onClose} onChosen={choose} />
  ) : (
    <Screen title={title} onBack={onClose}>
      <CurrentPin
        title={t('lock.current.title')}
        hint={t('lock.current.hint')}
        onAccepted={proceed}
      />
    </Screen>
  );
}
