import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { Action } from './Banner';
import { Hint } from './Hint';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Text } from './Text';
import { useLargeText } from './useLargeText';

type Step = Action & { disabled?: boolean };

interface Props {
  title: string;
  caption?: string;
  previous: Step;
  next: Step;
  /** A small control before the arrows. */
  children?: ReactNode;
}

/** A heading with arrows to the one before and the one after. */
export function Stepper({ title, caption, previous, next, children }: Props) {
  const isLarge = useLargeText();
  return (
    <Row gap="xxs" wrap={isLarge}>
      <Column gap="xxs" grow={!isLarge} style={styles.words}>
        <Text role="heading" aria-live="polite" variant="heading">
          {title}
        </Text>
        {caption !== undefined && <Hint>{caption}</Hint>}
      </Column>
      <Row gap="xxs" style={styles.controls}>
        {children}
        <IconButton glyph={ChevronLeft} {...previous} />
        <IconButton glyph={ChevronRight} {...next} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { maxWidth: '100%' },
  controls: { marginStart: 'auto' },
});
