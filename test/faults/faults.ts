import { ApiError } from '@shiftworth/api';

/** The ways in which a write or a request goes wrong. */
export const FAULTS = [
  { name: 'fails', arrives: false, kills: false },
  { name: 'arrives but reports a failure', arrives: true, kills: false },
  { name: 'is cut off before it arrives', arrives: false, kills: true },
  { name: 'arrives but is never acknowledged', arrives: true, kills: true },
];

/** Lets calls through, except the one at `position`. A kill is a call that never returns. */
function createTrap({ arrives, kills }, position, error) {
  let calls = 0;
  let kill;
  const killed = new Promise(resolve => {
    kill = () => resolve('killed');
  });
  return {
    wasSprung: () => calls > position,
    async pass(call) {
      if (calls++ !== position) {
        return call();
      }
      if (arrives) {
        await call();
      }
      if (!kills) {
        throw error;
      }
      kill();
      return new Promise(() => {});
    },
    /** Resolves to what the work does, or to 'killed'. */
    outcomeOf: work => Promise.race([work, killed]),
  };
}

export function trapWrite(storage, fault, position) {
  const trap = createTrap(fault, position, new Error('The disk failed.'));
  const { setMany } = storage;
  storage.setMany = entries => trap.pass(() => setMany(entries));
  return trap;
}

export function trapRequest(account, fault, position) {
  const trap = createTrap(fault, position, new ApiError('unreachable'));
  account.intercept = (_request, answer) => trap.pass(answer);
  return trap;
}
