import type { Job, LocalDate } from '@shiftworth/records';

export interface StatsCardProps {
  /** The jobs that the filter lets through. */
  jobs: Job[];
  today: LocalDate;
  onRetry(): void;
}
