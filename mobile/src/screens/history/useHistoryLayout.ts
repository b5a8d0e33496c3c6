import { useAttempt } from '../../hooks/useAttempt';
import { useSlots } from '../../hooks/useSlot';
import { useRecordStore } from '../../providers/StoreProvider';
import {
  chooseHistoryLayout,
  historyLayoutSlot,
  type HistoryLayout,
} from '../../store/rota/historyLayout';

const SLOTS = [historyLayoutSlot];

/** The layout is undefined until it has been read. One that cannot be read must not hide the shifts. */
export function useHistoryLayout() {
  const store = useRecordStore();
  const attempt = useAttempt();
  const { data, error } = useSlots(SLOTS);
  const layout = error === undefined ? data?.[0] : historyLayoutSlot.empty;
  const choose = (chosen: HistoryLayout) =>
    attempt(() => chooseHistoryLayout(store, chosen));
  return [layout, choose] as const;
}
