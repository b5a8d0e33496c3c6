import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { folderOf } from './emulatorProject';
import { LOOPBACK, type Stack } from './stacks';

/** An SMTP server that delivers nothing, and keeps each address's last mail. */
export async function startInbox(
  stack: Stack,
  onMail?: (mail: string) => void,
) {
  async function keep(mail: string, recipients: { address: string }[]) {
    onMail?.(mail);
    for (const { address } of recipients) {
      await writeFile(mailFileOf(stack, address), mail);
    }
  }

  const inbox = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onData(stream, { envelope }, done) {
      text(stream)
        .then(mail => keep(mail, envelope.rcptTo))
        .then(() => done(), done);
    },
  });
  await new Promise<void>((resolve, reject) => {
    inbox.on('error', reject).listen(stack.ports.smtp, LOOPBACK, resolve);
  });
  return inbox;
}

export function lastMailTo(stack: Stack, address: string): Promise<string> {
  return readFile(mailFileOf(stack, address), 'utf8');
}

function mailFileOf(stack: Stack, address: string): string {
  return path.join(folderOf(stack), `${encodeURIComponent(address)}.eml`);
}
