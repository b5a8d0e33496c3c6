import { leaveCommunity, rankWeek, storeWeek } from '../services/community';
import type { Routes } from './route';

export const communityRoutes = {
  uploadWeekly: ({ user, body, now }) => storeWeek(user.userId, body, now),
  getPercentiles: ({ body, now }) => rankWeek(body, now),
  leaveCommunity: ({ body }) => leaveCommunity(body),
} satisfies Partial<Routes>;
