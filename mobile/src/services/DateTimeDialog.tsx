export interface DateTimeDialogProps {
  mode: 'date' | 'time';
  title: string;
  /** `2027-01-07` or `22:00`: what the wall says, in no time zone. */
  value: string;
  onPick(value: string): void;
  onCancel(): void;
}
