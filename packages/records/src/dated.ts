import type { LocalDate } from './fields';

/** One version of something that changes over time. The first has no date. */
export interface Dated {
  from: LocalDate | null;
}

/** Versions in date order. There is always a first one. */
export type Versions<T extends Dated> = [T, ...T[]];

export function inForce<T extends Dated>(
  versions: Versions<T>,
  date: LocalDate,
): T {
  return versions.reduce((current, version) =>
    version.from !== null && version.from <= date ? version : current,
  );
}

/**
 * Applies a change from a date on, or to every version when `from` is null.
 * Fields that the change does not name keep their own history.
 */
export function revise<T extends Dated>(
  versions: Versions<T>,
  change: Partial<Omit<T, 'from'>>,
  from: LocalDate | null,
): Versions<T> {
  const [first, ...later] = versions;
  const changed = (version: T): T => ({ ...version, ...change });
  if (from === null) {
    return [changed(first), ...later.map(changed)];
  }
  return [
    first,
    ...later.filter(version => version.from !== null && version.from < from),
    changed({ ...inForce(versions, from), from }),
    ...later
      .filter(version => version.from !== null && version.from > from)
      .map(changed),
  ];
}

/** The fields of `after` that differ from those of `before`. */
export function changedFields<T extends object>(
  before: T,
  after: T,
): Partial<T> {
  const changed: Partial<T> = {};
  for (const field in after) {
    if (JSON.stringify(before[field]) !== JSON.stringify(after[field])) {
      changed[field] = after[field];
    }
  }
  return changed;
}

/** Makes again, in `revised`, the changes that `original` has coming after a date. */
export function keepComingChanges<T extends Dated>(
  revised: Versions<T>,
  original: Versions<T>,
  after: LocalDate,
): Versions<T> {
  let result = revised;
  let previous = original[0];
  for (const version of original) {
    if (version.from !== null && version.from > after) {
      result = revise(
        result,
        changedFields({ ...previous, from: version.from }, version),
        version.from,
      );
    }
    previous = version;
  }
  return result;
}
