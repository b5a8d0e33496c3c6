import { useNavigation } from '@react-navigation/native';
import Eraser from 'lucide-react-native/icons/eraser';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { TotalsCard } from '../../../components/TotalsCard';
import { ListCard, ListRow } from '../../../ui';
import { Legend } from './Legend';
import type { useMonth } from './useMonth';
import { usePlanning } from './usePlanning';

export function MonthSummary({ worked, entries }: ReturnType<typeof useMonth>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const planning = usePlanning();
  const plans = entries.filter(({ isPlanned }) => isPlanned);
  return (
    <>
      {plans.length > 0 && <Legend plans={plans} />}
      {worked.length > 0 && <TotalsCard shifts={worked} />}
      <ListCard>
        <ListRow
          glyph={Repeat}
          title={t('rota.title')}
          detail={t('rota.detail')}
          onPress={() => navigation.navigate('Rota')}
        />
        {plans.length > 0 && (
          <ListRow
            danger
            glyph={Eraser}
            title={t('rota.clear.label')}
            onPress={() => planning.clear(plans.map(({ shift }) => shift))}
          />
        )}
      </ListCard>
    </>
  );
}
