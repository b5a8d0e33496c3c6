import { useRef, useState } from 'react';
import { useServices } from '../providers/ServicesProvider';

export interface Task {
  /** Does nothing while an earlier run is under way. */
  run(work: () => Promise<unknown>): Promise<void>;
  busy: boolean;
  /** Why the last run failed, for a `FailureBanner`. */
  error: unknown;
}

/** Work behind a button, whose failure stays on the screen beside the input. */
export function useTask(): Task {
  const { haptics } = useServices();
  const [state, setState] = useState<{ busy: boolean; error?: unknown }>({
    busy: false,
  });
  // A second tap can land before the button has redrawn as busy.
  const running = useRef(false);

  async function run(work: () => Promise<unknown>) {
    if (running.current) {
      return;
    }
    running.current = true;
    setState({ busy: true });
    try {
      await work();
      setState({ busy: false });
    } catch (error) {
      haptics.play('error');
      setState({ busy: false, error });
    } finally {
      running.current = false;
    }
  }

  return { run, busy: state.busy, error: state.error };
}
