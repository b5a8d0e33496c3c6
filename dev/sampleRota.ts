import { addDays } from '@shiftworth/pay';
import type { Job, LocalDate, Template } from '@shiftworth/records';
import { layRotation, STARTER_TEMPLATES } from '@shiftworth/reports';
import texts from '../mobile/src/i18n/en/rota.json';

/** Early, Late and Night, a rotation of them, and two weeks of it from `firstDay`. */
export function sampleRota(job: Job, firstDay: LocalDate, zone: string) {
  const templates = STARTER_TEMPLATES.map(({ key, ...times }): Template => ({
    ...times,
    id: key,
    name: texts.starters[key],
    jobId: job.id,
    rateId: job.defaultRateId,
    breaks: [{ afterMin: 240, lengthMin: 30, paid: false }],
  }));
  const rotation = {
    id: 'ward',
    name: 'Ward',
    days: ['early', 'early', 'late', 'late', 'night', null, null, null],
    firstDay,
  };
  let count = 0;
  const planned = layRotation(
    rotation,
    templates,
    { from: firstDay, to: addDays(firstDay, 13) },
    { jobs: [job], zone, isPremium: false, newId: () => `planned-${count++}` },
  );
  return { templates, rotations: [rotation], planned };
}
