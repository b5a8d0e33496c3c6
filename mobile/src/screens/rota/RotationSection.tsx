import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { periodOf } from '@shiftworth/pay';
import type { Rotation } from '@shiftworth/records';
import { useToday } from '../../hooks/useNow';
import { useSettings } from '../../hooks/useSettings';
import {
  Column,
  Hint,
  IconButton,
  ListCard,
  ListRow,
  Row,
  Section,
} from '../../ui';

export function RotationSection({ rotations }: { rotations: Rotation[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('rota.rotations.title')}>
      <Hint>
        {t(`rota.rotations.${rotations.length > 0 ? 'hint' : 'noneHint'}`)}
      </Hint>
      <ListCard>
        {rotations.map(rotation => (
          <RotationRow key={rotation.id} rotation={rotation} />
        ))}
        <ListRow
          glyph={Plus}
          title={t('rota.rotations.add')}
          onPress={() => navigation.navigate('RotationEditor', {})}
        />
      </ListCard>
    </Section>
  );
}

function RotationRow({ rotation }: { rotation: Rotation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { to } = periodOf('month', today, useSettings().weekStartsOn);
  const { name, days } = rotation;
  const shifts = t('shift.count', {
    count: days.filter(day => day !== null).length,
  });
  return (
    <Row gap="xs">
      <Column grow>
        <ListRow
          glyph={Repeat}
          title={name}
          detail={t('rota.rotations.summary', { shifts, count: days.length })}
          onPress={() =>
            navigation.navigate('LayRotation', {
              rotation,
              range: { from: today, to },
            })
          }
        />
      </Column>
      <IconButton
        glyph={Pencil}
        color="muted"
        label={t('rota.rotations.editNamed', { name })}
        onPress={() => navigation.navigate('RotationEditor', { rotation })}
      />
    </Row>
  );
}
