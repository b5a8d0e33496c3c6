export { addDays, addMonths, daysBetween, weekdayOf } from './calendar/dates';
export { isTimeZone, zoneWithOffset } from './calendar/offsets';
export {
  datesIn,
  isWithin,
  periodOf,
  type PeriodUnit,
} from './calendar/periods';
export { lengthOf, type Span } from './calendar/spans';
export { DAY, HOUR, MINUTE, SECOND } from './calendar/units';
export {
  clockTimeOf,
  instantAt,
  localDateOf,
  sinceMidnight,
} from './calendar/zones';
export { currentRate, type CurrentRate } from './currentRate';
export { dateOfShift } from './dateOfShift';
export { mergeLines } from './mergeLines';
export {
  EXTRA_KINDS,
  OVERTIME_KINDS,
  type PayLine,
  type PayLineKind,
} from './payLine';
export { nextPayday, paydayOf } from './payroll/payday';
export { payPeriodOf } from './payroll/payPeriodOf';
export { takeHome } from './payroll/takeHome';
export type { PricedShift } from './pricedShift';
export { priceAsEarned, priceShifts } from './priceShifts';
export { pricingRange } from './pricingRange';
export { roundMoney } from './roundMoney';
export { sumOf } from './sumOf';
export { totalsOf, type Totals } from './totalsOf';
