import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { radius, space } from '@shiftworth/theme';
import { useAttempt } from '../../../hooks/useAttempt';
import { Icon, Row, Text, Touchable, useColors } from '../../../ui';

const DELETE_DISTANCE = 110;

interface Props {
  label: string;
  onPress(): void;
  onDelete(): Promise<void>;
  children: ReactNode;
}

/** A card to tap or swipe away. Screen readers get the swipe as a Delete action. */
export function SwipeToDelete({ label, onPress, onDelete, children }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const attempt = useAttempt();
  const swipeable = useRef<SwipeableMethods>(null);
  // The card travels with the finger, so letting go could count as a tap.
  const wasDragged = useRef(false);

  function beginTouch() {
    wasDragged.current = false;
    return false;
  }

  async function remove() {
    await attempt(onDelete);
    // The delete may have failed, and otherwise the list reuses this card.
    swipeable.current?.reset();
    // Only `close` ends the open card's tap gesture, which swallows presses.
    swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={DELETE_DISTANCE}
      overshootRight={false}
      renderRightActions={drawBackdrop}
      onSwipeableOpenStartDrag={() => {
        wasDragged.current = true;
      }}
      onSwipeableWillOpen={remove}
      containerStyle={styles.rounded}
    >
      <View
        onStartShouldSetResponderCapture={beginTouch}
        style={[styles.rounded, { backgroundColor: colors.page }]}
      >
        <Touchable
          aria-label={label}
          accessibilityActions={[{ name: 'delete', label: t('ui.delete') }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' && remove()
          }
          onPress={() => !wasDragged.current && onPress()}
        >
          {children}
        </Touchable>
      </View>
    </Swipeable>
  );
}

function drawBackdrop() {
  return <Backdrop />;
}

function Backdrop() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row
      aria-hidden
      grow
      style={[
        styles.rounded,
        styles.backdrop,
        { backgroundColor: colors.danger },
      ]}
    >
      <Icon glyph={Trash} color="onDanger" />
      <Text variant="strong" color="onDanger">
        {t('ui.delete')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: radius.card },
  backdrop: { justifyContent: 'flex-end', paddingHorizontal: space.lg },
});
