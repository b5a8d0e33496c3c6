import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { isWithin } from '@shiftworth/pay';
import type { DateRange, Template } from '@shiftworth/records';
import { TemplateChip } from '../../../components/TemplateChip';
import { useToday } from '../../../hooks/useNow';
import type { Rota } from '../../../hooks/useRota';
import { Chip, ChipStrip } from '../../../ui';

interface Props {
  rota: Rota;
  month: DateRange;
  picked: Template | undefined;
  onPick(templateId: string | undefined): void;
}

export function PlanningStrip({ rota, month, picked, onPick }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const range = isWithin(today, month) ? { ...month, from: today } : month;
  return (
    <ChipStrip>
      {rota.rotations.map(rotation => (
        <Chip
          key={rotation.id}
          glyph={Repeat}
          label={rotation.name}
          spokenLabel={t('rota.lay.open', { name: rotation.name })}
          onPress={() =>
            navigation.navigate('LayRotation', { rotation, range })
          }
        />
      ))}
      {rota.templates.map(template => (
        <TemplateChip
          key={template.id}
          template={template}
          selected={template === picked}
          onPress={() => onPick(template === picked ? undefined : template.id)}
        />
      ))}
      <Chip
        glyph={Pencil}
        label={t(rota.templates.length > 0 ? 'rota.edit' : 'rota.setUp')}
        onPress={() => navigation.navigate('Rota')}
      />
    </ChipStrip>
  );
}
