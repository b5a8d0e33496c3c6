import { useTranslation } from 'react-i18next';
import { savedViewSchema } from '@shiftworth/records';
import { FailureBanner } from '../../components/FailureBanner';
import { useField } from '../../hooks/useField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTask } from '../../hooks/useTask';
import { Button, Dialog, TextField } from '../../ui';

const formSchema = savedViewSchema.pick({ name: true });

interface FormProps {
  name?: string;
  onSave(name: string): Promise<void>;
  onClose(): void;
}

export function ViewNameDialog({
  title,
  ...form
}: FormProps & { title: string }) {
  return (
    <Dialog title={title} onClose={form.onClose}>
      <NameForm {...form} />
    </Dialog>
  );
}

function NameForm({ name = '', onSave, onClose }: FormProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(formSchema, { name });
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
        label={t('history.views.name')}
        placeholder={t('history.views.namePlaceholder')}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => save()}
      />
      <FailureBanner error={task.error} />
      <Button label={t('ui.save')} busy={task.busy} onPress={save} />
      <Button label={t('ui.cancel')} look="soft" onPress={onClose} />
    </>
  );
}
