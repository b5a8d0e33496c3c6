import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import type { PricedShift } from '@shiftworth/pay';
import { groupShifts, type GroupUnit } from '@shiftworth/reports';
import { gutter, space } from '@shiftworth/theme';
import { useBottomInset } from '../../../ui';
import { ADD_BUTTON_SIZE } from './AddShiftButton';
import { GroupHeading } from './GroupHeading';
import { ShiftRow } from './ShiftRow';

interface Props {
  shifts: PricedShift[];
  unit: GroupUnit;
  header: ReactElement;
  footer: ReactElement | null;
  empty: ReactElement;
}

export function ShiftList({ shifts, unit, header, footer, empty }: Props) {
  const paddingBottom = useBottomInset() + ADD_BUTTON_SIZE;
  const items = useMemo(
    () => groupShifts(shifts, unit).flatMap(group => [group, ...group.shifts]),
    [shifts, unit],
  );
  return (
    <FlashList
      data={items}
      keyExtractor={item => ('shift' in item ? item.shift.id : item.firstDay)}
      getItemType={item => ('shift' in item ? 'shift' : 'heading')}
      // Following a row into a longer period would scroll the totals away.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.item}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {'shift' in item ? (
            <ShiftRow priced={item} showsDay={unit === 'month'} />
          ) : (
            <GroupHeading group={item} unit={unit} />
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingBottom: space.sm } });
