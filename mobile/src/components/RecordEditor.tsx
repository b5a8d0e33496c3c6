import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import {
  FormProvider,
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useTask } from '../hooks/useTask';
import { IconButton, Screen, useConfirm } from '../ui';
import { TaskButton } from './TaskButton';

interface Removal {
  title: string;
  message: string;
  run(): Promise<unknown>;
}

interface Props<T extends FieldValues> {
  title: string;
  form: UseFormReturn<T>;
  onSave(values: T): Promise<unknown>;
  /** For a record that is saved already. */
  removal?: Removal;
  children: ReactNode;
}

/** A form's screen, which saves, deletes and asks before input is lost. */
export function RecordEditor<T extends FieldValues>({
  title,
  form,
  onSave,
  removal,
  children,
}: Props<T>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const task = useTask();
  const leave = useLeaveGuard(useFormState({ control: form.control }).isDirty);
  const save = form.handleSubmit(values =>
    task.run(() => onSave(values).then(leave)),
  );

  async function remove({ run, ...question }: Removal) {
    if (
      await confirm({ ...question, confirmLabel: t('ui.delete'), danger: true })
    ) {
      await task.run(() => run().then(leave));
    }
  }

  return (
    <FormProvider {...form}>
      <Screen
        title={title}
        onBack={navigation.goBack}
        actions={
          removal && (
            <IconButton
              glyph={Trash}
              color="danger"
              label={t('ui.delete')}
              onPress={() => remove(removal)}
            />
          )
        }
        footer={<TaskButton task={task} label={t('ui.save')} onPress={save} />}
      >
        {children}
      </Screen>
    </FormProvider>
  );
}
