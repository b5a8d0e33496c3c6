const PLAIN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_BY_COMMA = /^-?[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/;
const GROUPED_BY_POINT = /^-?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;

/**
 * Reads a number as people type it, or gives NaN. `12,50` and `12.50` are the
 * same everywhere. Only a number like `2,500` depends on the writer's own
 * decimal separator.
 */
export function parseDecimal(typed: string, decimalSeparator: string): number {
  const text = typed.trim().replace(/[\s'’](?=\d{3}(\D|$))/g, '');
  const isPlain = PLAIN.test(text);
  if (isPlain && text.includes(decimalSeparator)) {
    return Number(text.replace(',', '.'));
  }
  if (GROUPED_BY_COMMA.test(text)) {
    return Number(text.replaceAll(',', ''));
  }
  if (GROUPED_BY_POINT.test(text)) {
    return Number(text.replaceAll('.', '').replace(',', '.'));
  }
  return isPlain ? Number(text.replace(',', '.')) : NaN;
}
