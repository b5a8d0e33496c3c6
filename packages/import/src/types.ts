import type {
  DateRange,
  FinishedShift,
  Instant,
  Job,
  LocalDate,
  Shift,
  ShiftProblem,
} from '@shiftworth/records';

export const COLUMN_ROLES = [
  'date',
  'start',
  'end',
  'endDate',
  'break',
  'breakStart',
  'breakEnd',
  'duration',
  'job',
  'rate',
  'note',
  'ignore',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

export interface Column {
  /** Empty when the file has no header. */
  heading: string;
  samples: string[];
  role: ColumnRole;
}

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface Answers {
  dateOrder?: DateOrder;
  /** The year of the file's first date that has none. */
  year?: number;
  /** A role for each column. A second `start` and `end` are a second stretch of work. */
  columns?: ColumnRole[];
  /** From a job's name in the file ('' when it names none) to a job's id, or 'new'. */
  jobs?: Record<string, string>;
}

export interface ImportContext {
  zone: string;
  now: Instant;
  weekStartsOn: number;
  jobs: Job[];
  newId: () => string;
  /** The name of a new job for rows that name none. */
  unnamedJob?: string;
  /** Rows that start later are skipped, since they cannot have been worked. */
  latestStart?: Instant;
  /** The stored shifts that may touch these days, and the open one. */
  shiftsAround: (range: DateRange) => Promise<Shift[]>;
}

export type Question =
  | {
      ask: 'dateOrder';
      example: string;
      dayFirst: LocalDate;
      monthFirst: LocalDate;
    }
  | { ask: 'year'; example: string; suggested: number }
  | { ask: 'columns'; columns: Column[] };

export type SkipReason =
  | ShiftProblem['code']
  | 'inFuture'
  | 'alreadyStored'
  | 'duplicate'
  | 'badDate'
  | 'badTime'
  | 'missingTime'
  | 'unclearTime'
  | 'badBreak'
  | 'badRate'
  | 'durationMismatch';

export interface SkippedRow {
  /** The line of the file on which the row begins, from 1. */
  line: number;
  reason: SkipReason;
}

export interface PreviewJob {
  /** The job's name in the file, or '' when it names none. */
  fileName: string;
  job: Job;
  isNew: boolean;
  /** Whether the file gives a rate for it. A new job without one pays 0. */
  hasRate: boolean;
  shiftCount: number;
}

export interface Preview {
  /** Oldest first. */
  shifts: FinishedShift[];
  jobs: PreviewJob[];
  workedMin: number;
  skipped: SkippedRow[];
  columns: Column[];
}
