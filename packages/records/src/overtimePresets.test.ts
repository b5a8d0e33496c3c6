import {
  OVERTIME_PRESET_NAMES,
  presetOf,
  presetRules,
} from './overtimePresets';
import { DEFAULT_PAY_RULES } from './payRules';

test.each(OVERTIME_PRESET_NAMES)('%s is known by its rules', name => {
  expect(presetOf(presetRules(name, '2026-03-02'))).toBe(name);
});

test.each([
  ['the defaults are standard', {}, 'standard'],
  ['an unused multiplier is ignored', { doubleTimeMultiplier: 3 }, 'standard'],
  ['a changed rule matches none', { otMultiplier: 2 }, undefined],
])('%s', (_name, change, preset) => {
  expect(presetOf({ ...DEFAULT_PAY_RULES, ...change })).toBe(preset);
});
