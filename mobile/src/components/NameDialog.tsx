import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { nameSchema } from '@shiftworth/records';
import { useField } from '../hooks/useField';
import { useSchemaForm } from '../hooks/useSchemaForm';
import { useTask } from '../hooks/useTask';
import { Button, Dialog, TextField } from '../ui';
import { TaskButton } from './TaskButton';

function formSchema(takenNames: string[]) {
  const isFree = (name: string) =>
    takenNames.every(taken => taken.toLowerCase() !== name.toLowerCase());
  return z.object({ name: nameSchema.refine(isFree, 'nameTaken') });
}

interface FormProps {
  label: string;
  placeholder: string;
  name?: string;
  takenNames?: string[];
  onSave(name: string): Promise<void>;
  onClose(): void;
}

export function NameDialog({ title, ...form }: FormProps & { title: string }) {
  return (
    <Dialog title={title} onClose={form.onClose}>
      <NameForm {...form} />
    </Dialog>
  );
}

function NameForm({
  label,
  placeholder,
  name = '',
  takenNames = [],
  onSave,
  onClose,
}: FormProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(formSchema(takenNames), { name });
  const field = useField(form.control, 'name');
  const task = useTask();
  const save = form.handleSubmit(values =>
    task.run(async () => {
      await onSave(values.name);
      onClose();
    }),
  );
  return (
    <>
      <TextField
        {...field}
        label={label}
        placeholder={placeholder}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => save()}
      />
      <TaskButton task={task} label={t('ui.save')} onPress={save} />
      <Button label={t('ui.cancel')} look="soft" onPress={onClose} />
    </>
  );
}
