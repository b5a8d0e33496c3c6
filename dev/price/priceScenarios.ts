import { priceShifts, roundMoney, totalsOf } from '@shiftworth/pay';
import { z } from 'zod';
import { recordsOf } from './recordsOf';
import { scenarioSchema, type Scenario } from './scenario';

interface Answer {
  name: string;
  workedMin: number;
  otMin: number;
  nightMin: number;
  pay: string;
}

/** No scenario has an open shift, so the time changes nothing. */
const NOW = 0;

/** Prices a scenario file's text. A bad scenario does not stop the others. */
export function priceScenarios(json: string) {
  const list: unknown = JSON.parse(json);
  if (!Array.isArray(list)) {
    throw new Error('Expected a list of scenarios');
  }
  const answers: Answer[] = [];
  const problems: string[] = [];
  list.forEach((entry, index) => {
    const parsed = scenarioSchema.safeParse(entry);
    if (parsed.success) {
      answers.push(answerTo(parsed.data));
    } else {
      problems.push(
        `Scenario ${index + 1} was not priced:\n${z.prettifyError(parsed.error)}`,
      );
    }
  });
  return { answers, problems };
}

function answerTo(scenario: Scenario): Answer {
  const { job, shifts } = recordsOf(scenario);
  const totals = totalsOf(priceShifts([job], shifts, NOW));
  return {
    name: scenario.name,
    workedMin: withoutNoise(totals.workedMin),
    otMin: withoutNoise(totals.otMin),
    nightMin: withoutNoise(totals.nightMin),
    pay: roundMoney(totals.pay, 2).toFixed(2),
  };
}

function withoutNoise(minutes: number): number {
  return Number(minutes.toFixed(6));
}
