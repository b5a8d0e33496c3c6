import { randomUUID } from 'node:crypto';
import { expect, test, type Page } from '@playwright/test';
import { openTab, pick, setTime, tap } from './steps';

test.use({ actionTimeout: 30_000 });

async function enterLogin(page: Page, email: string) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill('night-shift-8');
}

async function addShift(page: Page, date: string) {
  await tap(page, 'Add shift');
  await pick(page, 'Date', date);
  await page.getByRole('textbox', { name: 'Note' }).fill('Stock take');
  await tap(page, 'Save');
}

test('check 9: three shifts and a photo return in a fresh browser profile', async ({
  page,
  browser,
}) => {
  // The emulator takes seconds to start each function.
  test.setTimeout(180_000);
  const email = `${randomUUID()}@example.com`;
  await page.goto('/?menu=off');
  await page.getByLabel('Job name').fill('Warehouse');
  await page.getByLabel('Pay per hour').fill('20');
  await tap(page, 'Get started');
  await openTab(page, 'History');
  for (const date of ['2026-03-02', '2026-03-03', '2026-03-04']) {
    await addShift(page, date);
  }

  // Padded, so that it travels in several parts.
  const photo = Buffer.concat([
    await page.screenshot(),
    Buffer.alloc(400_000, 'padding'),
  ]);
  await openTab(page, 'Diary');
  await tap(page, 'See Premium');
  await tap(page, 'Buy');
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Photos');
  await (
    await chooser
  ).setFiles({ name: 'rota.png', mimeType: 'image/png', buffer: photo });
  await page.getByLabel('Photo 1 of 1').waitFor();
  await tap(page, 'Done');
  await openTab(page, 'Settings');
  await tap(page, 'Backup and restore');
  await tap(page, 'Sign in');
  await page.getByText('I’m new').click();
  await enterLogin(page, email);
  await tap(page, 'Create account');
  await tap(page, 'Back up now');
  await page.getByText('Everything is backed up').waitFor();

  const reinstalled = await (await browser.newContext()).newPage();
  await reinstalled.goto('/?menu=off');
  await tap(reinstalled, 'Restore a backup');
  await tap(reinstalled, 'Sign in');
  await enterLogin(reinstalled, email);
  await tap(reinstalled, 'Sign in');
  await reinstalled.getByText('Latest').click();
  await tap(reinstalled, 'Restore my records');
  await openTab(reinstalled, 'Diary');
  const bytes = await reinstalled
    .locator('img[src^="blob:"]')
    .evaluate(
      async ({ src }: HTMLImageElement) =>
        new Uint8Array(await (await fetch(src)).arrayBuffer()),
    );
  expect(photo.equals(bytes)).toBe(true);

  await setTime(reinstalled, '09:00');
  await openTab(reinstalled, 'History');
  await expect(reinstalled.getByText('Stock take')).toHaveCount(3);
  await reinstalled.context().close();
});
