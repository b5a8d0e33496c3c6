import { useAttempt } from '../../hooks/useAttempt';
import { useLoadedSlot } from '../../hooks/useLoadedSlot';
import { useRecordStore } from '../../providers/StoreProvider';
import {
  chooseHistoryLayout,
  historyLayoutSlot,
  type HistoryLayout,
} from '../../store/rota/historyLayout';

/** The layout is undefined until it has been read. One that cannot be read must not hide the shifts. */
export function useHistoryLayout() {
  const store = useRecordStore();
  const attempt = useAttempt();
  const { data, error } = useLoadedSlot(historyLayoutSlot);
  const layout = error === undefined ? data : historyLayoutSlot.empty;
  const choose = (chosen: HistoryLayout) =>
    attempt(() => chooseHistoryLayout(store, chosen));
  return [layout, choose] as const;
}
