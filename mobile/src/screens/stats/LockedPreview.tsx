import Calculator from 'lucide-react-native/icons/calculator';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOpenPremium } from '../../hooks/usePremium';
import { Badge, Card, Icon, ListCard, ListRow } from '../../ui';
import { CardHeading } from './CardHeading';
import { Bars } from './chart/Bars';
import { CommunityRow } from './CommunityRow';

/** Shapes without a scale, so that they cannot be read as anyone's hours. */
const EXAMPLE_BARS = [
  { value: 5, overtime: 0 },
  { value: 7, overtime: 1 },
  { value: 4, overtime: 0 },
  { value: 8, overtime: 2 },
  { value: 6, overtime: 0 },
  { value: 9, overtime: 3 },
];
const EXAMPLE_TICKS = [0, 5, 10];
const EXAMPLE_HEIGHT = 96;

export function LockedPreview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPremium = useOpenPremium();
  const openPaywall = () => navigation.navigate('Paywall', {});
  return (
    <>
      <Card>
        <CardHeading
          title={t('stats.locked.title')}
          detail={t('stats.locked.picture')}
        >
          <Badge label={t('premium.badge')} />
        </CardHeading>
        <Bars
          bars={EXAMPLE_BARS}
          ticks={EXAMPLE_TICKS}
          height={EXAMPLE_HEIGHT}
        />
      </Card>
      <ListCard>
        <ListRow
          leading={<Icon glyph={TrendingUp} color="accent" />}
          title={t('stats.forecast.title')}
          detail={t('stats.locked.forecastDetail')}
          onPress={openPaywall}
        />
        <ListRow
          leading={<Icon glyph={ChartColumn} color="accent" />}
          title={t('stats.locked.charts')}
          detail={t('stats.locked.chartsDetail')}
          onPress={openPaywall}
        />
        <ListRow
          leading={<Icon glyph={CalendarDays} color="accent" />}
          title={t('stats.locked.habits')}
          detail={t('stats.locked.habitsDetail')}
          onPress={openPaywall}
        />
        <ListRow
          leading={<Icon glyph={Calculator} color="accent" />}
          title={t('simulator.title')}
          detail={t('stats.locked.simulatorDetail')}
          onPress={() => openPremium({ name: 'Simulator' })}
        />
        <CommunityRow />
      </ListCard>
    </>
  );
}
