export { emailSchema, signInCodeSchema } from './account.api';
export * from './ApiError';
export { BACKUP_LIMITS, type BackupSummary } from './backup.api';
export {
  communityIdsSchema,
  SMALLEST_COHORT,
  type CommunityIds,
  type WeeklyFigures,
} from './community.api';
export { connectApi } from './connectApi';
export type { Endpoint } from './endpoint';
export * from './endpoints';
