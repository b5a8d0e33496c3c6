import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { useSlot } from '../../hooks/useSlot';
import { lockSlot } from '../../store/lock/lockSlot';
import { Banner, ListCard, ListRow, Screen, SwitchRow } from '../../ui';
import { BiometricsRow } from './BiometricsRow';
import { PinSteps, type PinGoal } from './PinSteps';

export function LockSettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { enabled } = useSlot(lockSlot);
  const [goal, setGoal] = useState<PinGoal>();

  if (goal) {
    return <PinSteps goal={goal} onClose={() => setGoal(undefined)} />;
  }
  return (
    <Screen title={t('lock.title')} onBack={navigation.goBack}>
      <ListCard>
        <SwitchRow
          title={t('lock.switch')}
          detail={t('lock.switchDetail')}
          glyph={LockKeyhole}
          value={enabled}
          onChange={on => setGoal(on ? 'turnOn' : 'turnOff')}
        />
        {enabled && (
          <>
            <BiometricsRow />
            <ListRow
              title={t('lock.change.title')}
              glyph={KeyRound}
              onPress={() => setGoal('change')}
            />
          </>
        )}
      </ListCard>
      <Banner tone="info" message={t('lock.about')} />
    </Screen>
  );
}
