import { Text } from '../../ui';

const CHARACTERS_AT_FULL_SIZE = 14;

interface Props {
  variant: 'title' | 'figure';
  children: string;
}

/** A long amount is set smaller, so that it does not break between two digits. */
export function StatFigure({ variant, children }: Props) {
  const isLong = children.length > CHARACTERS_AT_FULL_SIZE;
  return (
    <Text variant={isLong ? 'strong' : variant} tabular>
      {children}
    </Text>
  );
}
