import type { LocalDate } from './fields';
import { paysDoubleTime, type PayRules } from './payRules';

type OvertimeRules = Pick<
  PayRules,
  | 'dailyOtThresholdMin'
  | 'weeklyOtThresholdMin'
  | 'otMultiplier'
  | 'doubleTimeThresholdMin'
  | 'doubleTimeMultiplier'
  | 'seventhDay'
  | 'overtimePeriod'
  | 'overtimeBase'
>;

/** A rule that a preset does not name is off. */
interface Preset {
  region: 'US' | 'CA' | null;
  dailyMin?: number;
  doubleTimeMin?: number;
  weeklyMin?: number;
  periodDays?: number;
  seventhDay?: boolean;
  base?: PayRules['overtimeBase'];
}

const PRESETS = {
  standard: { region: null, dailyMin: 8 * 60, weeklyMin: 40 * 60 },
  none: { region: null },
  'us-federal': { region: 'US', weeklyMin: 40 * 60, base: 'average' },
  'us-hospital': {
    region: 'US',
    dailyMin: 8 * 60,
    weeklyMin: 80 * 60,
    periodDays: 14,
    base: 'average',
  },
  'us-california': {
    region: 'US',
    dailyMin: 8 * 60,
    doubleTimeMin: 12 * 60,
    weeklyMin: 40 * 60,
    seventhDay: true,
    base: 'average',
  },
  'ca-alberta': { region: 'CA', dailyMin: 8 * 60, weeklyMin: 44 * 60 },
  'ca-british-columbia': {
    region: 'CA',
    dailyMin: 8 * 60,
    doubleTimeMin: 12 * 60,
    weeklyMin: 40 * 60,
  },
  'ca-ontario': { region: 'CA', weeklyMin: 44 * 60 },
} satisfies Record<string, Preset>;

export type OvertimePreset = keyof typeof PRESETS;

export const OVERTIME_PRESETS: Record<OvertimePreset, Preset> = PRESETS;
export const OVERTIME_PRESET_NAMES = Object.keys(PRESETS) as OvertimePreset[];

/** Every overtime field. Only a preset with its own period uses `periodStart`. */
export function presetRules(
  name: OvertimePreset,
  periodStart: LocalDate,
): OvertimeRules {
  const preset = OVERTIME_PRESETS[name];
  return {
    dailyOtThresholdMin: preset.dailyMin ?? null,
    weeklyOtThresholdMin: preset.weeklyMin ?? null,
    otMultiplier: 1.5,
    doubleTimeThresholdMin: preset.doubleTimeMin ?? null,
    doubleTimeMultiplier: 2,
    seventhDay: preset.seventhDay ?? false,
    overtimePeriod: preset.periodDays
      ? { days: preset.periodDays, start: periodStart }
      : null,
    overtimeBase: preset.base ?? 'own',
  };
}

const ANY_DATE = '1970-01-01';

/** The preset that these rules amount to, whenever their period starts. */
export function presetOf(rules: OvertimeRules): OvertimePreset | undefined {
  return OVERTIME_PRESET_NAMES.find(name =>
    haveSameTerms(presetRules(name, ANY_DATE), rules),
  );
}

function haveSameTerms(a: OvertimeRules, b: OvertimeRules): boolean {
  return (
    a.dailyOtThresholdMin === b.dailyOtThresholdMin &&
    a.weeklyOtThresholdMin === b.weeklyOtThresholdMin &&
    a.otMultiplier === b.otMultiplier &&
    a.doubleTimeThresholdMin === b.doubleTimeThresholdMin &&
    (!paysDoubleTime(a) || a.doubleTimeMultiplier === b.doubleTimeMultiplier) &&
    a.seventhDay === b.seventhDay &&
    a.overtimePeriod?.days === b.overtimePeriod?.days &&
    a.overtimeBase === b.overtimeBase
  );
}
