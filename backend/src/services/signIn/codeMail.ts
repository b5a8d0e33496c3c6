import type { Mail } from '../mailer';
import { CODE_MINUTES } from './codes';

export function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: 'Your Shiftworth sign-in code',
    text: [
      `Your code is ${code}.`,
      `Type it into Shiftworth within ${CODE_MINUTES} minutes. It works once.`,
      'If you did not ask for it, you can ignore this message.',
    ].join('\n\n'),
  };
}
