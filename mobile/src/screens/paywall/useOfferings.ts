import { useCallback, useEffect, useState } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../providers/ServicesProvider';
import type { Offering } from '../../services/billing';

/** What the store sells. It is asked again whenever the connection returns. */
export function useOfferings() {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const [offerings, setOfferings] = useState<Offering[]>();
  const [failed, setFailed] = useState(false);
  const [chosenId, choose] = useState<string>();

  const reload = useCallback(() => {
    setFailed(false);
    billing.getOfferings().then(setOfferings, () => setFailed(true));
  }, [billing]);

  useEffect(() => {
    if (isOnline) {
      reload();
    }
  }, [isOnline, reload]);

  const chosen = offerings?.find(({ id }) => id === chosenId) ?? offerings?.[0];
  return { isOnline, offerings, failed, reload, chosen, choose };
}
