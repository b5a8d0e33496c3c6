/** A stretch of time in milliseconds, up to but not including its end. */
export interface Span {
  start: number;
  end: number;
}

export function lengthOf(spans: readonly Span[]): number {
  return spans.reduce((length, { start, end }) => length + (end - start), 0);
}
