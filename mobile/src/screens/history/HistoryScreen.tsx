import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { gutter, space } from '@shiftworth/theme';
import { useOpenPremium } from '../../hooks/usePremium';
import { useRetry } from '../../hooks/useRetry';
import { HISTORY_LAYOUTS } from '../../store/rota/historyLayout';
import { IconButton, Screen, Segments, TextField } from '../../ui';
import { HistoryCalendar } from './calendar/HistoryCalendar';
import { FilterSheet } from './FilterSheet';
import { HistoryList } from './list/HistoryList';
import { SavedViewsSheet } from './SavedViewsSheet';
import { useHistory } from './useHistory';

export function HistoryScreen() {
  const { t } = useTranslation();
  const history = useHistory();
  const openPremium = useOpenPremium();
  const [tool, setTool] = useState<'search' | 'filters' | 'views'>();
  const [tries, retry] = useRetry();
  const { layout, range, appliedFilter: filter } = history;
  const Results = layout === 'calendar' ? HistoryCalendar : HistoryList;
  const { words } = filter;
  const showsSearch = tool === 'search' || words !== '';
  // The keyboard leaves little room for matches.
  const isSearchingList = tool === 'search' && layout === 'list';
  const closeTool = () => setTool(undefined);

  function closeSearch() {
    history.changeFilter({ words: '' });
    closeTool();
  }

  return (
    <Screen
      title={t('history.title')}
      scroll={false}
      actions={
        <>
          {showsSearch ? (
            <IconButton
              glyph={X}
              label={t('history.search.close')}
              onPress={closeSearch}
            />
          ) : (
            <IconButton
              glyph={Search}
              label={t('history.search.open')}
              onPress={() => setTool('search')}
            />
          )}
          <IconButton
            glyph={Bookmark}
            label={t('history.views.title')}
            onPress={() => setTool('views')}
          />
          <IconButton
            glyph={ListFilter}
            color={history.isFiltered ? 'accent' : 'text'}
            label={t('history.filter.title')}
            onPress={() => setTool('filters')}
          />
          <IconButton
            glyph={Share}
            label={t('report.title')}
            onPress={() =>
              openPremium({ name: 'Export', params: { range, filter } })
            }
          />
        </>
      }
    >
      {showsSearch && (
        <View style={styles.control}>
          <TextField
            label={t('history.search.label')}
            autoFocus={tool === 'search'}
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="search"
            value={words}
            onChange={text => {
              setTool('search');
              history.changeFilter({ words: text });
            }}
          />
        </View>
      )}
      {layout && !isSearchingList && (
        <View style={styles.control}>
          <Segments
            label={t('history.layout.label')}
            options={HISTORY_LAYOUTS.map(value => ({
              value,
              label: t(`history.layout.${value}`),
            }))}
            value={layout}
            onChange={history.chooseLayout}
          />
        </View>
      )}
      {layout && <Results key={tries} history={history} onRetry={retry} />}
      {tool === 'filters' && (
        <FilterSheet history={history} onClose={closeTool} />
      )}
      {tool === 'views' && (
        <SavedViewsSheet onOpen={history.openView} onClose={closeTool} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: gutter, paddingBottom: space.sm },
});
