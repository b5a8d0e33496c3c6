import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { AppStateStatus } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useAppState } from '../../hooks/useAppState';
import { useBiometricMethod } from '../../hooks/useBiometricMethod';
import { useSlot } from '../../hooks/useSlot';
import { useTask } from '../../hooks/useTask';
import { useServices } from '../../providers/ServicesProvider';
import { useRecordStore } from '../../providers/StoreProvider';
import { tryBiometrics } from '../../store/lock/lockActions';
import { lockSlot } from '../../store/lock/lockSlot';

/** Prompts once each time the user comes to the lock, and gives the keypad a key to ask again. */
export function useBiometricUnlock(onUnlock: () => void) {
  const { t } = useTranslation();
  const store = useRecordStore();
  const services = useServices();
  const isOn = useSlot(lockSlot).biometrics;
  const { label, glyph } = useBiometricMethod();
  const appState = useAppState();
  const task = useTask();
  const [problem, setProblem] = useState<string>();
  const isDue = useRef(true);

  function prompt() {
    task.run(async () => {
      const answer = await tryBiometrics(store, services);
      if (answer === 'accepted') {
        onUnlock();
      } else if (answer !== 'cancelled') {
        setProblem(t(`lock.biometrics.${answer}`));
      }
    });
  }

  const follow = useEffectEvent((state: AppStateStatus) => {
    // Some phones report the prompt itself as a trip to the background.
    if (state === 'background' && !task.busy) {
      isDue.current = true;
    } else if (state === 'active' && isOn && isDue.current) {
      isDue.current = false;
      prompt();
    }
  });
  useEffect(() => follow(appState), [appState]);

  return {
    key: isOn ? { label, glyph, onPress: prompt } : undefined,
    problem,
    error: task.error,
  };
}
