import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Failure } from '../../i18n/Failure';
import { RelaunchProvider } from '../../providers/RelaunchProvider';
import { useServices } from '../../providers/ServicesProvider';
import { StoreProvider } from '../../providers/StoreProvider';
import type { RecordStore } from '../../store/core/recordStore';
import { openRecordStore } from '../../store/openRecordStore';
import { CrashBoundary } from './CrashBoundary';
import { StoppedPage } from './StoppedPage';

type Outcome = { store: RecordStore } | { error: unknown };

/** Holds the splash until stored data is open. Data that will not open is reported and left alone. */
export function LaunchGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { storage, clock, splash } = useServices();
  const [outcome, setOutcome] = useState<Outcome>();
  const [launches, setLaunches] = useState(0);

  const open = useCallback(() => {
    openRecordStore(storage, clock).then(
      store => {
        setOutcome({ store });
        setLaunches(count => count + 1);
      },
      error => setOutcome({ error }),
    );
  }, [storage, clock]);

  useEffect(open, [open]);

  useEffect(() => {
    if (outcome) {
      splash.hide();
    }
  }, [outcome, splash]);

  if (!outcome) {
    return null;
  }
  if ('error' in outcome) {
    const { error } = outcome;
    return (
      <StoppedPage
        title={t('failures.cannotOpen')}
        message={t(
          error instanceof Failure ? error.textKey : 'failures.unexpected',
        )}
        onRetry={open}
      />
    );
  }
  const crashPage = (
    <StoppedPage
      title={t('failures.crashed')}
      message={t('failures.crashedHint')}
      onRetry={open}
    />
  );
  return (
    <CrashBoundary key={launches} fallback={crashPage}>
      <StoreProvider value={outcome.store}>
        <RelaunchProvider value={open}>{children}</RelaunchProvider>
      </StoreProvider>
    </CrashBoundary>
  );
}
