import type { Page } from '@playwright/test';

export function tap(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Opens a date or time field and chooses `2026-03-16` or `22:00`. */
export async function pick(page: Page, field: string, value: string) {
  await tap(page, field);
  await page.locator('dialog input').fill(value);
  await page.locator('dialog').getByText('Done').click();
  // The page takes no typing until the dialog has gone.
  await page.locator('dialog').waitFor({ state: 'detached' });
}

/** Stops the app's clock at a time on Monday 16 March 2026. Timers keep running. */
export function setTime(page: Page, time: string) {
  return page.clock.setFixedTime(`2026-03-16T${time}Z`);
}

/** Opens the app at 09:00 and goes through onboarding: an hourly job at 20. */
export async function setUpJob(page: Page) {
  await setTime(page, '09:00');
  await page.goto('/?menu=off');
  await page.getByLabel('Job name').fill('Warehouse');
  await page.getByLabel('Pay per hour').fill('20');
  await tap(page, 'Get started');
}
