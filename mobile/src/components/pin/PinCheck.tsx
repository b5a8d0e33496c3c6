import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureText } from '../../hooks/useFailureText';
import { useSlot } from '../../hooks/useSlot';
import { useTask } from '../../hooks/useTask';
import { useFormat } from '../../providers/FormatProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useRecordStore } from '../../providers/StoreProvider';
import { tryPin } from '../../store/lock/lockActions';
import { lockSlot } from '../../store/lock/lockSlot';
import type { StoredPin } from '../../store/lock/storedPin';
import { triesBeforeWait } from '../../store/lock/throttle';
import { PinPad, type PinPadProps } from './PinPad';
import { useWaitSeconds } from './useWaitSeconds';

export interface PinCheckProps extends Pick<
  PinPadProps,
  'title' | 'hint' | 'extraKey'
> {
  stored: StoredPin;
  onAccepted(): void | Promise<void>;
}

/** Judges the PIN at its last digit. Every check in the app shares one throttle. */
export function PinCheck({ stored, onAccepted, ...pad }: PinCheckProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const failureText = useFailureText();
  const store = useRecordStore();
  const services = useServices();
  const lock = useSlot(lockSlot);
  const seconds = useWaitSeconds(lock);
  const task = useTask();
  const [pin, setPin] = useState('');
  const [wasWrong, setWrong] = useState(false);

  async function type(typed: string) {
    setPin(typed);
    setWrong(false);
    if (typed.length === stored.length) {
      await task.run(() => judge(typed));
      setPin('');
    }
  }

  async function judge(typed: string) {
    if (await tryPin(store, services, stored, typed)) {
      await onAccepted();
    } else {
      services.haptics.play('error');
      setWrong(true);
    }
  }

  // A try is counted before it is judged, so a right fifth one must not flash a wait.
  const isWaiting = seconds > 0 && !task.busy;
  const wait =
    seconds > 60
      ? format.duration(Math.ceil(seconds / 60))
      : t('lock.seconds', { seconds });

  function problem() {
    if (task.error !== undefined) return failureText(task.error);
    if (isWaiting) return t('lock.tooMany');
    const count = triesBeforeWait(lock);
    return wasWrong && count > 0 ? t('lock.wrong', { count }) : undefined;
  }

  return (
    <PinPad
      {...pad}
      value={pin}
      onChange={type}
      length={stored.length}
      problem={problem()}
      busy={task.busy}
      pause={isWaiting ? t('lock.tryAgainIn', { wait }) : undefined}
    />
  );
}
