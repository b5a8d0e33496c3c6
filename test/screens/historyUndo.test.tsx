import { fireEvent, screen } from '@testing-library/react-native';
import { aShift, daysOf } from '../builders';
import { pick, settle, tap } from '../support';
import { expectText } from './expectations';
import { expectTotal, openHistory, shiftRows, swipeAway } from './historySteps';

test('check 12: Undo within 5 s restores a shift and its totals', async () => {
  const phone = await openHistory({ shifts: [aShift()] });
  await swipeAway(/2 Mar/);
  expectText('No shifts yet');
  await phone.wait(4500);
  await tap('Undo');
  expect(shiftRows()).toHaveLength(1);
  expectTotal('£160.00');
});

test('Undo is gone after 5 s', async () => {
  const phone = await openHistory({ shifts: [aShift()] });
  await swipeAway(/2 Mar/);
  await phone.wait(5000);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('several deletes in a row each have their own Undo', async () => {
  await openHistory({ shifts: daysOf([1, 2, 4]) });
  await swipeAway(/2 Mar/);
  await swipeAway(/3 Mar/);
  expectTotal('£80.00');
  fireEvent.press(screen.getAllByRole('button', { name: 'Undo' })[0]);
  await settle();
  expectTotal('£100.00');
  await tap('Undo');
  expectTotal('£140.00');
});

test('a delete that cannot be saved keeps the shift', async () => {
  const phone = await openHistory({ shifts: [aShift()] });
  phone.services.storage.failWrites = true;
  await swipeAway(/2 Mar/);
  expect(shiftRows()).toHaveLength(1);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('Undo is refused when a new shift has taken the time', async () => {
  await openHistory({ shifts: [aShift()] });
  await swipeAway(/2 Mar/);
  await tap('Add shift');
  await pick('Date', '2026-03-02');
  await pick('Start', '16:00');
  await pick('End', '18:00');
  await tap('Save');
  await tap('Undo');
  expectText(/Overlaps a shift on .*2 Mar 2026/);
  expectTotal('£40.00');
});

test('only two Undos show at once, and an older one moves up', async () => {
  await openHistory({ shifts: daysOf([1, 2, 4]) });
  await swipeAway(/2 Mar/);
  await swipeAway(/3 Mar/);
  await swipeAway(/4 Mar/);
  expect(screen.queryByText('Deleted the shift on Mon 2 Mar')).toBeNull();
  fireEvent.press(screen.getAllByRole('button', { name: 'Undo' })[1]);
  await settle();
  expectText('Deleted the shift on Mon 2 Mar');
});
