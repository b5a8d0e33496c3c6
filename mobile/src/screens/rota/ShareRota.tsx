import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../components/FailureBanner';
import { useToday } from '../../hooks/useNow';
import { usePlannedShifts } from '../../hooks/usePlannedShifts';
import { ALL_TIME } from '../../hooks/usePricedShifts';
import { useShareFile } from '../../hooks/useShareFile';
import { useShiftTitle } from '../../hooks/useShiftTitle';
import { useTask } from '../../hooks/useTask';
import { Failure } from '../../i18n/Failure';
import { useServices } from '../../providers/ServicesProvider';
import { ListCard, ListRow } from '../../ui';

export function ShareRota() {
  const { t } = useTranslation();
  const { documents } = useServices();
  const share = useShareFile();
  const titleOf = useShiftTitle();
  const sharing = useTask();
  const { data: shifts = [], error } = usePlannedShifts({
    from: useToday(),
    to: ALL_TIME.to,
  });

  async function shareCalendar() {
    const { rotaCalendar } = await import('@shiftworth/reports/calendar');
    const uri = await documents
      .saveCalendar(t('planned.share.fileName'), rotaCalendar(shifts, titleOf))
      .catch(cause => {
        throw new Failure('failures.notSaved', cause);
      });
    await share(uri);
  }

  return (
    <>
      <ListCard>
        <ListRow
          glyph={Share}
          title={t('planned.share.title')}
          detail={t('planned.share.detail', { count: shifts.length })}
          busy={sharing.busy}
          onPress={
            shifts.length > 0 ? () => sharing.run(shareCalendar) : undefined
          }
        />
      </ListCard>
      <FailureBanner error={error ?? sharing.error} />
    </>
  );
}
