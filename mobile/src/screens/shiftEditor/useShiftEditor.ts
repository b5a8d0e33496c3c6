import { useTranslation } from 'react-i18next';
import type { Shift } from '@shiftworth/records';
import { useDeleteShift } from '../../hooks/useDeleteShift';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useToday } from '../../hooks/useNow';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTask } from '../../hooks/useTask';
import { useFormat } from '../../providers/FormatProvider';
import { useServices } from '../../providers/ServicesProvider';
import { useRecordStore } from '../../providers/StoreProvider';
import {
  confirmPlannedAs,
  planShifts,
} from '../../store/planned/plannedActions';
import { saveShift } from '../../store/shiftActions';
import { useConfirm, useToast } from '../../ui';
import { refitBreaks } from './form/refitBreaks';
import { shiftFormSchema, type ShiftForm } from './form/shiftForm';
import { shiftFromForm, type Subject } from './form/shiftFromForm';
import { useShiftPreview } from './useShiftPreview';

export function useShiftEditor(initial: ShiftForm, subject: Subject) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const format = useFormat();
  const store = useRecordStore();
  const toast = useToast();
  const confirm = useConfirm();
  const deleteShift = useDeleteShift(subject.planned);
  const today = useToday();
  const task = useTask();
  const form = useSchemaForm(shiftFormSchema, initial);
  const preview = useShiftPreview(form.watch(), subject);
  const leave = useLeaveGuard(form.formState.isDirty);

  const refuse = () => haptics.play('error');

  // A day that has not come cannot have been worked.
  const isPlan = subject.saved
    ? subject.planned === true
    : form.watch('date') > today;
  const replaced = subject.saved ? [subject.saved] : [];

  function submit(
    write: () => Promise<void>,
    done: 'editor.saved' | 'planned.saved',
  ) {
    const onValid = ({ date }: ShiftForm) =>
      task.run(async () => {
        await write();
        leave();
        toast({ tone: 'success', message: t(done, { day: format.day(date) }) });
      });
    return form.handleSubmit(preview.problem ? refuse : onValid, refuse)();
  }

  function save() {
    return isPlan
      ? submit(
          () => planShifts(store, [preview.shift], replaced),
          'planned.saved',
        )
      : submit(
          () => saveShift(store, preview.shift, subject.saved),
          'editor.saved',
        );
  }

  function saveAsWorked(plan: Shift) {
    return submit(
      () => confirmPlannedAs(store, plan, preview.shift),
      'editor.saved',
    );
  }

  function keepBreaksInside() {
    const values = form.getValues();
    const shift = shiftFromForm(values, subject, []);
    form.setValue('breaks', refitBreaks(values.breaks, shift));
  }

  async function remove(shift: Shift) {
    const agreed = await confirm({
      title: t('editor.delete.title'),
      message: format.dayAndTimes(shift),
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

  return {
    ...preview,
    form,
    task,
    isPlan,
    save,
    saveAsWorked,
    keepBreaksInside,
    remove,
  };
}
