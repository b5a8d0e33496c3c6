import type { ComponentType } from 'react';
import type { ParseKeys, TFunction } from 'i18next';
import type { JobForm } from '@shiftworth/records';
import type { Format } from '../../../i18n/format';
import type { Glyph } from '../../../ui';

/** A group of pay rules: one row with a plain summary, which opens a page of fields. */
export interface RuleGroup {
  titleKey: ParseKeys;
  glyph: Glyph;
  fields: (keyof JobForm)[];
  Fields: ComponentType;
  summarise(form: JobForm, t: TFunction, format: Format): string;
  /** Without it, the group applies to every job. */
  appliesTo?(form: JobForm): boolean;
}

/** The parts that apply, on one line. */
export function summaryOf(
  parts: (string | false)[],
  whenEmpty: string,
): string {
  return parts.filter(Boolean).join(' · ') || whenEmpty;
}
