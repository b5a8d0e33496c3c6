import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useTranslation } from 'react-i18next';
import { gutter, space } from '@shiftworth/theme';
import { IconButton } from './IconButton';
import { Row } from './layout';
import { Text } from './Text';

export interface TitleBarProps {
  title: string;
  onBack?(): void;
  /** Small controls at the far end. */
  actions?: ReactNode;
}

export function TitleBar({ title, onBack, actions }: TitleBarProps) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={[styles.bar, !onBack && styles.withoutBack]}>
      {onBack && (
        <IconButton glyph={ArrowLeft} label={t('ui.back')} onPress={onBack} />
      )}
      <Text
        role="heading"
        variant={onBack ? 'figure' : 'title'}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, padding: space.sm },
  withoutBack: { paddingStart: gutter },
  title: { flexGrow: 1 },
});
