import { useTranslation } from 'react-i18next';
import { useFormat } from '../../providers/FormatProvider';
import { Button, Column, SideBySide, Text } from '../../ui';

interface Props {
  /** Missing while the shift cannot be priced. */
  pay?: number;
  busy: boolean;
  onSave(): void;
}

export function SaveBar({ pay, busy, onSave }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const total = pay === undefined ? '–' : format.money(pay);
  return (
    <SideBySide>
      <Column
        gap="xxs"
        accessible
        aria-live="polite"
        aria-label={`${t('pay.total')}, ${total}`}
      >
        <Text variant="overline" color="muted">
          {t('pay.total')}
        </Text>
        <Text variant="figure" tabular>
          {total}
        </Text>
      </Column>
      <Button label={t('ui.save')} busy={busy} onPress={onSave} />
    </SideBySide>
  );
}
