import { flatLine, type PayLine } from '../payLine';
import type { Work } from '../time/work';

export function extrasPay({ shift, rules }: Work): PayLine[] {
  const lines: PayLine[] = [];
  if (shift.tips) {
    lines.push(flatLine('tips', 0, shift.tips));
  }
  if (shift.bonus) {
    lines.push(flatLine('bonus', 0, shift.bonus));
  }
  if (shift.mileage && rules.mileageRate) {
    lines.push(flatLine('mileage', 0, shift.mileage * rules.mileageRate));
  }
  return lines;
}
