import { Pressable, TextInput } from 'react-native';
import type { DateTimeDialogProps } from '../../mobile/src/services/DateTimeDialog';

export const dialogLabel = 'System picker';

/** Stands in for the system's date and time picker. `pick` answers it. */
export function TypedDateTimeDialog({
  value,
  onPick,
  onCancel,
}: DateTimeDialogProps) {
  return (
    <>
      <TextInput aria-label={dialogLabel} value={value} onChangeText={onPick} />
      <Pressable role="button" aria-label="Cancel picker" onPress={onCancel} />
    </>
  );
}
