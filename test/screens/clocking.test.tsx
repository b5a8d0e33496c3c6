import { screen } from '@testing-library/react-native';
import { HOUR, MINUTE, SECOND } from '@shiftworth/pay';
import { aJob, daysOf } from '../builders';
import { createPhone, fill, tap } from '../support';
import { launchWith, setUpJob } from './journeys';

async function clockedIn(options) {
  const phone = await launchWith(options);
  await tap('Clock in');
  return phone;
}

test('check 1: three minutes at 20 an hour earn 1.00', async () => {
  const phone = createPhone();
  await phone.launch();
  await setUpJob();
  await tap('Clock in');
  await phone.wait(3 * MINUTE);
  expect(screen.getByLabelText('Earned this shift, £1.00')).toBeOnTheScreen();
});

test('at night the same three minutes earn 1.25', async () => {
  const phone = await clockedIn({ now: '2026-03-16T23:00:00Z' });
  await phone.wait(3 * MINUTE);
  expect(screen.getByLabelText('Earned this shift, £1.25')).toBeOnTheScreen();
});

test('the rate in force is named', async () => {
  await clockedIn({ now: '2026-03-16T23:00:00Z' });
  expect(screen.getByText('Night ×1.25')).toBeOnTheScreen();
  expect(screen.getByText('£25.00 an hour')).toBeOnTheScreen();
});

test('the money rises each second', async () => {
  const phone = await clockedIn({ jobs: [aJob({ rate: 36 })] });
  await phone.wait(SECOND);
  expect(screen.getByLabelText('Earned this shift, £0.01')).toBeOnTheScreen();
  await phone.wait(SECOND);
  expect(screen.getByLabelText('Earned this shift, £0.02')).toBeOnTheScreen();
});

test('a shift with a break ends with the right pay', async () => {
  const phone = await clockedIn();
  await phone.wait(3 * HOUR);
  await tap('Start break');
  await phone.wait(30 * MINUTE);
  await tap('End break');
  await fill('Note', 'Covered for Sam');
  await phone.wait(4.5 * HOUR);
  await tap('Clock out');
  expect(
    screen.getByLabelText('Mon 16 Mar, 09:00 – 17:00, £150.00'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Worked, 7 h 30 min')).toBeOnTheScreen();
});

test('earnings pause during a break', async () => {
  const phone = await clockedIn();
  await phone.wait(HOUR);
  await tap('Start break');
  await phone.wait(20 * MINUTE);
  expect(screen.getByLabelText('Earned this shift, £20.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Elapsed, 1:20:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Break, 0:20:00')).toBeOnTheScreen();
});

test('the open shift goes on earning after a kill', async () => {
  const phone = await clockedIn();
  phone.setClock('2026-03-16T12:00:00Z');
  await phone.relaunch();
  expect(screen.getByLabelText('Earned this shift, £60.00')).toBeOnTheScreen();
});

test('the type and the note survive a kill', async () => {
  const phone = await clockedIn();
  await tap('On call');
  await fill('Note', 'Ward 4 🌙');
  await phone.relaunch();
  expect(screen.getByRole('radio', { name: 'On call' })).toBeChecked();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Ward 4 🌙');
});

test('the next shift starts with an empty note', async () => {
  const phone = await clockedIn();
  await fill('Note', 'Stocktake');
  await phone.wait(HOUR);
  await tap('Clock out');
  await tap('Done');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
});

test('an over-long note gets a message and stays in its field', async () => {
  await clockedIn();
  await fill('Note', 'x'.repeat(2001));
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Shorten the note to 2,000 characters or fewer',
  );
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('x'.repeat(2001));
});

test('the summary explains the pay line by line', async () => {
  const phone = await clockedIn();
  await phone.wait(10 * HOUR);
  await tap('Clock out');
  expect(
    screen.getByLabelText('Regular, 8 h at £20.00, £160.00'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Overtime ×1.5, 2 h at £30.00, £60.00'),
  ).toBeOnTheScreen();
});

describe('on a Saturday after 38 hours', () => {
  const saturday = {
    now: '2026-03-07T09:00:00Z',
    shifts: daysOf([8, 8, 8, 8, 6]),
  };

  test('the week’s total includes the open shift', async () => {
    const phone = await clockedIn(saturday);
    await phone.wait(3 * HOUR);
    expect(screen.getByLabelText('This week, £830.00, 41 h')).toBeOnTheScreen();
  });

  test('the weekly limit sets the time left until overtime', async () => {
    const phone = await clockedIn(saturday);
    await phone.wait(30 * MINUTE);
    expect(
      screen.getByLabelText('1 h 30 min until overtime'),
    ).toBeOnTheScreen();
  });
});

test('the second half of a double tap does not hit the button that appears', async () => {
  await clockedIn();
  await tap('Start break');
  expect(screen.getByText('Working since 09:00')).toBeOnTheScreen();
});

test('a clock set backwards shows no negative time', async () => {
  const phone = await clockedIn();
  phone.setClock('2026-03-16T07:00:00Z');
  await phone.wait(SECOND);
  expect(screen.getByLabelText('Elapsed, 0:00:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Earned this shift, £0.00')).toBeOnTheScreen();
});

test('a clock-out that cannot be saved leaves the shift running', async () => {
  const phone = await clockedIn();
  await phone.wait(HOUR);
  phone.services.storage.failWrites = true;
  await tap('Clock out');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByText('Working since 09:00')).toBeOnTheScreen();
});

test('the tick writes nothing', async () => {
  const phone = await clockedIn();
  phone.services.storage.writes.length = 0;
  await phone.wait(5 * SECOND);
  expect(phone.services.storage.writes).toEqual([]);
});

test('the tick stops in the background and catches up on return', async () => {
  const phone = await clockedIn();
  await phone.background();
  await phone.wait(HOUR);
  expect(
    screen.getByLabelText('Earned this shift, £0.00', {
      includeHiddenElements: true,
    }),
  ).toBeOnTheScreen();
  await phone.foreground();
  expect(screen.getByLabelText('Earned this shift, £20.00')).toBeOnTheScreen();
});

test('a day’s total says so when it holds another job’s pay', async () => {
  await launchWith({
    now: '2026-03-02T18:00:00Z',
    jobs: [aJob({ id: 'cafe', name: 'Café' }), aJob()],
    shifts: daysOf([8]),
  });
  expect(
    screen.getByLabelText('Earned today in all jobs, £160.00'),
  ).toBeOnTheScreen();
});
