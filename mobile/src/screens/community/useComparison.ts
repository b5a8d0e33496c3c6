import { useCallback } from 'react';
import type { Api } from '@shiftworth/api';
import type { DateRange } from '@shiftworth/records';
import { useRequest } from '../../hooks/useRequest';
import { useSlot } from '../../hooks/useSlot';
import { useRecordStore } from '../../providers/StoreProvider';
import { communitySlot } from '../../store/community/communitySlot';
import { readWeeklyFigures } from '../../store/community/readWeeklyFigures';
import type { SlotReader } from '../../store/core/slot';

export type Comparison = Awaited<ReturnType<typeof compare>>;

export function useComparison(api: Api, { from, to }: DateRange) {
  const store = useRecordStore();
  // The user's own week joins the group, and may be the one that completes it.
  const sentWeek = useSlot(communitySlot)?.sentWeek;
  const request = useCallback(
    () => compare(store, api, { from, to }),
    [store, api, from, to],
  );
  return useRequest(request, sentWeek);
}

async function compare(reader: SlotReader, api: Api, week: DateRange) {
  const figures = await readWeeklyFigures(reader, week);
  if (typeof figures === 'string') {
    return figures;
  }
  const percentiles = await api('getPercentiles', figures);
  return percentiles.enough ? { figures, percentiles } : 'tooFew';
}
