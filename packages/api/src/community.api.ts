import { z } from 'zod';
import {
  amountSchema,
  currencySchema,
  localDateSchema,
  RATE_TYPES,
} from '@shiftworth/records';
import { nothing, SMALL_BODY_BYTES, type Endpoint } from './endpoint';

export const SMALLEST_COHORT = 20;

/** Random, and known only to the phone. Hours and pay are stored apart, one under each. */
export const communityIdsSchema = z.strictObject({
  hoursId: z.uuid(),
  payId: z.uuid(),
});

const weeklyFiguresSchema = z.strictObject({
  /** The Monday of a finished week, so that everyone's weeks are the same. */
  week: localDateSchema,
  currency: currencySchema,
  rateType: z.enum(RATE_TYPES),
  hours: z.number().positive().max(168),
  hourlyPay: amountSchema,
});

const percentileSchema = z.int().min(0).max(100);

export type CommunityIds = z.infer<typeof communityIdsSchema>;
export type WeeklyFigures = z.infer<typeof weeklyFiguresSchema>;

export const communityEndpoints = {
  /** An account counts once a week. Sending a week again succeeds and stores nothing. */
  uploadWeekly: {
    access: 'premium',
    maxBytes: SMALL_BODY_BYTES,
    request: weeklyFiguresSchema.extend(communityIdsSchema.shape),
    reply: nothing,
  },
  getPercentiles: {
    access: 'premium',
    maxBytes: SMALL_BODY_BYTES,
    request: weeklyFiguresSchema,
    /** A percentile is the share of the cohort below the figure. */
    reply: z.discriminatedUnion('enough', [
      z.object({ enough: z.literal(false) }),
      z.object({
        enough: z.literal(true),
        members: z.int(),
        hours: percentileSchema,
        hourlyPay: percentileSchema,
      }),
    ]),
  },
  leaveCommunity: {
    access: 'signedIn',
    maxBytes: SMALL_BODY_BYTES,
    request: communityIdsSchema,
    reply: nothing,
  },
} satisfies Record<string, Endpoint>;
