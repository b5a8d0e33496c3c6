import { accountSlot } from './account/accountSlot';
import { backupSlot } from './backup/backupSlot';
import { communitySlot } from './community/communitySlot';
import { changeCountSlot, changedAtSlot } from './core/changeCountSlot';
import type { Slot } from './core/slot';
import { lockSlot } from './lock/lockSlot';
import { plannedDaysSlot, reminderChoicesSlot } from './planned/plannedSlots';
import {
  activeJobIdSlot,
  jobsSlot,
  openShiftSlot,
  premiumUntilSlot,
  settingsSlot,
  shiftIndexSlot,
} from './slots';

/** Read before the first screen. None of them grows with the history. */
export const LAUNCH_SLOTS: Slot<unknown>[] = [
  settingsSlot,
  jobsSlot,
  openShiftSlot,
  activeJobIdSlot,
  shiftIndexSlot,
  premiumUntilSlot,
  plannedDaysSlot,
  reminderChoicesSlot,
  accountSlot,
  backupSlot,
  changeCountSlot,
  changedAtSlot,
  communitySlot,
  lockSlot,
];
