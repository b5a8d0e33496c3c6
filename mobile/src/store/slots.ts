import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  jobSchema,
  localDateSchema,
  settingsSchema,
  shiftSchema,
  type Instant,
  type Job,
  type LocalDate,
  type Settings,
  type Shift,
} from '@shiftworth/records';
import { canBePriced } from './canBePriced';
import type { Slot } from './core/slot';

/** Null until onboarding is done. */
export const settingsSlot: Slot<Settings | null> = {
  key: 'settings',
  isBackedUp: true,
  schema: settingsSchema.nullable(),
  empty: null,
};

export const jobsSlot: Slot<Job[]> = {
  key: 'jobs',
  isBackedUp: true,
  schema: z.array(jobSchema),
  empty: [],
};

export const openShiftSlot: Slot<Shift | null> = {
  key: 'openShift',
  isBackedUp: true,
  schema: shiftSchema.nullable(),
  empty: null,
  isUsable: (shift, valueOf) =>
    !shift || canBePriced(valueOf(jobsSlot), [shift]),
};

/** The job that Today clocks in to. */
export const activeJobIdSlot: Slot<string | null> = {
  key: 'activeJobId',
  schema: idSchema.nullable(),
  empty: null,
};

/** When the cached entitlement expires. Null if there has never been one. */
export const premiumUntilSlot: Slot<Instant | null> = {
  key: 'premiumUntil',
  schema: instantSchema.nullable(),
  empty: null,
};

const shiftIndexSchema = z.object({
  /** No day outside this range holds a shift. */
  days: z.object({ from: localDateSchema, to: localDateSchema }).nullable(),
  countByJob: z.record(idSchema, z.int()),
});

/** What screens need to know about all finished shifts, without reading them. */
export const shiftIndexSlot: Slot<z.infer<typeof shiftIndexSchema>> = {
  key: 'shiftIndex',
  schema: shiftIndexSchema,
  empty: { days: null, countByJob: {} },
};

const shiftList: Omit<Slot<Shift[]>, 'key'> = {
  isBackedUp: true,
  schema: z.array(shiftSchema),
  empty: [],
  isUsable: (shifts, valueOf) => canBePriced(valueOf(jobsSlot), shifts),
};

export function shiftListSlot(key: string): Slot<Shift[]> {
  return { key, ...shiftList };
}

/** The finished shifts that start on one day in UTC. */
export function shiftDaySlot(day: LocalDate): Slot<Shift[]> {
  return shiftListSlot(`shifts/${day}`);
}
