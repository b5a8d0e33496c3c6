import { useState } from 'react';
import { z } from 'zod';
import { emailSchema } from '@shiftworth/api';
import { useField } from '../../hooks/useField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useTask } from '../../hooks/useTask';
import type { SignInProps } from './SignInPages';

const SHORTEST_NEW_PASSWORD = 8;

const schema = z
  .object({
    isNew: z.boolean(),
    email: emailSchema,
    password: z.string().min(1, 'passwordNeeded'),
  })
  .refine(
    ({ isNew, password }) => !isNew || password.length >= SHORTEST_NEW_PASSWORD,
    { path: ['password'], error: 'passwordTooShort' },
  );

export interface PasswordPageProps extends SignInProps {
  firstEmail: string;
  onCodeSent(email: string): void;
}

export function usePasswordForm({
  auth,
  firstEmail,
  onSignedIn,
  onCodeSent,
}: PasswordPageProps) {
  const form = useSchemaForm(schema, {
    isNew: false,
    email: firstEmail,
    password: '',
  });
  const task = useTask();
  const [resetSentTo, setResetSentTo] = useState<string>();

  const submit = form.handleSubmit(({ isNew, email, password }) =>
    task.run(async () =>
      onSignedIn(
        await (isNew
          ? auth.createAccount(email, password)
          : auth.signIn(email, password)),
      ),
    ),
  );

  /** For what needs the address but no password. */
  async function mail(
    send: (email: string) => Promise<void>,
    onSent: (email: string) => void,
  ) {
    if (await form.trigger('email', { shouldFocus: true })) {
      const email = emailSchema.parse(form.getValues('email'));
      await task.run(() => send(email).then(() => onSent(email)));
    }
  }

  return {
    isNew: useField(form.control, 'isNew'),
    email: useField(form.control, 'email'),
    password: useField(form.control, 'password'),
    task,
    resetSentTo,
    submit: () => submit(),
    sendCode: () => mail(auth.sendCode, onCodeSent),
    sendReset: () => mail(auth.sendPasswordReset, setResetSentTo),
  };
}
