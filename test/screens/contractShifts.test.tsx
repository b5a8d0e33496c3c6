import { HOUR, MINUTE } from '@shiftworth/pay';
import { aJob, aShift } from '../builders';
import { choose, fill, tap } from '../support';
import { expectLabel } from './expectations';
import { launchWith } from './journeys';

const withRules = rules => launchWith({ jobs: [aJob({ rules })] });

test('a break marked as paid keeps earning', async () => {
  const phone = await launchWith();
  await tap('Clock in');
  await phone.wait(HOUR);
  await tap('Start break');
  await tap('Paid break');
  await phone.wait(30 * MINUTE);
  expectLabel('Earned this shift, £30.00');
  expectLabel('Break, 0:30:00');
});

test('the editor does not deduct a paid break', async () => {
  await launchWith();
  await tap('Add past shift');
  await tap('Add break');
  await tap('Break 1 is paid');
  expectLabel('Total, £160.00');
});

describe('an automatic break', () => {
  beforeEach(async () => {
    const phone = await withRules({
      autoBreak: { lengthMin: 30, afterMin: 360 },
    });
    await tap('Clock in');
    await phone.wait(8 * HOUR);
    await tap('Clock out');
  });

  test('is deducted on clock-out', () => {
    expectLabel('Mon 16 Mar, 09:00 – 17:00, £150.00');
  });

  test('can be removed like any other', async () => {
    await tap('Edit or add tips');
    await tap('Remove break 1');
    await tap('Save');
    expectLabel('Earned today, £160.00');
  });
});

test('a call-out is paid as work between two spells on call', async () => {
  const phone = await withRules({ onCallHourly: 3 });
  await tap('On call');
  await tap('Clock in');
  await phone.wait(4 * HOUR);
  await tap('Called in');
  await phone.wait(2 * HOUR);
  await phone.relaunch();
  await tap('Back on call');
  await phone.wait(HOUR);
  expectLabel('Today, £55.00, 7 h');
});

test('tips, bonus and mileage add to the pay', async () => {
  await withRules({ mileageRate: 0.45 });
  await tap('Add past shift');
  await tap('Add tips, bonus or mileage');
  await fill('Tips', '12,50');
  await fill('Bonus', '20');
  await fill('Miles or kilometres', '10');
  await tap('Save');
  await tap('History');
  expectLabel('Tips, bonus and mileage, £37.00');
});

test('a repeated shift does not repeat its tips', async () => {
  await launchWith({ shifts: [aShift({ tips: 30 })] });
  await tap('Add past shift');
  expectLabel('Total, £160.00');
});

test('leave is shown apart from hours worked', async () => {
  await launchWith();
  await tap('Add past shift');
  await choose('Shift type', 'Leave');
  await tap('Save');
  await tap('History');
  expectLabel('Worked, 0 h');
  expectLabel('Leave, 8 h');
});
