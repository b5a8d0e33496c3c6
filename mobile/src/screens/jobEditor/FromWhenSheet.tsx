import { useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { LocalDate } from '@shiftworth/records';
import { useToday } from '../../hooks/useNow';
import { Button, ChoiceRow, DateTimeField, Sheet } from '../../ui';

const CHOICES = ['today', 'date', 'always'] as const;

interface Props {
  /** Null is all shifts. */
  onChoose(from: LocalDate | null): void;
  onClose(): void;
}

export function FromWhenSheet({ onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const today = useToday();
  const [chosen, setChosen] = useState<(typeof CHOICES)[number]>('today');
  const [date, setDate] = useState(today);
  const from = { today, date, always: null }[chosen];
  return (
    <Sheet title={t('jobs.fromWhen.title')} onClose={onClose}>
      <View role="radiogroup">
        {CHOICES.map(choice => (
          <ChoiceRow
            key={choice}
            title={t(`jobs.fromWhen.${choice}`)}
            detail={t(`jobs.fromWhen.${choice}Hint`)}
            chosen={choice === chosen}
            onPress={() => setChosen(choice)}
          />
        ))}
      </View>
      {chosen === 'date' && (
        <DateTimeField
          mode="date"
          label={t('jobs.fromWhen.firstDay')}
          value={date}
          onChange={setDate}
        />
      )}
      <Button label={t('jobs.fromWhen.apply')} onPress={() => onChoose(from)} />
    </Sheet>
  );
}
