import { useState, type ReactNode } from 'react';
import type { Auth, User } from '../../services/cloud/auth';
import { CodePage } from './CodePage';
import { PasswordPage } from './PasswordPage';

export interface SignInProps {
  auth: Auth;
  title: string;
  /** Shown above the fields. */
  intro: ReactNode;
  /** Asks for this one account, rather than for any or a new one. */
  fixedEmail?: string;
  /** Shown below the fields. */
  children?: ReactNode;
  onBack(): void;
  /** If it rejects, the page shows why. */
  onSignedIn(user: User): Promise<void>;
}

/** Signs in by password, or by a code sent by e-mail. */
export function SignInPages(props: SignInProps) {
  const [email, setEmail] = useState(props.fixedEmail ?? '');
  const [awaitingCode, setAwaitingCode] = useState(false);

  function awaitCode(sentTo: string) {
    setEmail(sentTo);
    setAwaitingCode(true);
  }

  return awaitingCode ? (
    <CodePage {...props} email={email} onBack={() => setAwaitingCode(false)} />
  ) : (
    <PasswordPage {...props} firstEmail={email} onCodeSent={awaitCode} />
  );
}
