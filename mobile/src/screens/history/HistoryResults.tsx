import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { filterShifts } from '@shiftworth/reports';
import { JobChips } from '../../components/JobChips';
import { PeriodStepper } from '../../components/PeriodStepper';
import { TotalsCard } from '../../components/TotalsCard';
import { useFailureText } from '../../hooks/useFailureText';
import { usePricedShifts } from '../../hooks/usePricedShifts';
import { useScheduledJobs } from '../../hooks/useScheduledJobs';
import { Button, Column, Loading, Notice } from '../../ui';
import { ActiveFilters } from './ActiveFilters';
import { AddShiftButton } from './AddShiftButton';
import { EmptyHistory } from './EmptyHistory';
import { PayslipLink } from './PayslipLink';
import { ShiftList } from './ShiftList';
import type { History } from './useHistory';

interface Props {
  history: History;
  onRetry(): void;
}

export function HistoryResults({ history, onRetry }: Props) {
  const { t } = useTranslation();
  const failureText = useFailureText();
  const scheduledJobs = useScheduledJobs();
  const { appliedFilter: filter, isFiltered, payJob } = history;
  const { data: priced, error } = usePricedShifts(history.range);
  const shifts = useMemo(
    () => filterShifts(priced ?? [], filter),
    [priced, filter],
  );
  const nothingMatches = isFiltered && shifts.length === 0;

  function drawEmpty() {
    if (error !== undefined) {
      return (
        <Notice
          tone="danger"
          title={t('history.empty.unreadable')}
          message={failureText(error)}
        >
          <Button look="soft" label={t('ui.tryAgain')} onPress={onRetry} />
        </Notice>
      );
    }
    return priced ? <EmptyHistory history={history} /> : <Loading />;
  }

  return (
    <>
      <ShiftList
        shifts={shifts}
        unit={history.groupUnit}
        empty={drawEmpty()}
        header={
          <Column gap="sm">
            {filter.dates === 'period' && (
              <PeriodStepper period={history.period} jobName={payJob?.name} />
            )}
            {payJob && (
              <JobChips
                jobs={scheduledJobs}
                chosen={payJob}
                onChoose={history.choosePayJob}
              />
            )}
            {isFiltered && <ActiveFilters history={history} />}
            {shifts.length > 0 && <TotalsCard shifts={shifts} />}
            {payJob && shifts.length > 0 && (
              <PayslipLink jobId={payJob.id} date={history.range.to} />
            )}
          </Column>
        }
      />
      {history.hasShifts && !nothingMatches && (
        <AddShiftButton onPress={history.addShift} />
      )}
    </>
  );
}
