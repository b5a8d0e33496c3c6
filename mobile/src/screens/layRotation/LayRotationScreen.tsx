import { useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import type { DateRange, Rotation, Template } from '@shiftworth/records';
import { DateRangeFields } from '../../components/DateRangeFields';
import { FailureBanner } from '../../components/FailureBanner';
import { RotaGate } from '../../components/RotaGate';
import { TaskButton } from '../../components/TaskButton';
import { useTask } from '../../hooks/useTask';
import type { AppRoutes } from '../../navigation/routes';
import { Banner, Screen } from '../../ui';
import { ClashList } from './ClashList';
import { Preview } from './Preview';
import { StartDayField } from './StartDayField';
import { useLaying } from './useLaying';
import { usePlanRotation } from './usePlanRotation';

export function LayRotationScreen({
  route: { params },
}: NativeStackScreenProps<AppRoutes, 'LayRotation'>) {
  return (
    <RotaGate>
      {({ templates }) => <Laying {...params} templates={templates} />}
    </RotaGate>
  );
}

interface Props {
  rotation: Rotation;
  templates: Template[];
  range: DateRange;
}

function Laying({ rotation, templates, range }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const task = useTask();
  const save = usePlanRotation(rotation);
  const { plan, ...laying } = useLaying(rotation, templates, range);
  const clashes = plan?.clashes ?? [];
  const footer = plan && (
    <>
      {clashes.length > 0 && (
        <Banner
          tone="warning"
          message={t('rota.lay.skipped', { count: clashes.length })}
        />
      )}
      <TaskButton
        task={task}
        label={t('rota.lay.confirm', { count: plan.free.length })}
        disabled={plan.free.length === 0}
        onPress={() => task.run(() => save(plan.laid, plan.free))}
      />
    </>
  );
  return (
    <Screen title={rotation.name} onBack={navigation.goBack} footer={footer}>
      <DateRangeFields value={laying.range} onChange={laying.setRange} />
      {!laying.isInReach && (
        <Banner tone="danger" message={t('rota.lay.tooFar')} />
      )}
      <StartDayField
        rotation={rotation}
        templates={templates}
        date={laying.range.from}
        value={laying.startDay}
        onChange={laying.setStartDay}
      />
      <FailureBanner error={laying.error} />
      {plan && (
        <Preview
          range={laying.range}
          shifts={plan.free}
          clashes={clashes}
          templates={templates}
        />
      )}
      {clashes.length > 0 && <ClashList clashes={clashes} />}
    </Screen>
  );
}
