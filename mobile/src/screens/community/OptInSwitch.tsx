import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../components/FailureBanner';
import { useTask } from '../../hooks/useTask';
import { useRecordStore } from '../../providers/StoreProvider';
import type { CloudSession } from '../../services/cloud';
import { optIn, optOut } from '../../store/community/membershipActions';
import { ListCard, SwitchRow } from '../../ui';

interface Props {
  isOn: boolean;
  isWeekSent: boolean;
  /** Null while something stands in the way of opting in. Opting out always works. */
  session: CloudSession | null;
}

export function OptInSwitch({ isOn, isWeekSent, session }: Props) {
  const { t } = useTranslation();
  const store = useRecordStore();
  const { run, busy, error } = useTask();
  const progress = isWeekSent ? 'sent' : 'on';
  return (
    <>
      <FailureBanner error={error} />
      <ListCard>
        <SwitchRow
          title={t('community.optIn.title')}
          detail={t(`community.optIn.${isOn ? progress : 'off'}`)}
          value={isOn}
          disabled={busy || (!isOn && !session)}
          onChange={on =>
            run(() => (on && session ? optIn(store, session) : optOut(store)))
          }
        />
      </ListCard>
    </>
  );
}
