import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface Props extends RowContentProps {
  onPress?(): void;
}

export function ListRow({ onPress, ...content }: Props) {
  if (!onPress) {
    return <RowContent {...content} />;
  }
  return (
    <Touchable
      aria-label={content.title}
      aria-valuetext={content.detail}
      onPress={onPress}
    >
      <RowContent
        {...content}
        trailing={
          <>
            {content.trailing}
            <Icon glyph={ChevronRight} size="sm" color="muted" />
          </>
        }
      />
    </Touchable>
  );
}
