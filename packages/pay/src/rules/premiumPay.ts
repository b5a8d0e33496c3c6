import { lengthOf, without } from '../calendar/spans';
import { hourlyLine, type PayLine } from '../payLine';
import { spansInWindow } from '../time/spansInWindow';
import type { Work } from '../time/work';

/**
 * A line for each premium that the work meets. Where only the highest counts,
 * the best paid goes first and leaves the others what it did not take.
 */
export function premiumPay({ rules, spans }: Work, base: number): PayLine[] {
  const onlyHighest = rules.premiumStacking === 'highest';
  const premiums = onlyHighest
    ? [...rules.allPremiums].sort((a, b) => b.rateAt(base) - a.rateAt(base))
    : rules.allPremiums;

  const lines: PayLine[] = [];
  let available = spans;
  for (const { kind, name, window, multiplier, rateAt } of premiums) {
    const taken = spansInWindow(available, window);
    if (taken.length > 0) {
      const line = hourlyLine(kind, lengthOf(taken), rateAt(base), multiplier);
      line.name = name;
      lines.push(line);
      available = onlyHighest ? without(available, taken) : available;
    }
  }
  return lines;
}
