import { useCallback } from 'react';
import { useServices } from '../providers/ServicesProvider';
import { useToast } from '../ui';
import { useFailureText } from './useFailureText';

/** Runs a one-tap action, and raises a toast if it fails. */
export function useAttempt(): (
  action: () => Promise<unknown>,
) => Promise<void> {
  const { haptics } = useServices();
  const toast = useToast();
  const failureText = useFailureText();
  return useCallback(
    async action => {
      try {
        await action();
      } catch (error) {
        haptics.play('error');
        toast({ tone: 'danger', message: failureText(error) });
      }
    },
    [haptics, toast, failureText],
  );
}
