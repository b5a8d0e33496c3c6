export const STARTER_TEMPLATES = [
  { key: 'early', start: '06:00', lengthMin: 8 * 60, type: 'normal' },
  { key: 'late', start: '14:00', lengthMin: 8 * 60, type: 'normal' },
  { key: 'night', start: '22:00', lengthMin: 8 * 60, type: 'night' },
] as const;

const LONG_DAY = {
  key: 'day',
  start: '07:00',
  lengthMin: 12 * 60,
  type: 'normal',
} as const;
const DUTY = {
  key: 'duty',
  start: '08:00',
  lengthMin: 24 * 60,
  type: 'h24',
} as const;

/** In a cycle, x is a day on. */
export const STARTER_ROTATIONS = [
  { key: 'fourOnFourOff', cycle: 'xxxx----', template: LONG_DAY },
  { key: 'twoTwoThree', cycle: 'xx--xxx--xx---', template: LONG_DAY },
  { key: 'oneInThree', cycle: 'x--', template: DUTY },
] as const;

export type StarterRotation = (typeof STARTER_ROTATIONS)[number];
export type StarterTemplate =
  (typeof STARTER_TEMPLATES)[number] | StarterRotation['template'];
