import { addDays, HOUR, instantAt, MINUTE, SECOND } from '@shiftworth/pay';
import type { Job, LocalDate, Shift } from '@shiftworth/records';

interface SampleOptions {
  job: Job;
  count: number;
  /** The newest shift starts on this day, and may end on the next. */
  lastDate: LocalDate;
  zone: string;
  seed?: number;
}

type Random = () => number;

const EARLY = { type: 'normal', from: '06:00' } as const;
const LATE = { type: 'normal', from: '14:00' } as const;
const NIGHT = { type: 'night', from: '22:00' } as const;

/** Newest day first. A day off follows the nights, so no two shifts overlap. */
const ROTA = [NIGHT, NIGHT, LATE, LATE, EARLY, EARLY, null, null];

const NOTES = ['Covered for Sam', 'Stock take', 'Late handover'];

/** A rotating worker's history, oldest first. The same seed gives the same one. */
export function sampleShifts({
  job,
  count,
  lastDate,
  zone,
  seed = 1,
}: SampleOptions): Shift[] {
  const random = seededRandom(seed);
  const shifts: Shift[] = [];
  for (let daysAgo = 0; shifts.length < count; daysAgo++) {
    const turn = ROTA[daysAgo % ROTA.length];
    if (turn) {
      const date = addDays(lastDate, -daysAgo);
      const due = instantAt(date, turn.from, zone);
      const overrun = random() < 0.25 ? 3 * HOUR : 10 * MINUTE;
      const end = due + 8 * HOUR + upTo(overrun, random);
      const lunch = due + 3 * HOUR + upTo(2 * HOUR, random);
      const id = `${job.id}-${date}`;
      shifts.push({
        id,
        jobId: job.id,
        rateId: job.defaultRateId,
        start: due - upTo(10 * MINUTE, random),
        end,
        zone,
        type: turn.type,
        note: NOTES[Math.floor(random() * 20)] ?? '',
        breaks: [{ id: `${id}-lunch`, start: lunch, end: lunch + 30 * MINUTE }],
        updatedAt: end,
      });
    }
  }
  return shifts.reverse();
}

function upTo(longest: number, random: Random): number {
  return Math.floor((random() * longest) / SECOND) * SECOND;
}

/** Park and Miller's generator, since `Math.random` takes no seed. */
function seededRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}
