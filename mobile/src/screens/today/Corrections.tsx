import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { openBreakOf, type Shift } from '@shiftworth/records';
import { Chip, ChipStrip, useConfirm } from '../../ui';
import type { Punch } from './useTimeClock';

interface Props {
  openShift: Shift | null;
  onAskWhen(punch: Punch): void;
  onBreakPaid(paid: boolean): void;
  onDiscard(): void;
}

function backdatable(openShift: Shift | null): Punch[] {
  if (!openShift) {
    return ['start'];
  }
  return openBreakOf(openShift)
    ? ['breakEnd', 'breakStart', 'start', 'end']
    : ['start', 'end', 'breakStart'];
}

/** For taps that were forgotten or made by mistake. */
export function Corrections({
  openShift,
  onAskWhen,
  onBreakPaid,
  onDiscard,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const pause = openShift && openBreakOf(openShift);

  async function confirmDiscard() {
    const agreed = await confirm({
      title: t('today.discard.title'),
      message: t('today.discard.message'),
      confirmLabel: t('today.discard.confirm'),
      danger: true,
    });
    if (agreed) {
      onDiscard();
    }
  }

  return (
    <ChipStrip>
      {pause && (
        <Chip
          label={t('today.paidBreak')}
          selected={pause.paid ?? false}
          onPress={() => onBreakPaid(!pause.paid)}
        />
      )}
      {backdatable(openShift).map(punch => (
        <Chip
          key={punch}
          glyph={History}
          label={t(`today.earlier.${punch}.action`)}
          onPress={() => onAskWhen(punch)}
        />
      ))}
      {openShift ? (
        <Chip
          glyph={Trash}
          label={t('today.discard.action')}
          onPress={confirmDiscard}
        />
      ) : (
        <Chip
          glyph={Plus}
          label={t('today.addPastShift')}
          onPress={() => navigation.navigate('ShiftEditor', {})}
        />
      )}
    </ChipStrip>
  );
}
