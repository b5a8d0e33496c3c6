import { StyleSheet } from 'react-native';
import type { GroupUnit, ShiftGroup } from '@shiftworth/reports';
import { space } from '@shiftworth/theme';
import { useFormat } from '../../../providers/FormatProvider';
import { Hint, Row, Text } from '../../../ui';

interface Props {
  group: ShiftGroup;
  unit: GroupUnit;
}

export function GroupHeading({ group: { firstDay, totals }, unit }: Props) {
  const format = useFormat();
  return (
    <Row spread wrap style={styles.heading}>
      <Text role="heading" variant="label" color="muted">
        {format[unit](firstDay)}
      </Text>
      {totals.shifts > 1 && (
        <Hint tabular>
          {`${format.duration(totals.workedMin)} · ${format.money(totals.pay)}`}
        </Hint>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.xs, paddingHorizontal: space.xs },
});
