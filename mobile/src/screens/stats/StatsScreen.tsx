import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { space } from '@shiftworth/theme';
import { useIsPremium, useOpenPremium } from '../../hooks/usePremium';
import { useShiftCount } from '../../hooks/useShiftCount';
import { Button, Chip, ListCard, Notice, Screen } from '../../ui';
import { CommunityRow } from './CommunityRow';
import { LockedPreview } from './LockedPreview';
import { SimulatorButton } from './SimulatorButton';
import { StatsCards } from './StatsCards';

export function StatsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const openPremium = useOpenPremium();
  const hasShifts = useShiftCount() > 0;
  const stats = hasShifts ? <StatsCards /> : <EmptyStats />;
  return (
    <Screen
      title={t('stats.title')}
      actions={
        <View style={styles.action}>
          <Chip
            glyph={Share}
            label={t('stats.export')}
            onPress={() => openPremium({ name: 'Export', params: {} })}
          />
        </View>
      }
      footer={
        isPremium ? undefined : (
          <Button
            label={t('premium.unlock')}
            onPress={() => navigation.navigate('Paywall', {})}
          />
        )
      }
    >
      {isPremium ? stats : <LockedPreview />}
      {isPremium && (
        <ListCard>
          <CommunityRow />
        </ListCard>
      )}
    </Screen>
  );
}

function EmptyStats() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      glyph={ChartColumn}
      title={t('stats.empty.title')}
      message={t('stats.empty.message')}
    >
      <Button
        label={t('stats.empty.add')}
        onPress={() => navigation.navigate('ShiftEditor', {})}
      />
      <SimulatorButton />
    </Notice>
  );
}

const styles = StyleSheet.create({ action: { marginRight: space.md } });
