import { useState } from 'react';
import { View } from 'react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Coins from 'lucide-react-native/icons/coins';
import { useTranslation } from 'react-i18next';
import { WEEKDAYS, type Settings } from '@shiftworth/records';
import { CurrencyPicker } from '../../components/CurrencyPicker';
import { useAttempt } from '../../hooks/useAttempt';
import { useSettings } from '../../hooks/useSettings';
import { currencyTitle } from '../../i18n/currencies';
import { useFormat } from '../../providers/FormatProvider';
import { useRecordStore } from '../../providers/StoreProvider';
import { changeSettings } from '../../store/settingsActions';
import { ChoiceRow, ListCard, ListRow, Section, Sheet, Text } from '../../ui';

export function RegionSection() {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useRecordStore();
  const attempt = useAttempt();
  const settings = useSettings();
  const [choosing, setChoosing] = useState<'currency' | 'weekStart'>();
  const close = () => setChoosing(undefined);

  function choose(change: Partial<Settings>) {
    close();
    attempt(() => changeSettings(store, change));
  }

  return (
    <Section title={t('settings.region')}>
      <ListCard>
        <ListRow
          glyph={Coins}
          title={t('job.currency.label')}
          detail={currencyTitle(settings.currency)}
          onPress={() => setChoosing('currency')}
        />
        <ListRow
          glyph={Calendar}
          title={t('settings.weekStart')}
          detail={format.weekday(settings.weekStartsOn)}
          onPress={() => setChoosing('weekStart')}
        />
      </ListCard>
      {choosing === 'currency' && (
        <CurrencyPicker
          value={settings.currency}
          onPick={currency => choose({ currency })}
          onClose={close}
        />
      )}
      {choosing === 'weekStart' && (
        <Sheet title={t('settings.weekStart')} onClose={close}>
          <Text color="muted">{t('settings.weekStartHint')}</Text>
          <View role="radiogroup">
            {WEEKDAYS.map(day => (
              <ChoiceRow
                key={day}
                title={format.weekday(day)}
                chosen={day === settings.weekStartsOn}
                onPress={() => choose({ weekStartsOn: day })}
              />
            ))}
          </View>
        </Sheet>
      )}
    </Section>
  );
}
