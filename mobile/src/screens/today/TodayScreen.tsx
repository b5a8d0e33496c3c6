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
  const timeClock = useTimeClock(job);
  const { openShift, question, justFinished } = timeClock;
  return (
    <Screen
      title={t('today.title')}
      footer={
        <ToastFreeArea>
          <ClockButtons
            openShift={openShift}
            onPunch={timeClock.punch}
            onCalledIn={timeClock.setCalledIn}
          />
        </ToastFreeArea>
      }
    >
      {openShift && (
        <ForgottenBanner
          openShift={openShift}
          onFix={() => timeClock.askWhen('end')}
        />
      )}
      {!openShift && <JobSwitcher activeJob={job} />}
      <LiveFigures job={job} openShift={openShift}>
        <Corrections
          openShift={openShift}
          onAskWhen={timeClock.askWhen}
          onBreakPaid={timeClock.setBreakPaid}
          onDiscard={timeClock.discard}
        />
        {!openShift && <PlanRows plan={timeClock.plan} />}
        <ShiftDetailsFields
          job={job}
          details={timeClock.details}
          onChange={timeClock.changeDetails}
        />
      </LiveFigures>
      {openShift && <PlanRows plan={timeClock.plan} />}
      <PayPeriodRow job={job} />
      {question && (
        <EarlierSheet
          {...question}
          openShift={openShift}
          onAnswer={timeClock.punchAt}
          onClose={timeClock.dropQuestion}
        />
      )}
      {justFinished && (
        <ShiftSummarySheet
          shift={justFinished}
          onClose={timeClock.closeSummary}
        />
      )}
    </Screen>
  );
}
