import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Icon } from './Icon';
import { RowContent, type RowContentProps } from './RowContent';
import { Touchable } from './Touchable';

interface Props extends Pick<RowContentProps, 'title' | 'detail' | 'leading'> {
  chosen: boolean;
  onPress(): void;
}

/** One option in a list where exactly one can be chosen. */
export function ChoiceRow({ chosen, onPress, ...content }: Props) {
  return (
    <Touchable
      role="radio"
      aria-label={content.title}
      aria-checked={chosen}
      accessibilityHint={content.detail}
      onPress={onPress}
    >
      <RowContent
        {...content}
        trailing={
          <Icon
            glyph={chosen ? CircleCheck : Circle}
            color={chosen ? 'accent' : 'outline'}
          />
        }
      />
    </Touchable>
  );
}
