import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../components/FailureBanner';
import { TotalsCard } from '../../components/TotalsCard';
import type { AppRoutes } from '../../navigation/routes';
import { Loading, Notice, Screen } from '../../ui';
import { ExportActions } from './ExportActions';
import { FilterFields } from './FilterFields';
import { RangeFields } from './RangeFields';
import { RangeShortcuts } from './RangeShortcuts';
import { useSelection, type Selection } from './useSelection';

export function ExportScreen({
  navigation,
  route,
}: NativeStackScreenProps<AppRoutes, 'Export'>) {
  const { t } = useTranslation();
  const selection = useSelection(route.params);
  return (
    <Screen
      title={t('report.title')}
      onBack={navigation.goBack}
      footer={<ExportActions selection={selection} />}
    >
      <RangeShortcuts selection={selection} />
      <RangeFields selection={selection} />
      <FilterFields selection={selection} />
      <Contents selection={selection} />
    </Screen>
  );
}

function Contents({ selection: { shifts, error } }: { selection: Selection }) {
  const { t } = useTranslation();
  if (error !== undefined) {
    return <FailureBanner error={error} />;
  }
  if (!shifts) {
    return <Loading />;
  }
  return shifts.length > 0 ? (
    <TotalsCard shifts={shifts} />
  ) : (
    <Notice
      glyph={CalendarDays}
      title={t('report.empty')}
      message={t('report.emptyHint')}
    />
  );
}
