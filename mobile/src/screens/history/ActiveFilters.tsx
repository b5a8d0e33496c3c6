import { useState } from 'react';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { jobOf, type ShiftFilter } from '@shiftworth/records';
import { isSameFilter } from '@shiftworth/reports';
import { toggled } from '../../components/filters/toggled';
import { NameDialog } from '../../components/NameDialog';
import { useLoadedSlot } from '../../hooks/useLoadedSlot';
import { useSlot } from '../../hooks/useSlot';
import { useFormat } from '../../providers/FormatProvider';
import { useRecordStore } from '../../providers/StoreProvider';
import { jobsSlot } from '../../store/slots';
import { savedViewsSlot, saveView } from '../../store/viewActions';
import { Chip, ChipStrip } from '../../ui';
import type { History } from './useHistory';

/** The filters in force, led by their view's name or an offer to save them as one. */
export function ActiveFilters({ history }: { history: History }) {
  const { t } = useTranslation();
  const store = useRecordStore();
  const [naming, setNaming] = useState(false);
  const { filter } = history;
  const grouping = history.period.unit;
  const payJobId = history.payJob?.id;
  const parts = useFilterParts(filter);
  const { data: views } = useLoadedSlot(savedViewsSlot);
  const openView = views?.find(
    view =>
      view.grouping === grouping &&
      view.payJobId === payJobId &&
      isSameFilter(view.filter, filter),
  );
  return (
    <>
      <ChipStrip>
        {openView ? (
          <Chip selected label={openView.name} onPress={history.clearFilter} />
        ) : (
          <Chip
            glyph={BookmarkPlus}
            label={t('history.views.save')}
            onPress={() => setNaming(true)}
          />
        )}
        {parts.map(({ key, name, without }) => (
          <Chip
            key={key}
            glyph={X}
            label={name}
            spokenLabel={t('history.filter.remove', { name })}
            onPress={() => history.changeFilter(without)}
          />
        ))}
      </ChipStrip>
      {naming && (
        <NameDialog
          label={t('history.views.name')}
          placeholder={t('history.views.namePlaceholder')}
          title={t('history.views.save')}
          takenNames={views?.map(({ name }) => name)}
          onSave={name => saveView(store, { name, grouping, payJobId, filter })}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}

interface FilterPart {
  key: string;
  name: string;
  without: Partial<ShiftFilter>;
}

function useFilterParts({ dates, jobIds, types }: ShiftFilter): FilterPart[] {
  const { t } = useTranslation();
  const format = useFormat();
  const jobs = useSlot(jobsSlot);
  const choices = [
    ...jobIds.map(id => ({
      key: id,
      name: jobOf(jobs, id)?.name ?? t('history.filter.deletedJob'),
      without: { jobIds: toggled(jobIds, id) },
    })),
    ...types.map(type => ({
      key: type,
      name: t(`shift.types.${type}`),
      without: { types: toggled(types, type) },
    })),
  ];
  if (dates === 'period') {
    return choices;
  }
  const name = dates === 'all' ? t('history.allTime') : format.range(dates);
  return [{ key: 'dates', name, without: { dates: 'period' } }, ...choices];
}
