import { FieldPath, Timestamp, type Query } from 'firebase-admin/firestore';
import {
  ApiError,
  SMALLEST_COHORT,
  type CommunityIds,
  type ReplyOf,
  type WeeklyFigures,
} from '@shiftworth/api';
import { addDays, DAY, HOUR, weekdayOf } from '@shiftworth/pay';
import type { Instant, LocalDate } from '@shiftworth/records';
import { accountOf, requireAccount } from './accounts';
import { collection, transact } from './database';

const MONDAY = 1;
const KEPT_FOR = 28 * DAY;
/** A week ends this much earlier in the first time zone than in UTC. */
const EARLIEST_ZONE = 14 * HOUR;

const HOURS = {
  path: 'communityHours',
  id: 'hoursId',
  figure: 'hours',
} as const;
const PAY = { path: 'communityPay', id: 'payId', figure: 'hourlyPay' } as const;
const MEASURES = [HOURS, PAY];

type Upload = WeeklyFigures & CommunityIds;

export async function storeWeek(
  userId: string,
  upload: Upload,
  now: Instant,
): Promise<void> {
  checkWeek(upload.week, now);
  await transact(async transaction => {
    const { communityWeeks = [] } = await requireAccount(transaction, userId);
    if (communityWeeks.includes(upload.week)) {
      return;
    }
    const recent = communityWeeks.filter(week => now < expiryOf(week));
    transaction.update(accountOf(userId), {
      communityWeeks: [...recent, upload.week],
    });
    for (const { ref, record } of communityRecordsOf(upload)) {
      transaction.set(ref, record);
    }
  });
}

export function communityRecordsOf(upload: Upload) {
  const { week, currency, rateType } = upload;
  // Counted from the week, since a time of upload would pair hours with pay.
  const expiresAt = Timestamp.fromMillis(expiryOf(week));
  return MEASURES.map(({ path, id, figure }) => ({
    ref: collection(path).doc(`${upload[id]}_${week}`),
    record: { week, currency, rateType, [figure]: upload[figure], expiresAt },
  }));
}

export async function rankWeek(
  figures: WeeklyFigures,
  now: Instant,
): Promise<ReplyOf<'getPercentiles'>> {
  checkWeek(figures.week, now);
  const [hours, pay] = await Promise.all([
    rank(HOURS, figures),
    rank(PAY, figures),
  ]);
  return hours && pay
    ? {
        enough: true,
        members: hours.members,
        hours: hours.percentile,
        hourlyPay: pay.percentile,
      }
    : { enough: false };
}

export async function leaveCommunity(ids: CommunityIds): Promise<void> {
  for (const { path, id } of MEASURES) {
    const records = await collection(path)
      .orderBy(FieldPath.documentId())
      .startAt(`${ids[id]}_`)
      .endAt(`${ids[id]}_~`)
      .get();
    await Promise.all(records.docs.map(({ ref }) => ref.delete()));
  }
}

async function rank(
  { path, figure }: (typeof MEASURES)[number],
  figures: WeeklyFigures,
) {
  const cohort = collection(path)
    .where('week', '==', figures.week)
    .where('currency', '==', figures.currency)
    .where('rateType', '==', figures.rateType);
  const [below, others] = await Promise.all([
    countOf(cohort.where(figure, '<', figures[figure])),
    countOf(cohort.where(figure, '>=', figures[figure])),
  ]);
  const members = below + others;
  return members < SMALLEST_COHORT
    ? null
    : { members, percentile: Math.round((100 * below) / members) };
}

async function countOf(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}

function checkWeek(week: LocalDate, now: Instant): void {
  const finished = now >= endOf(week) - EARLIEST_ZONE;
  if (weekdayOf(week) !== MONDAY || !finished || now >= expiryOf(week)) {
    throw new ApiError(
      'badRequest',
      'week: not the Monday of a week that ended in the last 28 days',
    );
  }
}

function endOf(week: LocalDate): Instant {
  return Date.parse(addDays(week, 7));
}

function expiryOf(week: LocalDate): Instant {
  return endOf(week) + KEPT_FOR;
}
