import { isCoherent } from '../../mobile/src/store/backup/isCoherent';

/** Holds the indexes against the raw keys, so that a record which no index reaches is noticed. */
export async function expectSound(phone) {
  const { values } = phone.storage;
  const filled = pattern =>
    [...values.keys()]
      .filter(
        key => pattern.test(key) && !['[]', 'null'].includes(values.get(key)),
      )
      .sort();
  const under = pattern =>
    filled(pattern).flatMap(key => JSON.parse(values.get(key)));
  const idsOf = list => list.map(({ id }) => id).sort();

  const records = await phone.records();
  const [{ countByJob }] = under(/^shiftIndex$/);
  const counted = Object.entries(countByJob).flatMap(([jobId, count]) =>
    Array(count).fill(jobId),
  );

  expect(isCoherent(records)).toBe(true);
  expect(idsOf(records.shifts)).toEqual(idsOf(under(/^shifts\//)));
  expect(counted.sort()).toEqual(
    records.shifts.map(({ jobId }) => jobId).sort(),
  );
  expect(under(/^planned\/days$/).map(day => `planned/${day}`)).toEqual(
    filled(/^planned\/\d/),
  );
  expect(idsOf(records.diaryEntries)).toEqual(
    idsOf(under(/^diary\/entries\//)),
  );
}
