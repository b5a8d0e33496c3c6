import type { ReactNode } from 'react';
import { Column, Hint, Row, Text } from '../../ui';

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
        {detail !== undefined && <Hint aria-live="polite">{detail}</Hint>}
      </Column>
      {children}
    </Row>
  );
}
