import { isAbsence } from '@shiftworth/records';
import type { Work } from '../time/work';
import { dutyPay } from './dutyPay';

/** Only ordinary work earns overtime and premiums, or counts towards a threshold or an average. */
export function isOrdinary(work: Work): boolean {
  return !isAbsence(work.shift.type) && dutyPay(work) === null;
}
