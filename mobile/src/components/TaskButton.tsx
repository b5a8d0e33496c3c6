import type { ComponentProps } from 'react';
import type { Task } from '../hooks/useTask';
import { Button } from '../ui';
import { FailureBanner } from './FailureBanner';

/** A button that is busy while its task runs, under the reason it last failed. */
export function TaskButton({
  task,
  ...button
}: { task: Task } & ComponentProps<typeof Button>) {
  return (
    <>
      <FailureBanner error={task.error} />
      <Button {...button} busy={task.busy} />
    </>
  );
}
