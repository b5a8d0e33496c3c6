import { StyleSheet, View } from 'react-native';
import Delete from 'lucide-react-native/icons/delete';
import { useTranslation } from 'react-i18next';
import { radius, touch } from '@shiftworth/theme';
import {
  Column,
  Icon,
  Row,
  Text,
  Touchable,
  useColors,
  type Glyph,
} from '../../ui';

export interface IconKeyProps {
  label: string;
  glyph: Glyph;
  onPress(): void;
  disabled?: boolean;
}

interface Props {
  onDigit(digit: string): void;
  onDelete(): void;
  disabled: boolean;
  /** Sits left of the zero, and works even while the digits do not. */
  extraKey?: IconKeyProps;
}

const ROWS = ['123', '456', '789'];

export function Keypad({ onDigit, onDelete, disabled, extraKey }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const face = { backgroundColor: colors.surface, borderColor: colors.border };

  function drawDigit(digit: string) {
    return (
      <Touchable
        key={digit}
        aria-label={digit}
        feel="tap"
        disabled={disabled}
        onPress={() => onDigit(digit)}
        style={[styles.key, face]}
      >
        <Text variant="title" tabular>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <Column gap="sm">
      {ROWS.map(row => (
        <Row key={row}>{[...row].map(drawDigit)}</Row>
      ))}
      <Row>
        {extraKey ? <IconKey {...extraKey} /> : <View style={styles.key} />}
        {drawDigit('0')}
        <IconKey
          label={t('lock.deleteDigit')}
          glyph={Delete}
          disabled={disabled}
          onPress={onDelete}
        />
      </Row>
    </Column>
  );
}

function IconKey({ label, glyph, onPress, disabled }: IconKeyProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={styles.key}
    >
      <Icon glyph={glyph} color="accent" size="lg" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  key: {
    flex: 1,
    minHeight: touch.hero,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
