import type { Dated, Job, PayRules, Versions } from '@shiftworth/records';
import { overtimeCycleOf, type OvertimeCycle } from './rules/overtimePeriod';
import { nightWindowOf, premiumsOf, type Premium } from './rules/premiums';
import type { TimeWindow } from './time/spansInWindow';

/** A version of a job's rules, with its dates and times read once for all shifts. */
export interface Terms extends PayRules, Dated {
  overtimeCycle: OvertimeCycle;
  nightWindow: TimeWindow;
  /** The job's own, and night where it pays. */
  allPremiums: Premium[];
}

export function termsOf({
  rules: [first, ...later],
  holidays,
}: Job): Versions<Terms> {
  const read = (rules: PayRules & Dated): Terms => ({
    ...rules,
    overtimeCycle: overtimeCycleOf(rules),
    nightWindow: nightWindowOf(rules),
    allPremiums: premiumsOf(rules, holidays),
  });
  return [read(first), ...later.map(read)];
}
