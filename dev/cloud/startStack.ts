import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import {
  EMULATOR_ENV,
  folderOf,
  prepareEmulatorProject,
} from './emulatorProject';
import { startInbox } from './inbox';
import { seed } from './seed';
import type { Stack } from './stacks';

/** Starts the mail inbox and the emulators, and seeds them. Resolves to a function that stops them. */
export async function startStack(stack: Stack, log: (line: string) => void) {
  // First, so that a second run stops on the busy port before it touches the first one's files.
  const inbox = await startInbox(stack, log);
  const emulators = startEmulators(stack, log);
  const stop = () => emulators.stop().finally(() => inbox.close());
  process.on('SIGINT', stop).on('SIGTERM', stop);
  try {
    await emulators.ready;
    await seed(stack);
    return stop;
  } catch (error) {
    await stop();
    throw error;
  }
}

function startEmulators(stack: Stack, log: (line: string) => void) {
  const cli = spawn(
    'firebase',
    ['emulators:start', ...prepareEmulatorProject(stack)],
    {
      cwd: folderOf(stack),
      env: { ...process.env, ...EMULATOR_ENV },
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  );
  const closed = new Promise(resolve => cli.on('close', resolve));
  const ready = new Promise<void>((resolve, reject) => {
    cli.on('error', reject);
    cli.on('close', () =>
      reject(new Error('the Firebase CLI stopped with the error above')),
    );
    createInterface(cli.stderr).on('line', log);
    createInterface(cli.stdout).on('line', line => {
      log(line);
      if (line.includes('All emulators ready')) {
        resolve();
      }
    });
  });

  async function stop() {
    // A second signal would make the CLI quit and leave Java running.
    if (!cli.killed) {
      cli.kill('SIGINT');
    }
    await closed;
  }

  return { ready, stop };
}
