import { screen } from '@testing-library/react-native';
import { aShift } from '../builders';
import { pick, tap } from '../support';
import { expectLabel } from './expectations';
import { filterBy, openHistory } from './historySteps';

async function openCalendar(options = {}) {
  const phone = await openHistory({ shifts: [aShift()], ...options });
  await tap('Calendar');
  return phone;
}

test('the calendar is remembered, and speaks each day in full', async () => {
  const phone = await openCalendar();
  await phone.relaunch();
  await tap('History');
  expectLabel('Monday 2 March. Worked 09:00 – 17:00, Warehouse, 8 h');
  expectLabel('Monday 16 March. Today. No shifts');
});

test('the week starts on the user’s first day', async () => {
  await openCalendar({ locale: { weekStartsOn: 0 } });
  const [first] = screen.getAllByText(/^(Sun|Mon)$/, {
    includeHiddenElements: true,
  });
  expect(first).toHaveTextContent('Sun');
});

test('a filter hides shifts from the calendar too', async () => {
  await openCalendar();
  await filterBy('Night');
  expectLabel('Monday 2 March. No shifts');
});

test.each([
  [/^Monday 2 March/, 'Edit shift'],
  [/^Tuesday 3 March/, 'Add shift'],
])('tapping %s opens “%s”', async (day, title) => {
  await openCalendar();
  await tap(day);
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
});

test('a day with several shifts lists them', async () => {
  await openCalendar({
    shifts: [
      aShift(),
      aShift({ from: '18:00', to: '20:00', note: 'Stocktake' }),
    ],
  });
  await tap(/^Monday 2 March/);
  await tap('Worked 18:00 – 20:00');
  expect(screen.getByDisplayValue('Stocktake')).toBeOnTheScreen();
});

test('a shift added for later today is planned', async () => {
  await openCalendar();
  await tap(/^Monday 16 March/);
  await pick('Start', '14:00');
  await tap('Save');
  expectLabel(/^Monday 16 March.*Planned 14:00 – 17:00/);
});
