import type { DateTimeDialogProps } from '../DateTimeDialog';

type Mode = DateTimeDialogProps['mode'];

/** The pickers work on instants. In UTC no offset or clock change can move a wall value. */
export const PICKER_ZONE = 'UTC';

export function toPickerDate(mode: Mode, value: string): Date {
  return new Date(
    mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`,
  );
}

export function toWallValue(mode: Mode, date: Date): string {
  const iso = date.toISOString();
  return mode === 'date' ? iso.slice(0, 10) : iso.slice(11, 16);
}
