import { act, fireEvent, screen } from '@testing-library/react-native';
import { dialogLabel } from './TypedDateTimeDialog';

type Name = string | RegExp;

const tappable = /^(button|tab|radio|switch|checkbox)$/;

/** Lets promises finish, and timers that are due within `ms`. The phone's clock stays put. */
export async function settle(ms = 50) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

export async function tap(name: Name) {
  fireEvent.press(await screen.findByRole(tappable, { name }));
  await settle();
}

/** Replaces a field's text and leaves the field. */
export async function fill(label: Name, text: string) {
  const field = await screen.findByLabelText(label);
  const event = { nativeEvent: { text } };
  fireEvent(field, 'focus', event);
  fireEvent.changeText(field, text);
  fireEvent(field, 'blur', event);
  await settle();
}

/** Opens a date or time field and chooses `2026-03-16` or `22:00`. */
export async function pick(fieldLabel: Name, value: string) {
  await tap(fieldLabel);
  fireEvent.changeText(
    screen.getByLabelText(dialogLabel, { includeHiddenElements: true }),
    value,
  );
  await settle();
}
