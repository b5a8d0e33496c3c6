import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { dateOfShift, priceAsEarned } from '@shiftworth/pay';
import type { Shift } from '@shiftworth/records';
import { FailureBanner } from '../../components/FailureBanner';
import { HeroAmount } from '../../components/HeroAmount';
import { PayLines } from '../../components/PayLines';
import { ShiftHours } from '../../components/ShiftHours';
import { useShiftsToPrice } from '../../hooks/useShiftsToPrice';
import { useSlot } from '../../hooks/useSlot';
import { useFormat } from '../../providers/FormatProvider';
import { useServices } from '../../providers/ServicesProvider';
import { jobsSlot } from '../../store/slots';
import { Button, Card, Sheet, SideBySide } from '../../ui';

export function ShiftSummarySheet({
  shift,
  onClose,
}: {
  shift: Shift;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { clock } = useServices();
  const jobs = useSlot(jobsSlot);
  const day = dateOfShift(shift);
  const { data: shifts = [], error } = useShiftsToPrice({ from: day, to: day });
  const priced = priceAsEarned(jobs, shifts, clock.now()).find(
    each => each.shift.id === shift.id,
  );

  function edit() {
    onClose();
    navigation.navigate('ShiftEditor', { shift });
  }

  return (
    <Sheet title={t('today.summary.title')} onClose={onClose}>
      <FailureBanner error={error} />
      {priced && (
        <>
          <HeroAmount amount={priced.pay} label={format.dayAndTimes(shift)} />
          <ShiftHours hours={priced} />
          <Card>
            <PayLines lines={priced.lines} total={priced.pay} />
          </Card>
        </>
      )}
      <SideBySide>
        <Button look="soft" label={t('today.summary.edit')} onPress={edit} />
        <Button label={t('ui.done')} onPress={onClose} />
      </SideBySide>
    </Sheet>
  );
}
