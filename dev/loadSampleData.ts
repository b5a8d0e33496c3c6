import { addDays, localDateOf } from '@shiftworth/pay';
import { jobColors } from '@shiftworth/theme';
import type { Services } from '../mobile/src/services';
import { aJob, aShift } from '../test/builders';
import { sampleRota } from './sampleRota';
import { sampleShifts } from './sampleShifts';
import { storeRecords } from './storeRecords';

/** Replaces everything with a year of a hospital rota, a second job on days off and two planned weeks. */
export async function loadSampleData(services: Services): Promise<void> {
  const { storage, clock, locale } = services;
  const zone = clock.zone();
  const today = localDateOf(clock.now(), zone);
  const lastDate = addDays(today, -2);
  const rules = { weekStartsOn: locale.weekStartsOn };
  const hospital = aJob({
    id: 'hospital',
    name: 'St Mary’s Hospital',
    color: jobColors.blue,
    rate: 21.4,
    rules,
  });
  const cafe = aJob({
    id: 'cafe',
    name: 'Harbour Café',
    color: jobColors.orange,
    rate: 13.5,
    rules,
  });
  const cafeShifts = Array.from({ length: 20 }, (_, turn) =>
    aShift({
      jobId: cafe.id,
      date: addDays(lastDate, -6 - 16 * turn),
      from: '10:00',
      to: '15:00',
      zone,
    }),
  );
  await storage.clear();
  await storeRecords(services, {
    settings: locale,
    jobs: [hospital, cafe],
    shifts: [
      ...sampleShifts({ job: hospital, count: 280, lastDate, zone }),
      ...cafeShifts,
    ],
    ...sampleRota(hospital, addDays(today, 1), zone),
  });
}
