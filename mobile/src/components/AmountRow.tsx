import { StyleSheet } from 'react-native';
import { useFormat } from '../providers/FormatProvider';
import { Column, Hint, Row, Text } from '../ui';

interface Props {
  name: string;
  detail?: string;
  amount: number;
  /** A total, set larger than the rows it sums. */
  total?: boolean;
}

export function AmountRow({ name, detail, amount, total }: Props) {
  const money = useFormat().money(amount);
  const variant = total ? 'heading' : 'body';
  return (
    <Row
      spread
      wrap
      accessible
      aria-label={[name, detail, money].filter(Boolean).join(', ')}
    >
      <Column gap="xxs" style={styles.words}>
        <Text variant={variant}>{name}</Text>
        {detail !== undefined && <Hint>{detail}</Hint>}
      </Column>
      <Text variant={variant} tabular>
        {money}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexBasis: '50%' } });
