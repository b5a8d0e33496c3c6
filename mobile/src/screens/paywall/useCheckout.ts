import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTask } from '../../hooks/useTask';
import { useServices } from '../../providers/ServicesProvider';
import { useRecordStore } from '../../providers/StoreProvider';
import {
  buyPremium,
  restorePremium,
  type BillingOutcome,
} from '../../store/premiumActions';
import { useToast } from '../../ui';

export function useCheckout(onPremium: () => void) {
  const { t } = useTranslation();
  const { billing } = useServices();
  const store = useRecordStore();
  const toast = useToast();
  const task = useTask();
  const [action, setAction] = useState<'buy' | 'restore'>();
  const [outcome, setOutcome] = useState<BillingOutcome>();

  function run(name: typeof action, ask: () => Promise<BillingOutcome>) {
    return task.run(async () => {
      setAction(name);
      setOutcome(undefined);
      const answer = await ask();
      if (answer === 'bought' || answer === 'restored') {
        toast({ tone: 'success', message: t(`premium.outcomes.${answer}`) });
        onPremium();
      } else {
        setOutcome(answer);
      }
    });
  }

  return {
    buy: (offeringId: string) =>
      run('buy', () => buyPremium(store, billing, offeringId)),
    restore: () => run('restore', () => restorePremium(store, billing)),
    buying: task.busy && action === 'buy',
    restoring: task.busy && action === 'restore',
    error: task.error,
    outcome,
  };
}
