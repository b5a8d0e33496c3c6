import type { ReactNode } from 'react';
import { Column, Row, Text } from '../../ui';

interface Props {
  title: string;
  detail?: string;
  /** Controls at the end of the line. */
  children?: ReactNode;
}

export function CardHeading({ title, detail, children }: Props) {
  return (
    <Row gap="xxs">
      <Column gap="xxs" grow>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="muted" aria-live="polite">
            {detail}
          </Text>
        )}
      </Column>
      {children}
    </Row>
  );
}
