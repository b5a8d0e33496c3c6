import { StyleSheet } from 'react-native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { gutter, radius, shadow } from '@shiftworth/theme';
import { Icon, Touchable, useBottomInset, useColors } from '../../../ui';

export const ADD_BUTTON_SIZE = 56;

export function AddShiftButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const bottom = useBottomInset();
  return (
    <Touchable
      aria-label={t('history.add')}
      feel="tap"
      onPress={onPress}
      style={[styles.button, { bottom, backgroundColor: colors.accent }]}
    >
      <Icon glyph={Plus} color="onAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: gutter,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    boxShadow: shadow.floating,
  },
});
