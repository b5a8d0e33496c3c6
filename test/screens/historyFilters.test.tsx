import { screen } from '@testing-library/react-native';
import { aShift, daysOf } from '../builders';
import { fill, pick, tap } from '../support';
import { expectText } from './expectations';
import { expectTotal, filterBy, openHistory, shiftRows } from './historySteps';

const shifts = [
  aShift(),
  aShift({ date: '2026-03-03', from: '22:00', to: '06:00', type: 'night' }),
];

async function saveNightsAs(name) {
  await filterBy('Night');
  await tap('Save view');
  await fill('View name', name);
  await tap('Save');
}

test('check 11: a saved view lists only night shifts after a relaunch', async () => {
  const phone = await openHistory({ shifts });
  await saveNightsAs('Nights');
  await phone.relaunch();
  await tap('History');
  expect(shiftRows()).toHaveLength(2);
  await tap('Saved views');
  await tap('Nights');
  expect(shiftRows()).toHaveLength(1);
  expect(shiftRows()[0]).toHaveAccessibleName(/Night/);
});

test('a view needs a name', async () => {
  await openHistory({ shifts });
  await saveNightsAs('  ');
  expectText('Enter a name');
});

test('a view can be renamed and deleted', async () => {
  await openHistory({ shifts });
  await saveNightsAs('Nights');
  await tap('Saved views');
  await tap('Rename Nights');
  await fill('View name', 'Lates');
  await tap('Save');
  await tap('Delete Lates');
  await tap('Delete');
  expectText('No saved views');
});

test('a filter never changes pay', async () => {
  await openHistory({
    shifts: [
      ...daysOf([8, 8, 8, 8, 8]),
      aShift({ date: '2026-03-07', note: 'Extra' }),
    ],
  });
  await tap('Search notes');
  await fill('Words in the note', 'extra');
  expectTotal('£240.00');
});

test('a search lists its matches above their totals', async () => {
  await openHistory({ shifts: [aShift({ note: 'Extra' })] });
  await tap('Search notes');
  await fill('Words in the note', 'extra');
  const [first, second] = screen.getAllByLabelText(/£160.00/);
  expect(first).toHaveAccessibleName(/Extra$/);
  expect(second).toHaveAccessibleName('Total pay, £160.00');
});

test('a date range replaces the period', async () => {
  await openHistory({ shifts: [...shifts, aShift({ date: '2026-02-10' })] });
  await tap('Filters');
  await tap('Date range');
  await pick('From', '2026-02-10');
  await pick('To', '2026-03-02');
  await tap('Done');
  expectTotal('£320.00');
  expect(screen.queryByLabelText('Previous month')).toBeNull();
});

test('a search that finds nothing here can look through all time', async () => {
  await openHistory({
    shifts: [...shifts, aShift({ date: '2025-06-02', note: 'Café' })],
  });
  await tap('Search notes');
  await fill('Words in the note', 'CAFE');
  await tap('Search all time');
  expectText('June 2025');
  expect(shiftRows()).toHaveLength(1);
});

test('a filter that matches nothing offers to clear', async () => {
  await openHistory({ shifts });
  await filterBy('On call');
  expectText('No shifts match');
  await tap('Clear filters');
  expect(shiftRows()).toHaveLength(2);
});

test('two views cannot share a name', async () => {
  await openHistory({ shifts });
  await saveNightsAs('Nights');
  await filterBy('Normal');
  await tap('Save view');
  await fill('View name', ' nights');
  await tap('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'That name is in use. Choose another.',
  );
});
