import { ActivityIndicator } from 'react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';
import { useColors } from './useColors';

interface Props extends RowContentProps {
  onPress?(): void;
  busy?: boolean;
}

export function ListRow({ onPress, busy, ...content }: Props) {
  const colors = useColors();
  if (!onPress) {
    return <RowContent {...content} />;
  }
  return (
    <Touchable
      aria-label={content.title}
      // A value is always read out after the label, whereas hints can be switched off.
      aria-valuetext={content.detail}
      aria-busy={busy}
      onPress={onPress}
    >
      <RowContent
        {...content}
        trailing={
          <>
            {content.trailing}
            {busy ? (
              <ActivityIndicator aria-hidden color={colors.accent} />
            ) : (
              <Icon glyph={ChevronRight} size="sm" color="muted" />
            )}
          </>
        }
      />
    </Touchable>
  );
}
