import type { TFunction } from 'i18next';
import type { Cause, Verdict } from '@shiftworth/reports';
import type { Format } from '../../i18n/format';

const MOST_SHIFTS_NAMED = 3;

/** The sentences under a verdict. */
export function explainVerdict(
  verdict: Verdict,
  t: TFunction,
  format: Format,
): string[] {
  const { check, owed, missingMin } = verdict;
  const sentences = explainPay(verdict, t, format);
  if (missingMin === 0) {
    sentences.push(t('payslip.verdict.hoursMatch'));
  } else if (missingMin !== null) {
    const key = missingMin > 0 ? 'fewerHours' : 'moreHours';
    const time = format.duration(Math.abs(missingMin));
    sentences.push(t(`payslip.verdict.${key}`, { time }));
  }
  if (owed > 0 && check.settledAmount > 0) {
    sentences.push(
      t('payslip.verdict.partlySettled', {
        settled: format.money(check.settledAmount),
        owed: format.money(owed),
      }),
    );
  }
  return sentences;
}

function explainPay(
  { status, gap, causes }: Verdict,
  t: TFunction,
  format: Format,
): string[] {
  if (status === 'matches') {
    return gap > 0
      ? [t('payslip.verdict.rounding', { gap: format.money(gap) })]
      : [];
  }
  if (status === 'extra') {
    return [t('payslip.verdict.extraHint')];
  }
  return causes.length > 0
    ? causes.map(cause => explainCause(cause, t, format))
    : [t('payslip.verdict.noCause')];
}

function explainCause(cause: Cause, t: TFunction, format: Format): string {
  switch (cause.type) {
    case 'line':
      return t('payslip.cause.line', { name: format.lineName(cause.line) });
    case 'lines': {
      const names = new Set(cause.lines.map(line => format.lineName(line)));
      return t('payslip.cause.lines', { names: [...names].join(' + ') });
    }
    case 'overtimeExtra':
      return t('payslip.cause.overtimeExtra');
    case 'shift': {
      const count = cause.shifts.length;
      const days = cause.shifts.map(({ date }) => format.day(date)).join(' / ');
      return count > MOST_SHIFTS_NAMED
        ? t('payslip.cause.anyShift', { count })
        : t('payslip.cause.shift', { count, days });
    }
  }
}
