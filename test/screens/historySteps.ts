import { fireEvent, screen } from '@testing-library/react-native';
import { settle, tap } from '../support';
import { launchWith } from './journeys';

export async function openHistory(options?: Parameters<typeof launchWith>[0]) {
  const phone = await launchWith(options);
  await tap('History');
  return phone;
}

export function shiftRows() {
  return screen.queryAllByRole('button', { name: /\d\d:\d\d – \d\d:\d\d/ });
}

export function expectTotal(amount: string) {
  expect(screen.getByLabelText(/^Total pay/)).toHaveTextContent(amount);
}

export async function filterBy(choice: string) {
  await tap('Filters');
  await tap(choice);
  await tap('Done');
}

/** The screen reader's form of the swipe. */
export async function swipeAway(name: RegExp) {
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await settle();
}
