import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { roundMoney } from '@shiftworth/pay';
import { incomeOf, type WorkingWeek } from '@shiftworth/reports';
import { HeroAmount } from '../../components/HeroAmount';
import { Readings } from '../../components/Readings';
import { useFormat } from '../../providers/FormatProvider';
import { Badge, Card, Row, Text } from '../../ui';
import type { Scenario } from './scenario';

interface Props {
  /** Undefined while a field holds a bad number. */
  scenario: Scenario | undefined;
  present: WorkingWeek;
  otMultiplier: number;
}

export function ProjectionCard({ scenario, present, otMultiplier }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!scenario) {
    return (
      <Card aria-live="polite" collapsable={false} style={styles.card}>
        <Text color="muted" centered>
          {t('simulator.incomplete')}
        </Text>
      </Card>
    );
  }
  const { weeks } = scenario;
  const weekNow = incomeOf(present, otMultiplier);
  const weekThen = incomeOf(scenario, otMultiplier);
  return (
    <Card aria-live="polite" collapsable={false} style={styles.card}>
      <HeroAmount
        label={t('simulator.projected', { count: weeks })}
        amount={weekThen * weeks}
      />
      <Row style={styles.difference}>
        <Difference gain={(weekThen - weekNow) * weeks} />
      </Row>
      <Readings
        readings={[
          { label: t('simulator.weekNow'), figure: format.money(weekNow) },
          { label: t('simulator.weekThen'), figure: format.money(weekThen) },
        ]}
      />
    </Card>
  );
}

function Difference({ gain }: { gain: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const amount = format.money(Math.abs(gain));
  if (roundMoney(gain, format.currencyDigits) === 0) {
    return <Badge label={t('simulator.same')} />;
  }
  return gain > 0 ? (
    <Badge tone="success" label={t('simulator.more', { amount })} />
  ) : (
    <Badge tone="warning" label={t('simulator.less', { amount })} />
  );
}

const styles = StyleSheet.create({
  // As high as a result, so that the fields hold still while one is retyped.
  card: { minHeight: 208, justifyContent: 'center' },
  difference: { justifyContent: 'center' },
});
