import type { Job, LocalDate, Rate } from '@shiftworth/records';

interface PaidDay {
  date: LocalDate;
  amount: number;
}

/** The days on which one amount was paid. */
interface Use {
  amount: number;
  from: LocalDate;
  to: LocalDate;
  count: number;
}

/** Amounts that follow one another, and so are one rate. */
interface Series {
  amounts: Rate['amounts'];
  latest: Use;
  count: number;
}

/**
 * Gives a new job the rates of its rows, which come oldest first. An amount that
 * takes over from another is a dated change. Amounts that alternate are separate
 * rates, of which the commonest is the base rate.
 */
export function withFileRates(
  job: Job,
  days: PaidDay[],
  newId: () => string,
): Job {
  const rates = seriesOf(usesOf(days))
    .sort((a, b) => b.count - a.count)
    .map(({ amounts, latest }, index) =>
      index === 0
        ? { id: job.defaultRateId, label: '', amounts }
        : { id: newId(), label: latest.amount.toFixed(2), amounts },
    );
  return rates.length > 0 ? { ...job, rates } : job;
}

function usesOf(days: PaidDay[]): Use[] {
  const uses = new Map<number, Use>();
  for (const { date, amount } of days) {
    const use = uses.get(amount) ?? { amount, from: date, to: date, count: 0 };
    use.to = date;
    use.count++;
    uses.set(amount, use);
  }
  return [...uses.values()];
}

function seriesOf(uses: Use[]): Series[] {
  const all: Series[] = [];
  for (const use of uses) {
    const { amount, from, count } = use;
    const distance = ({ latest }: Series) => Math.abs(latest.amount - amount);
    // Unpaid work is no pay cut.
    const nearest = all
      .filter(({ latest }) => latest.to < from && amount > 0)
      .sort((a, b) => distance(a) - distance(b))[0];
    if (nearest) {
      nearest.amounts.push({ from, amount });
      nearest.latest = use;
      nearest.count += count;
    } else {
      all.push({ amounts: [{ from: null, amount }], latest: use, count });
    }
  }
  return all;
}
