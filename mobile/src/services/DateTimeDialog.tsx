import { useEffect, useEffectEvent } from 'react';
import { AppState, Platform } from 'react-native';
import { AndroidDialog } from './dateTime/AndroidDialog';
import { IosDialog } from './dateTime/IosDialog';

export interface DateTimeDialogProps {
  mode: 'date' | 'time';
  title: string;
  /** `2027-01-07` or `22:00`: what the wall says, in no time zone. */
  value: string;
  onPick(value: string): void;
  onCancel(): void;
}

export function DateTimeDialog(props: DateTimeDialogProps) {
  const cancel = useEffectEvent(props.onCancel);

  // A native dialog left open would float above the lock.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'active') {
        cancel();
      }
    });
    return () => subscription.remove();
  }, []);

  const Dialog = Platform.OS === 'android' ? AndroidDialog : IosDialog;
  return <Dialog key={props.mode} {...props} />;
}
