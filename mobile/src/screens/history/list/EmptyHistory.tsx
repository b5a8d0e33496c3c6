import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { dateOfShift } from '@shiftworth/pay';
import { useAttempt } from '../../../hooks/useAttempt';
import { useRecordStore } from '../../../providers/StoreProvider';
import { latestShift } from '../../../store/latestShift';
import { Button, Notice } from '../../../ui';
import type { History } from '../useHistory';

/** Says why the list is empty, and offers the way on. */
export function EmptyHistory({ history }: { history: History }) {
  const { t } = useTranslation();
  const store = useRecordStore();
  const attempt = useAttempt();

  async function goToLatest() {
    const shift = await latestShift(store);
    if (shift) {
      history.period.goTo(dateOfShift(shift));
    }
  }

  if (!history.hasShifts) {
    return (
      <Notice
        glyph={CalendarDays}
        title={t('history.empty.none')}
        message={t('history.empty.noneHint')}
      >
        <Button
          glyph={Plus}
          label={t('history.add')}
          onPress={history.addShift}
        />
      </Notice>
    );
  }
  if (history.isFiltered) {
    return (
      <Notice
        glyph={SearchX}
        title={t('history.empty.noMatch')}
        message={t('history.empty.noMatchHint')}
      >
        {history.filter.dates !== 'all' && (
          <Button
            label={t('history.search.allTime')}
            onPress={() => history.changeFilter({ dates: 'all' })}
          />
        )}
        <Button
          look="soft"
          label={t('history.filter.clear')}
          onPress={history.clearFilter}
        />
      </Notice>
    );
  }
  return (
    <Notice glyph={CalendarDays} title={t('history.empty.period')}>
      <Button
        look="soft"
        label={t('history.empty.latest')}
        onPress={() => attempt(goToLatest)}
      />
    </Notice>
  );
}
