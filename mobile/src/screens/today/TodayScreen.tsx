import { useNavigation } from '@react-navigation/native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import { useTranslation } from 'react-i18next';
import type { Job } from '@shiftworth/records';
import { useActiveJob } from '../../hooks/useActiveJob';
import { Button, Notice, Screen, ToastFreeArea } from '../../ui';
import { ClockButtons } from './ClockButtons';
import { Corrections } from './Corrections';
import { EarlierSheet } from './EarlierSheet';
import { ForgottenBanner } from './ForgottenBanner';
import { JobSwitcher } from './JobSwitcher';
import { LiveFigures } from './LiveFigures';
import { PayPeriodRow } from './PayPeriodRow';
import { PlanRows } from './PlanRows';
import { ShiftDetailsFields } from './ShiftDetailsFields';
import { ShiftSummarySheet } from './ShiftSummarySheet';
import { useTimeClock } from './useTimeClock';

export function TodayScreen() {
  const job = useActiveJob();
  return job ? <TimeClock job={job} /> : <NoJob />;
}

function NoJob() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('today.title')}>
      <Notice
        glyph={Briefcase}
        title={t('jobs.none')}
        message={t('jobs.noneHint')}
      >
        <Button
          label={t('jobs.add')}
          onPress={() => navigation.navigate('JobEditor', {})}
        />
      </Notice>
    </Screen>
  );
}

function TimeClock({ job }: { job: Job }) {
  const { t } = useTranslation();
  const clock = useTimeClock(job);
  const { openShift, question, justFinished } = clock;
  return (
    <Screen
      title={t('today.title')}
      footer={
        <ToastFreeArea>
          <ClockButtons
            openShift={openShift}
            onPunch={clock.punch}
            onCalledIn={clock.setCalledIn}
          />
        </ToastFreeArea>
      }
    >
      {openShift && (
        <ForgottenBanner
          openShift={openShift}
          onFix={() => clock.askWhen('end')}
        />
      )}
      {!openShift && <JobSwitcher activeJob={job} />}
      <LiveFigures job={job} openShift={openShift}>
        <Corrections
          openShift={openShift}
          onAskWhen={clock.askWhen}
          onBreakPaid={clock.setBreakPaid}
          onDiscard={clock.discard}
        />
        {!openShift && <PlanRows plan={clock.plan} />}
        <ShiftDetailsFields
          job={job}
          details={clock.details}
          onChange={clock.changeDetails}
        />
      </LiveFigures>
      {openShift && <PlanRows plan={clock.plan} />}
      <PayPeriodRow job={job} />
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
