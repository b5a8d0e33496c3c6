import { expect, test } from '@playwright/test';
import { setTime, setUpJob, tap } from './steps';

test('a shift with a break survives a reload and ends with the right pay', async ({
  page,
}) => {
  await setUpJob(page);
  await tap(page, 'Clock in');
  await expect(page.getByText('Working since 09:00')).toBeVisible();
  await setTime(page, '12:00');
  await expect(page.getByLabel('Earned this shift, £60.00')).toBeVisible();

  await tap(page, 'Start break');
  await expect(page.getByText('On a break since 12:00')).toBeVisible();
  await setTime(page, '12:30');
  await tap(page, 'End break');
  await expect(page.getByText('Working since 09:00')).toBeVisible();

  await page.reload();
  await setTime(page, '17:00');
  await tap(page, 'Clock out');
  await expect(page.getByLabel(/09:00 – 17:00, £150.00/)).toBeVisible();
});
