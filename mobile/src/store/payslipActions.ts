import { z } from 'zod';
import { payslipCheckSchema, type PayslipCheck } from '@shiftworth/records';
import type { RecordStore } from './core/recordStore';
import type { Slot } from './core/slot';

export const payslipChecksSlot: Slot<PayslipCheck[]> = {
  key: 'payslipChecks',
  isBackedUp: true,
  schema: z.array(payslipCheckSchema),
  empty: [],
};

/** Replaces any earlier check of the same payslip. */
export function saveCheck(store: RecordStore, check: PayslipCheck) {
  return store.change(draft =>
    draft.update(payslipChecksSlot, checks => [
      ...without(checks, check),
      check,
    ]),
  );
}

export function removeCheck(store: RecordStore, check: PayslipCheck) {
  return store.change(draft =>
    draft.update(payslipChecksSlot, checks => without(checks, check)),
  );
}

function without(checks: PayslipCheck[], { jobId, period }: PayslipCheck) {
  return checks.filter(
    other => other.jobId !== jobId || other.period.from !== period.from,
  );
}
