import { expect, test, type Page } from '@playwright/test';
import { openTab, pick, setUpJob, tap } from './steps';

const shiftRow = (page: Page) =>
  page.getByRole('button', { name: /10 Mar, 09:00/ });

async function swipeLeft(page: Page, distance: number) {
  await shiftRow(page).hover();
  const { x, y } = await shiftRow(page).evaluate(row => {
    const { right, top } = row.getBoundingClientRect();
    return { x: right - 20, y: top + 20 };
  });
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - distance, y, { steps: 12 });
  await page.mouse.up();
}

test.beforeEach(async ({ page }) => {
  await setUpJob(page);
  await openTab(page, 'History');
  await tap(page, 'Add shift');
  await pick(page, 'Date', '2026-03-10');
  await pick(page, 'Start', '09:00');
  await pick(page, 'End', '17:00');
  await tap(page, 'Save');
  await expect(page.getByLabel('Total pay, £160.00')).toBeVisible();
});

test('editing a shift updates its row and the totals', async ({ page }) => {
  await shiftRow(page).click();
  await pick(page, 'End', '19:00');
  await tap(page, 'Save');
  await expect(shiftRow(page)).toContainText('2 h overtime');
  await expect(page.getByLabel('Total pay, £220.00')).toBeVisible();
});

test('a filter hides a shift until it is cleared', async ({ page }) => {
  await tap(page, 'Filters');
  await page.getByRole('checkbox', { name: 'Night' }).click();
  await tap(page, 'Done');
  await expect(page.getByText('No shifts match')).toBeVisible();
  await tap(page, 'Clear filters');
  await expect(shiftRow(page)).toBeVisible();
});

test('check 12: a swipe deletes a shift and Undo brings it back', async ({
  page,
}) => {
  await swipeLeft(page, 220);
  await expect(page.getByText('No shifts yet')).toBeVisible();
  await tap(page, 'Undo');
  await expect(shiftRow(page)).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByLabel('Total pay, £160.00')).toBeVisible();
});

test('a short swipe neither deletes nor opens the shift', async ({ page }) => {
  await swipeLeft(page, 36);
  await page.getByRole('radio', { name: 'Year' }).click();
  await expect(shiftRow(page)).toBeVisible();
});
