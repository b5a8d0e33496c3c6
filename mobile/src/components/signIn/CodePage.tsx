import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { signInCodeSchema } from '@shiftworth/api';
import { useField } from '../../hooks/useField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTask } from '../../hooks/useTask';
import { useUnsavedInput } from '../../providers/UnsavedInputProvider';
import { Banner, Button, Screen, TextField } from '../../ui';
import { useAndroidBack } from '../../ui/useAndroidBack';
import { TaskButton } from '../TaskButton';
import type { SignInProps } from './SignInPages';

const schema = z.object({ code: signInCodeSchema });

export function CodePage({
  auth,
  title,
  email,
  onBack,
  onSignedIn,
}: SignInProps & { email: string }) {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { code: '' });
  const codeField = useField(form.control, 'code');
  const task = useTask();
  const [sentAgain, setSentAgain] = useState(false);
  useAndroidBack(onBack);
  // Fetching the code from the mail app can take long enough for the lock to fall.
  useUnsavedInput(true);

  const submit = form.handleSubmit(({ code }) =>
    task.run(async () => onSignedIn(await auth.signInWithCode(email, code))),
  );
  const sendAgain = () =>
    task.run(() => auth.sendCode(email).then(() => setSentAgain(true)));

  return (
    <Screen
      title={title}
      onBack={onBack}
      footer={
        <TaskButton task={task} label={t('account.signIn')} onPress={submit} />
      }
    >
      <Banner
        tone="info"
        message={t(sentAgain ? 'account.codeSentAgain' : 'account.codeSent', {
          email,
        })}
      />
      <TextField
        {...codeField}
        label={t('account.code')}
        hint={t('account.codeHint')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <Button
        look="soft"
        label={t('account.sendAgain')}
        disabled={task.busy}
        onPress={sendAgain}
      />
    </Screen>
  );
}
