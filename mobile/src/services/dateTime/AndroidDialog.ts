import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { getCountry, uses24HourClock } from 'react-native-localize';
import type { DateTimeDialogProps } from '../DateTimeDialog';
import { firstWeekday } from '../firstWeekday';
import { PICKER_ZONE, toPickerDate, toWallValue } from './wallValue';

export function AndroidDialog({
  mode,
  value,
  onPick,
  onCancel,
}: DateTimeDialogProps) {
  // Opening again resets the dial, so a redraw must not do it.
  const [firstValue] = useState(value);
  const pick = useEffectEvent(onPick);
  const cancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(mode, firstValue),
      timeZoneName: PICKER_ZONE,
      is24Hour: uses24HourClock(),
      firstDayOfWeek: firstWeekday(getCountry()),
      onValueChange: (_event, date) => pick(toWallValue(mode, date)),
      onDismiss: () => cancel(),
      // Opening fails when the app has left the screen. Cancelling lets the field be tapped again.
      onError: () => cancel(),
    });
    return () => {
      dismiss(mode);
    };
  }, [mode, firstValue]);

  return null;
}

async function dismiss(mode: DateTimeDialogProps['mode']) {
  try {
    await DateTimePickerAndroid.dismiss(mode);
  } catch {
    // Android refuses once the app has left the screen, and the dialog would stay above the lock.
    const onReturn = AppState.addEventListener('change', state => {
      if (state === 'active') {
        onReturn.remove();
        DateTimePickerAndroid.dismiss(mode);
      }
    });
  }
}
