import { useTranslation } from 'react-i18next';
import type { Job } from '@shiftworth/records';
import { useActiveJob } from '../../hooks/useActiveJob';
import { Screen } from '../../ui';
import { ClockButtons } from './ClockButtons';
import { Corrections } from './Corrections';
import { EarlierSheet } from './EarlierSheet';
import { ForgottenBanner } from './ForgottenBanner';
import { LiveFigures } from './LiveFigures';
import { ShiftDetailsFields } from './ShiftDetailsFields';
import { ShiftSummarySheet } from './ShiftSummarySheet';
import { useTimeClock } from './useTimeClock';

export function TodayScreen() {
  const job = useActiveJob();
  return job && <TimeClock job={job} />;
}

function TimeClock({ job }: { job: Job }) {
  const { t } = useTranslation();
  const clock = useTimeClock(job);
  const { openShift, question, justFinished } = clock;
  return (
    <Screen
      title={t('today.title')}
      footer={<ClockButtons openShift={openShift} onPunch={clock.punch} />}
    >
      {openShift && (
        <ForgottenBanner
          openShift={openShift}
          onFix={() => clock.askWhen('end')}
        />
      )}
      <LiveFigures job={job} openShift={openShift} />
      <Corrections
        openShift={openShift}
        onAskWhen={clock.askWhen}
        onDiscard={clock.discard}
      />
      <ShiftDetailsFields
        details={clock.details}
        onChange={clock.changeDetails}
      />
      {question && (
        <EarlierSheet
          {...question}
          openShift={openShift}
          onAnswer={clock.punchAt}
          onClose={clock.dropQuestion}
        />
      )}
      {justFinished && (
        <ShiftSummarySheet shift={justFinished} onClose={clock.closeSummary} />
      )}
    </Screen>
  );
}
