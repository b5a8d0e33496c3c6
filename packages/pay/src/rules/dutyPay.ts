import { flatLine, hourlyLine, type PayLine } from '../payLine';
import type { Work } from '../time/work';

/**
 * The pay of an on-call or 24 h shift whose job has an amount for it.
 * Null for any other shift, which the normal rules price.
 */
export function dutyPay({ shift, rules, paidMs }: Work): PayLine | null {
  if (shift.type === 'oncall' && rules.onCallHourly !== null) {
    return hourlyLine('oncall', paidMs, rules.onCallHourly);
  }
  if (shift.type === 'h24' && rules.shift24Amount !== null) {
    return flatLine('h24', paidMs, rules.shift24Amount);
  }
  return null;
}
