import { useEffect } from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { radius, space, textStyles } from '@shiftworth/theme';
import { Column, Icon, Text, useColors } from '../../ui';
import { Keypad, type IconKeyProps } from './Keypad';
import { PinDots } from './PinDots';

export interface PinPadProps {
  title: string;
  hint: string;
  /** Takes the place of the hint. */
  problem?: string;
  /** Takes the place of the dots, and switches the digits off. */
  pause?: string;
  value: string;
  onChange(value: string): void;
  length: number;
  /** Lets the PIN grow past `length`. */
  maxLength?: number;
  busy?: boolean;
  extraKey?: IconKeyProps;
}

// On a shorter phone the picture would push the keypad off the screen.
const MIN_HEIGHT_FOR_PICTURE = 740;

export function PinPad({
  title,
  hint,
  problem,
  pause,
  value,
  onChange,
  length,
  maxLength = length,
  busy,
  extraKey,
}: PinPadProps) {
  const colors = useColors();
  const { height } = useWindowDimensions();

  useEffect(() => {
    if (problem) {
      AccessibilityInfo.announceForAccessibility(problem);
    }
  }, [problem]);

  function change(next: string) {
    if (!busy && next.length <= maxLength) {
      onChange(next);
    }
  }

  return (
    <>
      <Column gap="md" style={styles.prompt}>
        {height >= MIN_HEIGHT_FOR_PICTURE && (
          <View style={[styles.disc, { backgroundColor: colors.accentTint }]}>
            <Icon glyph={LockKeyhole} color="accent" size="lg" />
          </View>
        )}
        <Text role="heading" variant="title" centered>
          {title}
        </Text>
        <Text
          color={problem ? 'danger' : 'muted'}
          centered
          style={styles.message}
        >
          {problem ?? hint}
        </Text>
        {pause ? (
          <Text role="timer" variant="figure" tabular centered>
            {pause}
          </Text>
        ) : (
          <PinDots
            filled={value.length}
            length={Math.max(length, value.length)}
          />
        )}
      </Column>
      <Keypad
        disabled={pause !== undefined}
        extraKey={extraKey}
        onDigit={digit => change(value + digit)}
        onDelete={() => change(value.slice(0, -1))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  disc: { padding: space.lg, borderRadius: radius.pill },
  // Room for two lines, so that a message moves nothing.
  message: { minHeight: 2 * textStyles.body.lineHeight },
});
