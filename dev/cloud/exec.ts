// Runs a shell command against fresh, seeded emulators, then stops them.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { EMULATOR_ENV, prepareEmulatorProject } from './emulatorProject';
import { startInbox } from './inbox';
import { testStack } from './stacks';

async function runInEmulators(command: string): Promise<number> {
  const emulators = spawn(
    'firebase',
    [
      'emulators:exec',
      ...prepareEmulatorProject(testStack),
      '--log-verbosity=QUIET',
      `tsx dev/cloud/seedTestStack.ts && ${command}`,
    ],
    {
      env: {
        ...process.env,
        ...EMULATOR_ENV,
        VITE_FIREBASE_PROJECT: testStack.projectId,
      },
      stdio: 'inherit',
    },
  );
  const [status] = await once(emulators, 'close');
  return status ?? 1;
}

async function main() {
  const inbox = await startInbox(testStack);
  process.exitCode = await runInEmulators(
    process.argv.slice(2).join(' '),
  ).finally(() => inbox.close());
}

main();
