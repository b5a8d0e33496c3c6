import type { LocalDate, PayPremium, PayRules } from '@shiftworth/records';
import { dayNumberOf, weekdayOfDay } from '../calendar/dates';
import { ALL_DAY, hoursBetween, type TimeWindow } from '../time/spansInWindow';

/** Extra pay for the time inside a window: a share of the hourly base, or an amount per hour. */
export interface Premium {
  kind: 'night' | 'premium';
  name?: string;
  window: TimeWindow;
  multiplier: number | null;
  rateAt: (base: number) => number;
}

/** Night is the built-in premium of hourly jobs. */
export function premiumsOf(
  rules: PayRules,
  holidays: readonly LocalDate[],
): Premium[] {
  const own = rules.premiums.map(premium => ownPremium(premium, holidays));
  const paysNight = rules.rateType === 'hourly' && rules.nightMultiplier > 1;
  return paysNight ? [nightPremium(rules), ...own] : own;
}

export function nightWindowOf({ nightStart, nightEnd }: PayRules): TimeWindow {
  return { hours: hoursBetween(nightStart, nightEnd), opensOn: () => true };
}

function nightPremium(rules: PayRules): Premium {
  return {
    kind: 'night',
    window: nightWindowOf(rules),
    multiplier: rules.nightMultiplier,
    rateAt: base => base * (rules.nightMultiplier - 1),
  };
}

function ownPremium(
  { name, days, onHolidays, window, unit, value }: PayPremium,
  holidays: readonly LocalDate[],
): Premium {
  const holidayDays = new Set(onHolidays ? holidays.map(dayNumberOf) : []);
  return {
    kind: 'premium',
    name,
    window: {
      hours: window ? hoursBetween(window.from, window.to) : ALL_DAY,
      opensOn: day => days.includes(weekdayOfDay(day)) || holidayDays.has(day),
    },
    multiplier: unit === 'percent' ? (100 + value) / 100 : null,
    rateAt: base => (unit === 'percent' ? (base * value) / 100 : value),
  };
}
