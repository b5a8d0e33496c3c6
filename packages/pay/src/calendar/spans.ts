/** A stretch of time in milliseconds, up to but not including its end. */
export interface Span {
  start: number;
  end: number;
}

/** Empty, never negative, when the end comes first. */
export function spanOf(start: number, end: number): Span {
  return { start, end: Math.max(start, end) };
}

export function lengthOf(spans: readonly Span[]): number {
  return spans.reduce((length, { start, end }) => length + (end - start), 0);
}

/** What is left of the spans. The cuts may overlap and come in any order. */
export function without(spans: Span[], cuts: readonly Span[]): Span[] {
  return cuts.reduce(cutOut, spans);
}

function cutOut(spans: Span[], cut: Span): Span[] {
  const left: Span[] = [];
  spans.forEach(({ start, end }) => {
    if (start < cut.start) {
      left.push({ start, end: Math.min(end, cut.start) });
    }
    if (cut.end < end) {
      left.push({ start: Math.max(start, cut.end), end });
    }
  });
  return left;
}
