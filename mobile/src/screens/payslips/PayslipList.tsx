import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import type { Job } from '@shiftworth/records';
import { payslipsOf, totalOwed } from '@shiftworth/reports';
import { gutter, space } from '@shiftworth/theme';
import { FailureBanner } from '../../components/FailureBanner';
import { HeroAmount } from '../../components/HeroAmount';
import { NoSchedule } from '../../components/payslip/NoSchedule';
import { usePayslipSources } from '../../components/payslip/usePayslipSources';
import { useToday } from '../../hooks/useNow';
import { ALL_TIME } from '../../hooks/usePricedShifts';
import { Card, Loading, useBottomInset } from '../../ui';
import { PayslipRow } from './PayslipRow';

export function PayslipList({ job }: { job: Job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingBottom = useBottomInset();
  const today = useToday();
  const { sources, error } = usePayslipSources(job, ALL_TIME);
  const payslips = useMemo(
    () => sources && payslipsOf(today, sources),
    [today, sources],
  );
  if (!payslips) {
    return (
      <View style={styles.waiting}>
        {error ? <FailureBanner error={error} /> : <Loading />}
      </View>
    );
  }
  const owed = totalOwed(payslips);
  return (
    <FlashList
      data={payslips}
      keyExtractor={({ period }) => period.from}
      // Holding the rows still would hide an amount owed that appears above them.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom }}
      ListHeaderComponent={
        owed > 0 ? (
          <Card style={styles.item}>
            <HeroAmount label={t('payslip.stillOwed')} amount={owed} />
          </Card>
        ) : null
      }
      ListFooterComponent={job.paySchedule ? null : <NoSchedule job={job} />}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <PayslipRow
            payslip={item}
            isOver={item.period.to < today}
            onPress={() =>
              navigation.navigate('Payslip', {
                jobId: job.id,
                date: item.period.from,
              })
            }
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  waiting: { flex: 1, paddingHorizontal: gutter },
  item: { marginBottom: space.sm },
});
