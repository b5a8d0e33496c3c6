import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { LOOPBACK, type Stack } from './stacks';

export const EMULATOR_ENV = {
  // In seconds. A busy machine can miss the default of 10.
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  // The rest switch off update checks and the search for Google credentials.
  CI: 'true',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

export function folderOf({ projectId }: Stack): string {
  return path.resolve('node_modules/.cache', projectId);
}

/**
 * Lays out a Firebase project with the dev entry's functions and the real rules.
 * Returns the CLI's arguments for it.
 */
export function prepareEmulatorProject(stack: Stack): string[] {
  const folder = folderOf(stack);
  const config = path.join(folder, 'firebase.json');
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  writeFileSync(config, JSON.stringify(configOf(stack)));
  cpSync('backend/firestore.rules', path.join(folder, 'firestore.rules'));
  cpSync('backend/package.json', path.join(folder, 'functions/package.json'));
  execFileSync(
    'npm',
    [
      ...'run --silent esbuild -w backend --'.split(' '),
      path.resolve('dev/cloud/functions.ts'),
      `--outfile=${path.join(folder, 'functions/dist/index.js')}`,
    ],
    { stdio: 'inherit' },
  );
  return [
    `--config=${config}`,
    `--project=${stack.projectId}`,
    '--only=auth,firestore,functions',
  ];
}

function configOf({ ports }: Stack) {
  const at = (port: number) => ({ host: LOOPBACK, port });
  // The emulator runs on this machine's Node, and warns if another is named.
  const runtime = process.version.startsWith('v20.') ? 'nodejs20' : 'nodejs22';
  return {
    functions: { source: 'functions', runtime },
    firestore: { rules: 'firestore.rules' },
    emulators: {
      auth: at(ports.auth),
      functions: at(ports.functions),
      firestore: {
        ...at(ports.firestore),
        websocketPort: ports.firestoreSocket,
      },
      hub: at(ports.hub),
      logging: at(ports.logging),
      eventarc: at(ports.eventarc),
      tasks: at(ports.tasks),
      ui: { enabled: false },
    },
  };
}
