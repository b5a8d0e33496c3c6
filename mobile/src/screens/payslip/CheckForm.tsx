import { useTranslation } from 'react-i18next';
import { payslipFiguresSchema, type PayslipCheck } from '@shiftworth/records';
import { TaskButton } from '../../components/TaskButton';
import { useField } from '../../hooks/useField';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTask } from '../../hooks/useTask';
import { useFormat } from '../../providers/FormatProvider';
import { useRecordStore } from '../../providers/StoreProvider';
import { saveCheck } from '../../store/payslipActions';
import { Button, Card, NumberField, SideBySide } from '../../ui';
import { HoursField } from './HoursField';
import { RemoveCheckButton } from './RemoveCheckButton';

interface Props extends Pick<PayslipCheck, 'jobId' | 'period'> {
  saved: PayslipCheck | undefined;
  onDone(): void;
}

export function CheckForm({ jobId, period, saved, onDone }: Props) {
  const { t } = useTranslation();
  const { currency } = useFormat();
  const store = useRecordStore();
  const task = useTask();
  const first = { gross: saved?.gross ?? NaN, minutes: saved?.minutes ?? null };
  const form = useSchemaForm(payslipFiguresSchema, first);
  const gross = useField(form.control, 'gross');
  const minutes = useField(form.control, 'minutes');
  useLeaveGuard(
    !Object.is(gross.value, first.gross) || minutes.value !== first.minutes,
  );

  const save = form.handleSubmit(figures =>
    task.run(async () => {
      // Another gross makes another shortfall, which nobody has settled.
      const settledAmount =
        saved?.gross === figures.gross ? saved.settledAmount : 0;
      await saveCheck(store, { ...figures, jobId, period, settledAmount });
      onDone();
    }),
  );

  return (
    <Card>
      <SideBySide>
        <HoursField {...minutes} />
        <NumberField
          {...gross}
          label={t('payslip.form.gross')}
          hint={t('payslip.form.grossHint')}
          unit={currency}
        />
      </SideBySide>
      <TaskButton task={task} label={t('payslip.form.submit')} onPress={save} />
      {saved && (
        <>
          <Button look="soft" label={t('ui.cancel')} onPress={onDone} />
          <RemoveCheckButton check={saved} onRemoved={onDone} />
        </>
      )}
    </Card>
  );
}
