import {
  SMALLEST_COHORT,
  type CommunityIds,
  type WeeklyFigures,
} from '@shiftworth/api';
import type { LocalDate } from '@shiftworth/records';
import type { Handlers } from './handlers';

export function createMemoryCommunity() {
  const records = new Set<WeeklyFigures & Partial<CommunityIds>>();

  function handlersForAccount(): Handlers<
    'uploadWeekly' | 'getPercentiles' | 'leaveCommunity'
  > {
    const countedWeeks = new Set<LocalDate>();
    return {
      uploadWeekly(record) {
        if (!countedWeeks.has(record.week)) {
          countedWeeks.add(record.week);
          records.add(record);
        }
        return {};
      },
      getPercentiles(own) {
        const cohort = [...records].filter(other => isPeer(own, other));
        const percentileOf = (figure: 'hours' | 'hourlyPay') => {
          const below = cohort.filter(other => other[figure] < own[figure]);
          return Math.round((100 * below.length) / cohort.length);
        };
        return cohort.length < SMALLEST_COHORT
          ? { enough: false }
          : {
              enough: true,
              members: cohort.length,
              hours: percentileOf('hours'),
              hourlyPay: percentileOf('hourlyPay'),
            };
      },
      leaveCommunity({ hoursId, payId }) {
        for (const record of records) {
          if (record.hoursId === hoursId && record.payId === payId) {
            records.delete(record);
          }
        }
        return {};
      },
    };
  }

  return { records, handlersForAccount };
}

function isPeer(a: WeeklyFigures, b: WeeklyFigures): boolean {
  return (
    a.week === b.week && a.currency === b.currency && a.rateType === b.rateType
  );
}
