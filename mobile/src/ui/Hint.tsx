import type { ComponentProps } from 'react';
import { Text } from './Text';

/** Small, quiet text that explains what is beside it. */
export function Hint(props: ComponentProps<typeof Text>) {
  return <Text variant="caption" color="muted" {...props} />;
}
