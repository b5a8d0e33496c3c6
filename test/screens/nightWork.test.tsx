import { aShift } from '../builders';
import { tap } from '../support';
import { expectLabel, expectText } from './expectations';
import { launchWith } from './journeys';

const sundayNight = aShift({ date: '2026-03-15', from: '22:00', to: '06:00' });

test('the morning after a night shift, Today shows what it earned', async () => {
  await launchWith({ shifts: [sundayNight] });
  expectLabel('Earned on Sun 15 Mar, £200.00');
});

test('a night that began last week is totalled under that name', async () => {
  await launchWith({ shifts: [sundayNight] });
  expectLabel('Last week, £200.00, 8 h');
});

test('a shift that starts today takes over from last night’s', async () => {
  const morning = aShift({ date: '2026-03-16', from: '07:00', to: '08:00' });
  await launchWith({ shifts: [sundayNight, morning] });
  expectLabel('Earned today, £20.00');
});

test('a day later, the night shift has left Today', async () => {
  await launchWith({ shifts: [sundayNight], now: '2026-03-17T09:00:00Z' });
  expectLabel('Earned today, £0.00');
});

test('waiting on call is not called working', async () => {
  await launchWith();
  await tap('On call');
  await tap('Clock in');
  expectText('On call since 09:00');
});
