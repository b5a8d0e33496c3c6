import { screen } from '@testing-library/react-native';

export function expectText(text: string | RegExp) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

export function expectLabel(label: string | RegExp) {
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
}
