import type { Settings } from '@shiftworth/records';
import { useServices } from '../providers/ServicesProvider';
import { settingsSlot } from '../store/slots';
import { useSlot } from './useSlot';

/** Until onboarding stores the user's settings, the phone's own stand in. */
export function useSettings(): Settings {
  const { currency, weekStartsOn } = useServices().locale;
  return useSlot(settingsSlot) ?? { currency, weekStartsOn };
}

/** Whether onboarding is done. */
export function useIsSetUp(): boolean {
  return useSlot(settingsSlot) !== null;
}
