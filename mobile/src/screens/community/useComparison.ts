import { useEffect, useState } from 'react';
import type { Api } from '@shiftworth/api';
import type { DateRange } from '@shiftworth/records';
import { useSlot, type Loadable } from '../../hooks/useSlot';
import { useRecordStore } from '../../providers/StoreProvider';
import { communitySlot } from '../../store/community/communitySlot';
import { readWeeklyFigures } from '../../store/community/readWeeklyFigures';
import type { SlotReader } from '../../store/core/slot';

export type Comparison = Awaited<ReturnType<typeof compare>>;

const LOADING = { data: undefined, error: undefined };

export function useComparison(api: Api, { from, to }: DateRange) {
  const store = useRecordStore();
  // The user's own week joins the group, and may be the one that completes it.
  const sentWeek = useSlot(communitySlot)?.sentWeek;
  const [tries, setTries] = useState(0);
  const [state, setState] = useState<Loadable<Comparison>>(LOADING);

  useEffect(() => {
    let isWanted = true;
    compare(store, api, { from, to }).then(
      data => isWanted && setState({ data, error: undefined }),
      error => isWanted && setState({ data: undefined, error }),
    );
    return () => {
      isWanted = false;
    };
  }, [store, api, from, to, sentWeek, tries]);

  function onRetry() {
    setState(LOADING);
    setTries(tries + 1);
  }

  return { ...state, onRetry };
}

async function compare(reader: SlotReader, api: Api, week: DateRange) {
  const figures = await readWeeklyFigures(reader, week);
  if (typeof figures === 'string') {
    return figures;
  }
  const percentiles = await api('getPercentiles', figures);
  return percentiles.enough ? { figures, percentiles } : 'tooFew';
}
