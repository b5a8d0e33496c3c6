import { AccessibilityInfo } from 'react-native';
import { screen } from '@testing-library/react-native';
import { HOUR } from '@shiftworth/pay';
import { aJob, daysOf } from '../builders';
import { fill, pick, tap } from '../support';
import { backToToday, editJob, openJobs } from './jobSteps';
import { launchWith } from './journeys';

// Wednesday evening, after 8 h on each of three days.
const THREE_DAYS = { now: '2026-03-04T18:00:00Z', shifts: daysOf([8, 8, 8]) };

describe('a rise from 20 to 25', () => {
  beforeEach(async () => {
    await editJob(THREE_DAYS);
    await fill('Pay per hour', '25');
    await tap('Save');
  });

  test('starts today unless told otherwise', async () => {
    await tap('Apply');
    await backToToday();
    expect(screen.getByLabelText('This week, £520.00, 24 h')).toBeOnTheScreen();
  });

  test('can start on a chosen date', async () => {
    await tap('From a chosen date');
    await pick('First day', '2026-03-03');
    await tap('Apply');
    await backToToday();
    expect(screen.getByLabelText('This week, £560.00, 24 h')).toBeOnTheScreen();
  });

  test('can apply to all shifts', async () => {
    await tap('All shifts');
    await tap('Apply');
    await backToToday();
    expect(screen.getByLabelText('This week, £600.00, 24 h')).toBeOnTheScreen();
  });

  test('can be removed again', async () => {
    await tap('Apply');
    await tap('Warehouse');
    await tap('Remove this change');
    await tap('Remove');
    expect(screen.getByLabelText('Pay per hour')).toHaveDisplayValue('20');
  });
});

test('a job without shifts saves a new rate without asking from when', async () => {
  await editJob();
  await fill('Pay per hour', '25');
  await tap('Save');
  expect(screen.getByText('£25.00 an hour')).toBeOnTheScreen();
});

test('a second job is free to add', async () => {
  await launchWith();
  await openJobs();
  await tap('Add job');
  await fill('Job name', 'Bar');
  await tap('Per shift');
  await fill('Pay per shift', '90');
  await tap('Save');
  expect(screen.getByRole('button', { name: 'Bar' })).toHaveTextContent(
    /£90.00 a shift/,
  );
});

test('on-call pay prices an on-call shift', async () => {
  const phone = await editJob();
  await tap('On call and 24 h shifts');
  await fill('On-call pay per hour', '3,50');
  await tap('Done');
  await tap('Save');
  await backToToday();
  await tap('On call');
  await tap('Clock in');
  await phone.wait(10 * HOUR);
  expect(screen.getByLabelText('Earned this shift, £35.00')).toBeOnTheScreen();
});

test('clocking in to another job takes two taps', async () => {
  const phone = await launchWith({
    jobs: [aJob(), aJob({ id: 'bar', name: 'Bar', rate: 12 })],
  });
  await tap('Bar');
  await tap('Clock in');
  await phone.wait(HOUR);
  expect(screen.getByLabelText('Earned this shift, £12.00')).toBeOnTheScreen();
});

test('leaving with unsaved changes asks first', async () => {
  await editJob();
  await fill('Job name', 'Depot');
  await tap('Back');
  await tap('Keep editing');
  expect(screen.getByLabelText('Job name')).toHaveDisplayValue('Depot');
});

test('an archived job leaves Today', async () => {
  await editJob();
  await tap('Archive');
  await tap('Back');
  await backToToday();
  expect(screen.getByText('No current job')).toBeOnTheScreen();
});

test('an unarchived job returns to Today', async () => {
  await editJob({ jobs: [aJob({ archived: true })] });
  await tap('Unarchive');
  await tap('Back');
  await backToToday();
  expect(screen.getByRole('button', { name: 'Clock in' })).toBeOnTheScreen();
});

test('deleting a job says how many shifts go with it', async () => {
  await editJob(THREE_DAYS);
  await tap('Delete job');
  expect(screen.getByText(/Its 3 shifts go with it/)).toBeOnTheScreen();
});

test('a deleted job leaves none of its shifts in storage', async () => {
  const phone = await editJob({ shifts: daysOf([8, 8], { note: 'private' }) });
  await tap('Delete job');
  await tap('Delete');
  expect([...phone.services.storage.values.values()].join()).not.toContain(
    'private',
  );
});

test('the job on the clock cannot be archived', async () => {
  await launchWith();
  await tap('Clock in');
  await openJobs();
  await tap('Warehouse');
  await tap('Archive');
  expect(screen.getByText('Clock out of this job first')).toBeOnTheScreen();
});

test.each([
  [13.5, '13.50'],
  [13.125, '13.125'],
  [13, '13'],
])('a rate of %d reads %s in its field', async (rate, text) => {
  await editJob({ jobs: [aJob({ rate })] });
  expect(screen.getByLabelText('Pay per hour')).toHaveDisplayValue(text);
});

test('a screen reader hears a field’s error', async () => {
  await editJob();
  await fill('Job name', '');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Enter a name',
  );
});
