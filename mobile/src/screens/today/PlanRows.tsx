import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../components/FailureBanner';
import { useShiftTitle } from '../../hooks/useShiftTitle';
import { useFormat } from '../../providers/FormatProvider';
import { ListCard, ListRow } from '../../ui';
import { ConfirmPlannedSheet } from './ConfirmPlannedSheet';
import type { Plan } from './usePlan';

/** The next planned shift, and past ones that wait to be confirmed. */
export function PlanRows({
  plan: { next, unconfirmed, error },
}: {
  plan: Plan;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const titleOf = useShiftTitle();
  const format = useFormat();
  const [confirming, setConfirming] = useState(false);

  if (!next && unconfirmed.length === 0) {
    return <FailureBanner error={error} />;
  }
  return (
    <ListCard>
      {next && (
        <ListRow
          title={t('planned.next', { when: format.dayAndTimes(next) })}
          detail={titleOf(next)}
          onPress={() =>
            navigation.navigate('ShiftEditor', { shift: next, planned: true })
          }
        />
      )}
      {unconfirmed.length > 0 && (
        <ListRow
          title={t('planned.toConfirm', { count: unconfirmed.length })}
          detail={t('planned.notCounted')}
          onPress={() => setConfirming(true)}
        />
      )}
      {confirming && (
        <ConfirmPlannedSheet
          shifts={unconfirmed}
          onClose={() => setConfirming(false)}
        />
      )}
    </ListCard>
  );
}
