import { HOUR } from '@shiftworth/pay';
import { aJob, aShift, MONDAY } from '../builders';
import { tap } from '../support';
import { expectLabel, expectText } from './expectations';
import { launchWith } from './journeys';

const paySchedule = {
  frequency: 'fortnightly',
  start: MONDAY,
  paydayAfterDays: 5,
};
const records = {
  now: '2026-03-10T09:00:00+00:00',
  jobs: [aJob({ paySchedule }), aJob({ id: 'bar', name: 'Bar' })],
  shifts: [
    aShift({ date: '2026-02-27', to: '12:00' }),
    aShift(),
    aShift({ jobId: 'bar', date: '2026-03-03' }),
  ],
};

test('Today adds the open shift to the job’s pay period', async () => {
  const phone = await launchWith(records);
  await tap('Clock in');
  await phone.wait(HOUR);
  expectLabel(/^This pay period, £180.00, Next payday Fri,? 20 Mar/);
});

test('a job with no schedule is invited to set one', async () => {
  await launchWith();
  await tap('When are you paid?');
  expectText('How often');
});

test('History steps through one job’s pay periods', async () => {
  await launchWith(records);
  await tap('History');
  await tap('Pay period');
  expectLabel('Total pay, £160.00');
  await tap('Previous pay period');
  await tap('Open payslip');
  expectLabel('Expected gross pay, £60.00');
});

test('Export steps through one job’s pay periods', async () => {
  await launchWith({ ...records, premium: true });
  await tap('History');
  await tap('Export');
  await tap('Pay period');
  expectLabel('Total pay, £160.00');
  await tap('Previous pay period');
  expectLabel('Total pay, £60.00');
});
