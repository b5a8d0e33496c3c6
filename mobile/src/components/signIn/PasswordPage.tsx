import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  Screen,
  Segments,
  SideBySide,
  TextField,
} from '../../ui';
import { TaskButton } from '../TaskButton';
import { usePasswordForm, type PasswordPageProps } from './usePasswordForm';

export function PasswordPage(props: PasswordPageProps) {
  const { t } = useTranslation();
  const {
    isNew,
    email,
    password,
    task,
    resetSentTo,
    submit,
    sendCode,
    sendReset,
  } = usePasswordForm(props);
  const anyAccount = props.fixedEmail === undefined;
  return (
    <Screen
      title={props.title}
      onBack={props.onBack}
      footer={
        <TaskButton
          task={task}
          label={t(isNew.value ? 'account.create' : 'account.signIn')}
          onPress={submit}
        />
      }
    >
      {props.intro}
      {anyAccount && (
        <Segments
          label={t('account.title')}
          options={[
            { value: false, label: t('account.existing') },
            { value: true, label: t('account.new') },
          ]}
          value={isNew.value}
          onChange={isNew.onChange}
        />
      )}
      <TextField
        {...email}
        label={t('account.email')}
        readOnly={!anyAccount}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        {...password}
        label={t('account.password')}
        hint={isNew.value ? t('validation.passwordTooShort') : undefined}
        secureTextEntry
        autoComplete={isNew.value ? 'new-password' : 'current-password'}
        autoCapitalize="none"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {!isNew.value && (
        <SideBySide>
          <Button
            look="soft"
            label={t('account.sendCode')}
            disabled={task.busy}
            onPress={sendCode}
          />
          <Button
            look="soft"
            label={t('account.forgotPassword')}
            disabled={task.busy}
            onPress={sendReset}
          />
        </SideBySide>
      )}
      {resetSentTo !== undefined && (
        <Banner
          tone="success"
          message={t('account.resetSent', { email: resetSentTo })}
        />
      )}
      {props.children}
    </Screen>
  );
}
