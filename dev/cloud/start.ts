// The cloud half of `npm run dev`. It never fails, since the app runs without it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import {
  EMULATOR_ENV,
  folderOf,
  prepareEmulatorProject,
} from './emulatorProject';
import { startInbox } from './inbox';
import { seed } from './seed';
import { devStack } from './stacks';
import { TEST_LOGINS_TEXT } from './testLogins';

async function runEmulators() {
  const emulators = spawn(
    'firebase',
    ['emulators:start', ...prepareEmulatorProject(devStack)],
    {
      cwd: folderOf(devStack),
      env: { ...process.env, ...EMULATOR_ENV },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    // A second signal would make the CLI quit and leave Java running.
    process.on(signal, () => emulators.killed || emulators.kill(signal));
  }
  createInterface(emulators.stdout).on('line', line => {
    console.log(line);
    if (line.includes('All emulators ready')) {
      seed(devStack).then(() => console.log(TEST_LOGINS_TEXT), console.error);
    }
  });

  const [status] = await once(emulators, 'close');
  if (status && !emulators.killed) {
    throw new Error('the Firebase CLI stopped with the error above');
  }
}

async function main() {
  // First, so that a second `npm run dev` stops before it touches the first one's files.
  const inbox = await startInbox(devStack, console.log);
  await runEmulators().finally(() => inbox.close());
}

main().catch((error: Error) => {
  console.error(
    [
      `The emulators are not running: ${error.message}.`,
      `They need the Firebase CLI 14 and Java 17 on PATH, and ports ${devStack.ports.auth} to ${devStack.ports.smtp}.`,
      'The app still runs, without accounts, backup and community.',
    ].join('\n'),
  );
});
