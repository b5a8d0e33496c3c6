import { useState } from 'react';
import { FlatList } from 'react-native';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { gutter } from '@shiftworth/theme';
import { findCurrencies } from '../i18n/currencies';
import { ChoiceRow, FullPage, Notice, TextField, useBottomInset } from '../ui';

interface Props {
  value: string;
  onPick(code: string): void;
  onClose(): void;
}

export function CurrencyPicker(props: Props) {
  const { t } = useTranslation();
  return (
    <FullPage title={t('job.currency.label')} onClose={props.onClose}>
      <CurrencyList {...props} />
    </FullPage>
  );
}

function CurrencyList({ value, onPick, onClose }: Props) {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const [query, setQuery] = useState('');
  return (
    <FlatList
      data={findCurrencies(query, value)}
      keyExtractor={({ code }) => code}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom }}
      ListHeaderComponent={
        <TextField
          label={t('job.currency.search')}
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChange={setQuery}
        />
      }
      ListEmptyComponent={
        <Notice
          glyph={Search}
          title={t('job.currency.noMatch')}
          message={t('job.currency.noMatchHint')}
        />
      }
      renderItem={({ item }) => (
        <ChoiceRow
          title={item.name}
          detail={item.code}
          chosen={item.code === value}
          onPress={() => {
            onPick(item.code);
            onClose();
          }}
        />
      )}
    />
  );
}
