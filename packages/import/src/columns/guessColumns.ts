import { kindOf, type CellKind } from '../cells/kindOf';
import type { Column, ColumnRole } from '../types';
import { meaningOf, namesShift } from './columnNames';
import type { Table } from './findTable';

interface Candidate extends Column {
  /** What most of its values look like. */
  kind?: CellKind;
  rank: number;
}

const SAMPLES_SHOWN = 3;
const SINGLE_ROLES: ColumnRole[] = [
  'date',
  'endDate',
  'duration',
  'job',
  'rate',
];
const PLAIN_LAYOUTS = [
  'date clock clock',
  'dateAndClock dateAndClock',
  'date range',
];

/** Roles by the user's answer, else by the headings, else by the values. */
export function guessColumns(
  table: Table,
  answer?: ColumnRole[],
): { columns: Column[]; isSure: boolean } {
  const named = withoutRivals(candidatesOf(table));
  if (answer) {
    const chosen = named.map((column, index) => ({
      ...column,
      role: answer[index] ?? 'ignore',
    }));
    return result(chosen, isComplete(chosen));
  }
  if (isComplete(named)) {
    return result(named, !hasUnreadPair(named));
  }
  const completed = completedByValues(named);
  const isPlain =
    table.headings.length === 0
      ? hasPlainLayout(named)
      : completed.some(holdsWholeShift);
  return result(completed, isPlain && isComplete(completed));
}

function hasPlainLayout(columns: Candidate[]): boolean {
  return PLAIN_LAYOUTS.includes(
    columns.flatMap(({ kind }) => kind ?? []).join(' '),
  );
}

function holdsWholeShift({ role, kind, heading }: Candidate): boolean {
  return role === 'start' && kind === 'range' && namesShift(heading);
}

function result(candidates: Candidate[], isSure: boolean) {
  const columns = candidates.map(({ heading, samples, role }) => ({
    heading,
    samples,
    role,
  }));
  return { columns, isSure };
}

function candidatesOf({ headings, samples }: Table): Candidate[] {
  const length = Math.max(
    headings.length,
    ...samples.map(({ cells }) => cells.length),
  );
  return Array.from({ length }, (_, index) => {
    const heading = headings[index]?.trim() ?? '';
    const values = samples.flatMap(({ cells }) => cells[index]?.trim() || []);
    const kind = commonest(values.map(kindOf));
    const { role = 'ignore', rank = 0 } = meaningOf(heading) ?? {};
    return {
      heading,
      samples: values.slice(0, SAMPLES_SHOWN),
      role: roleFitting(role, kind),
      kind,
      rank,
    };
  });
}

function commonest(kinds: CellKind[]): CellKind | undefined {
  const countOf = (kind: CellKind) =>
    kinds.filter(other => other === kind).length;
  return [...new Set(kinds)].sort((a, b) => countOf(b) - countOf(a))[0];
}

/** "Start" may head dates, and "Hours" may head `9:00 - 17:00`. */
function roleFitting(role: ColumnRole, kind?: CellKind): ColumnRole {
  if (kind === 'date' && (role === 'start' || role === 'end')) {
    return role === 'start' ? 'date' : 'endDate';
  }
  return kind === 'range' && role === 'duration' ? 'start' : role;
}

function withoutRivals(columns: Candidate[]): Candidate[] {
  const bestFirst = [...columns].sort(
    (a, b) => Number(!a.kind) - Number(!b.kind) || a.rank - b.rank,
  );
  return columns.map(column =>
    SINGLE_ROLES.includes(column.role) &&
    column !== bestFirst.find(({ role }) => role === column.role)
      ? { ...column, role: 'ignore' }
      : column,
  );
}

function isComplete(columns: Candidate[]): boolean {
  const withRole = (wanted: ColumnRole) =>
    columns.filter(({ role }) => role === wanted);
  const starts = withRole('start');
  const hasDates =
    withRole('date').length > 0 || starts[0]?.kind === 'dateAndClock';
  const endsNeeded = starts.filter(({ kind }) => kind !== 'range').length;
  return starts.length > 0 && hasDates && withRole('end').length === endsNeeded;
}

/** Two more columns of times may be a break or more work, and no duration would show it. */
function hasUnreadPair(columns: Candidate[]): boolean {
  const unread = columns.filter(
    ({ role, kind, samples }) =>
      role === 'ignore' && kind === 'clock' && samples[0]?.includes(':'),
  );
  return unread.length >= 2 && columns.every(({ role }) => role !== 'duration');
}

function completedByValues(named: Candidate[]): Candidate[] {
  const columns = named.map(column => ({ ...column }));
  function fill(wanted: ColumnRole, kinds: CellKind[]) {
    const free = columns.find(
      ({ role, kind }) => role === 'ignore' && kind && kinds.includes(kind),
    );
    if (free && columns.every(({ role }) => role !== wanted)) {
      free.role = wanted;
    }
  }
  fill('date', ['date']);
  fill('start', ['clock', 'dateAndClock', 'range']);
  if (!isComplete(columns)) {
    fill('end', ['clock', 'dateAndClock']);
  }
  return columns;
}
