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
