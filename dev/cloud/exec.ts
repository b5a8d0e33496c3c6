// Runs a shell command against fresh, seeded emulators, then stops them.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { EMULATOR_ENV } from './emulatorProject';
import { LOOPBACK, testStack } from './stacks';
import { startStack } from './startStack';

async function run(command: string): Promise<void> {
  const { projectId, ports } = testStack;
  const env = {
    ...process.env,
    ...EMULATOR_ENV,
    GCLOUD_PROJECT: projectId,
    VITE_FIREBASE_PROJECT: projectId,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
  };
  const [status] = await once(
    spawn(command, { env, shell: true, stdio: 'inherit' }),
    'close',
  );
  if (status !== 0) {
    throw new Error(`"${command}" failed`);
  }
}

async function main() {
  const log: string[] = [];
  try {
    const stop = await startStack(testStack, line => log.push(line));
    await run(process.argv.slice(2).join(' ')).finally(stop);
  } catch (error) {
    console.error(
      ['The emulators last said:', ...log.slice(-30), String(error)].join('\n'),
    );
    process.exitCode = 1;
  }
}

main();
