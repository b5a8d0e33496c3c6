import type { Page } from '@playwright/test';

export function tap(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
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
