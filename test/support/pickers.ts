import { Picker } from '@react-native-picker/picker';
import { act, screen } from '@testing-library/react-native';
import { settle, tap } from './actions';

/** Android shows its drop-down all along. iOS unfolds its wheel on a tap. */
async function openPicker(fieldLabel: string) {
  const find = () =>
    screen
      .UNSAFE_queryAllByType(Picker)
      .findLast(({ props }) => props.accessibilityLabel === fieldLabel);
  if (!find()) {
    await tap(fieldLabel);
  }
  const { children, selectedValue, onValueChange } = find().props;
  return {
    options: children.map(({ props }) => props),
    selectedValue,
    onValueChange,
  };
}

/** Chooses an option of a field that uses the system's picker. */
export async function choose(fieldLabel: string, optionLabel: string) {
  const { options, onValueChange } = await openPicker(fieldLabel);
  const index = options.findIndex(({ label }) => label === optionLabel);
  await act(async () => onValueChange(options[index].value, index));
  await settle();
}

export async function chosenIn(fieldLabel: string) {
  const { options, selectedValue } = await openPicker(fieldLabel);
  return options.find(({ value }) => value === selectedValue).label;
}
