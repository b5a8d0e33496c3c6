import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureText } from '../../hooks/useFailureText';
import { useTask } from '../../hooks/useTask';
import { Failure } from '../../i18n/Failure';
import { PIN_LENGTH } from '../../store/lock/storedPin';
import { Button, Screen } from '../../ui';
import { PinPad } from './PinPad';

interface Props {
  title: string;
  onBack(): void;
  onChosen(pin: string): Promise<void>;
}

/** Asks for a new PIN twice. */
export function NewPinPage({ title, onBack, onChosen }: Props) {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const task = useTask();
  const [pin, setPin] = useState('');
  const [repeated, setRepeated] = useState<string>();

  function startAgain() {
    setPin('');
    setRepeated(undefined);
  }

  async function repeat(typed: string) {
    setRepeated(typed);
    if (typed.length === pin.length) {
      await task.run(async () => {
        if (typed !== pin) {
          throw new Failure('lock.choose.mismatch');
        }
        await onChosen(pin);
      });
      startAgain();
    }
  }

  if (repeated !== undefined) {
    return (
      <Screen
        title={title}
        onBack={onBack}
        footer={
          <Button
            look="plain"
            label={t('lock.choose.startAgain')}
            disabled={task.busy}
            onPress={startAgain}
          />
        }
      >
        <PinPad
          title={t('lock.choose.repeat')}
          hint={t('lock.choose.repeatHint')}
          value={repeated}
          onChange={repeat}
          length={pin.length}
          busy={task.busy}
        />
      </Screen>
    );
  }
  const hasJustFailed = task.error !== undefined && pin === '';
  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={
        <Button
          label={t('lock.choose.continue')}
          disabled={pin.length < PIN_LENGTH.min}
          onPress={() => setRepeated('')}
        />
      }
    >
      <PinPad
        title={t('lock.choose.title')}
        hint={t('lock.choose.hint', PIN_LENGTH)}
        problem={hasJustFailed ? failureText(task.error) : undefined}
        value={pin}
        onChange={setPin}
        length={PIN_LENGTH.min}
        maxLength={PIN_LENGTH.max}
      />
    </Screen>
  );
}
