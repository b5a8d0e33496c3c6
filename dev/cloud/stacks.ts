function stackAt(projectId: string, firstPort: number) {
  return {
    projectId,
    ports: {
      auth: firstPort,
      functions: firstPort + 1,
      firestore: firstPort + 2,
      firestoreSocket: firstPort + 3,
      hub: firstPort + 4,
      logging: firstPort + 5,
      eventarc: firstPort + 6,
      tasks: firstPort + 7,
      smtp: firstPort + 8,
    },
  };
}

/** A set of emulators with an SMTP server. */
export type Stack = ReturnType<typeof stackAt>;

export const LOOPBACK = '127.0.0.1';

// Tests have their own, so they can run beside `npm run dev`. A `demo-` project exists only in emulators.
export const devStack = stackAt('demo-shiftworth', 9410);
export const testStack = stackAt('demo-shiftworth-test', 9420);

export function stackOf(projectId: string | undefined): Stack {
  return projectId === testStack.projectId ? testStack : devStack;
}

export function functionsUrlOf({ projectId, ports }: Stack) {
  return `http://${LOOPBACK}:${ports.functions}/${projectId}/us-central1`;
}
