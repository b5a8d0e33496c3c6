import { useEffect, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';
import type { LocalDate } from '@shiftworth/records';
import { FailureBanner } from '../../components/FailureBanner';
import { NoJobNotice } from '../../components/NoJobNotice';
import { useActiveJob } from '../../hooks/useActiveJob';
import { useIsPremium } from '../../hooks/usePremium';
import { useRecordStore } from '../../providers/StoreProvider';
import { Loading, Screen } from '../../ui';
import { proposeShift } from './form/proposeShift';
import type { ShiftForm } from './form/shiftForm';
import { ShiftEditor } from './ShiftEditor';

/** Opens the editor once it is known what the new shift starts as. */
export function NewShiftEditor({ date }: { date?: LocalDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useRecordStore();
  const job = useActiveJob();
  const isPremium = useIsPremium();
  const [subject] = useState(() => ({
    id: newId(),
    zone: store.clock.zone(),
    onChosenDay: date !== undefined,
  }));
  const [proposal, setProposal] = useState<ShiftForm>();
  const [error, setError] = useState<unknown>();

  useEffect(() => {
    if (job) {
      proposeShift(store, job, isPremium, date).then(setProposal, setError);
    }
  }, [store, job, isPremium, date]);

  if (proposal) {
    return <ShiftEditor initial={proposal} subject={subject} />;
  }
  return (
    <Screen title={t('editor.addTitle')} onBack={navigation.goBack}>
      <FailureBanner error={error} />
      {job && error === undefined && <Loading />}
      {!job && <NoJobNotice />}
    </Screen>
  );
}
