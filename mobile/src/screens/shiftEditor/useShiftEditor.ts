import { useTranslation } from 'react-i18next';
import type { FinishedShift, Shift } from '@shiftworth/records';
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
  const { haptics, clock } = useServices();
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

  const { saved } = subject;
  // Added as a past shift, any time today is taken at the user's word.
  const isToCome = subject.onChosenDay
    ? preview.shift.start > clock.now()
    : form.watch('date') > today;
  const isPlan = saved ? subject.planned === true : isToCome;

  function submit(
    doneText: 'editor.saved' | 'planned.saved',
    write: (shift: FinishedShift) => Promise<void>,
  ) {
    const refuse = () => haptics.play('error');
    const accept = ({ date }: ShiftForm) =>
      task.run(async () => {
        await write(preview.shift);
        leave();
        const message = t(doneText, { day: format.day(date) });
        toast({ tone: 'success', message });
      });
    return form.handleSubmit(preview.problem ? refuse : accept, refuse)();
  }

  const saveWork = () =>
    submit('editor.saved', shift => saveShift(store, shift, saved));
  const savePlan = () =>
    submit('planned.saved', shift =>
      planShifts(store, [shift], saved ? [saved] : []),
    );
  const saveAsWorked = (plan: Shift) =>
    submit('editor.saved', shift => confirmPlannedAs(store, plan, shift));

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
      await task.run(() => deleteShift(shift).then(leave));
    }
  }

  return {
    ...preview,
    form,
    task,
    isPlan,
    save: isPlan ? savePlan : saveWork,
    saveAsWorked,
    keepBreaksInside,
    remove,
  };
}
