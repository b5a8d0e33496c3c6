import type { Lock } from './lockSlot';

const FAILURES_BEFORE_WAIT = 5;
const FIRST_WAIT_MS = 30_000;

export function triesBeforeWait({ failures }: Lock): number {
  return Math.max(0, FAILURES_BEFORE_WAIT - failures);
}

/** How long until another PIN may be tried. It runs on uptime, so the clock has no say. */
export function waitLeftMs({ failures, failedAt }: Lock, uptime: number) {
  if (failures < FAILURES_BEFORE_WAIT) {
    return 0;
  }
  const wait = FIRST_WAIT_MS * 2 ** (failures - FAILURES_BEFORE_WAIT);
  const hasRestarted = uptime < failedAt;
  const waited = hasRestarted ? uptime : uptime - failedAt;
  return Math.max(0, wait - waited);
}
