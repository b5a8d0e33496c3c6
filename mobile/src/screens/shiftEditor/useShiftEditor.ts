import { useTranslation } from 'react-i18next';
import type { Shift } from '@shiftworth/records';
import { useDeleteShift } from '../../hooks/useDeleteShift';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTask } from '../../hooks/useTask';
import { useFormat } from '../../providers/FormatProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useRecordStore } from '../../providers/StoreProvider';
import { saveShift } from '../../store/shiftActions';
import { useConfirm, useToast } from '../../ui';
import { shiftFormSchema, type ShiftForm } from './form/shiftForm';
import type { Subject } from './form/shiftFromForm';
import { useShiftPreview } from './useShiftPreview';

export function useShiftEditor(initial: ShiftForm, subject: Subject) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const format = useFormat();
  const store = useRecordStore();
  const toast = useToast();
  const confirm = useConfirm();
  const deleteShift = useDeleteShift();
  const task = useTask();
  const form = useSchemaForm(shiftFormSchema, initial);
  const preview = useShiftPreview(form.watch(), subject);
  const leave = useLeaveGuard(form.formState.isDirty);

  const refuse = () => haptics.play('error');

  function write({ date }: ShiftForm) {
    return task.run(async () => {
      await saveShift(store, preview.shift, subject.saved);
      leave();
      toast({
        tone: 'success',
        message: t('editor.saved', { day: format.day(date) }),
      });
    });
  }

  async function remove(shift: Shift) {
    const agreed = await confirm({
      title: t('editor.delete.title'),
      message: `${format.day(initial.date)}, ${format.shiftTimes(shift)}`,
      confirmLabel: t('ui.delete'),
      danger: true,
    });
    if (agreed) {
      await task.run(async () => {
        await deleteShift(shift);
        leave();
      });
    }
  }

  const save = form.handleSubmit(preview.problem ? refuse : write, refuse);
  return { ...preview, form, task, save: () => save(), remove };
}
