import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AppRoutes } from '../../navigation/routes';
import { formFromShift } from './form/formFromShift';
import { NewShiftEditor } from './NewShiftEditor';
import { ShiftEditor } from './ShiftEditor';

export function ShiftEditorScreen({
  route,
}: NativeStackScreenProps<AppRoutes, 'ShiftEditor'>) {
  const { shift, planned, date } = route.params;
  return shift ? (
    <ShiftEditor
      key={shift.id}
      initial={formFromShift(shift)}
      subject={{ id: shift.id, zone: shift.zone, saved: shift, planned }}
    />
  ) : (
    <NewShiftEditor date={date} />
  );
}
