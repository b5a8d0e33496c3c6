import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { filterShifts } from '@shiftworth/reports';
import { JobChips } from '../../../components/JobChips';
import { TotalsCard } from '../../../components/TotalsCard';
import { useFailureText } from '../../../hooks/useFailureText';
import { usePricedShifts } from '../../../hooks/usePricedShifts';
import { useScheduledJobs } from '../../../hooks/useScheduledJobs';
import { Button, Column, Loading, Notice } from '../../../ui';
import { ActiveFilters } from '../ActiveFilters';
import type { History } from '../useHistory';
import { AddShiftButton } from './AddShiftButton';
import { EmptyHistory } from './EmptyHistory';
import { PayslipLink } from './PayslipLink';
import { PeriodStepper } from './PeriodStepper';
import { ShiftList } from './ShiftList';

interface Props {
  history: History;
  onRetry(): void;
}

export function HistoryList({ history, onRetry }: Props) {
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
  const totals = shifts.length > 0 ? <TotalsCard shifts={shifts} /> : null;
  // Below the totals, a search's matches would be behind the keyboard.
  const matchesComeFirst = filter.words !== '';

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
        footer={matchesComeFirst ? totals : null}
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
            {!matchesComeFirst && totals}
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
