import { expect, test, type Page } from '@playwright/test';
import { extractText } from 'unpdf';
import { priceShifts } from '@shiftworth/pay';
import type { Job, Shift } from '@shiftworth/records';
import { buildTimesheet } from '@shiftworth/reports';
import { timesheetHtml } from '@shiftworth/reports/html';
import { britishWording } from '../../dev/britishWording';
import { aJob, aShift, daysOf } from '../builders';
import { fiveShifts } from '../fiveShifts';

/** Prints the report, and returns the text of each page of the PDF. */
async function print(
  page: Page,
  jobs: Job[],
  shifts: Shift[],
  to = '2026-03-31',
) {
  const wording = await britishWording();
  const timesheet = buildTimesheet(
    {
      range: { from: '2026-03-01', to },
      jobs,
      shifts: priceShifts(jobs, shifts, 0),
      filterNames: [],
    },
    wording,
  );
  await page.setContent(timesheetHtml(timesheet, wording));
  const pdf = await page.pdf({
    preferCSSPageSize: true,
    path: test.info().outputPath('timesheet.pdf'),
  });
  const { text } = await extractText(new Uint8Array(pdf));
  return text.map(sheet => sheet.replace(/\s+/g, ' '));
}

test('check 8: the printed PDF has the five rows and History’s totals', async ({
  page,
}) => {
  const pages = await print(page, [aJob()], fiveShifts);

  expect(pages).toHaveLength(1);
  for (const line of [
    'Period 1 Mar – 31 Mar 2026 Job Warehouse',
    'Worked 35 h 30 min Overtime 2 h Night 4 h Total pay £750.00',
    '2 Mar 2026 09:00 17:00 Normal 0.50 7.50 0.00 0.00 £20.00 £150.00',
    '3 Mar 2026 08:00 18:00 Normal 0.00 10.00 2.00 0.00 £20.00 £220.00 Note: Stocktake',
    '4 Mar 2026 20:00 02:00 +1 Night 0.00 6.00 0.00 4.00 £20.00 £140.00',
    '9 Mar 2026 09:00 17:00 Normal 0.00 8.00 0.00 0.00 £20.00 £160.00',
    '10 Mar 2026 09:00 13:00 Normal 0.00 4.00 0.00 0.00 £20.00 £80.00',
    'Total 0.50 35.50 2.00 4.00 £750.00',
    'Overtime ×1.5 2.00 £30.00 £60.00',
  ]) {
    expect(pages[0]).toContain(line);
  }
});

test('every page of a long report has the header and its number', async ({
  page,
}) => {
  const name = 'St Bartholomew’s Hospital, Ward 12 North';
  const notes = [
    'W'.repeat(2000),
    'a\n'.repeat(1000),
    'Covered for Sam. '.repeat(20),
  ];
  const shifts = daysOf(Array(120).fill(9)).map((shift, day) => ({
    ...shift,
    jobId: day % 4 === 0 ? 'ward' : 'job',
    note: notes[day % 50] ?? '',
  }));
  const jobs = [aJob(), aJob({ id: 'ward', name, rate: 13.125 })];
  const pages = await print(page, jobs, shifts, '2026-06-30');

  expect(pages.length).toBeGreaterThan(4);
  pages.forEach((text, index) => {
    expect(text).toContain('Timesheet Period 1 Mar – 30 Jun 2026');
    expect(text).toMatch(/Date Job Start End Type|Item Hours Rate Pay/);
    expect(text).toContain(`Page ${index + 1} of ${pages.length}`);
  });
  expect(pages.join(' ').match(/08:00 17:00/g)).toHaveLength(120);
});

test('markup in a note or a job name is printed as text', async ({ page }) => {
  const note = '<script>document.body.remove()</script> =1+1 &amp; +44 7700';
  const [text] = await print(
    page,
    [aJob({ name: '<b>Bar</b>' })],
    [aShift({ note })],
  );

  expect(text).toContain(note);
  expect(text).toContain('<b>Bar</b>');
});

test('two jobs with leave, sickness and large amounts stay inside the margins', async ({
  page,
}) => {
  const name = 'St Bartholomew’s Hospital, Ward 12 North';
  const shifts = [
    aShift({ date: '2026-03-01', type: 'leave' }),
    aShift({ type: 'sick' }),
    ...daysOf(Array(100).fill(12), { jobId: 'ward', from: '22:00' }),
  ];
  await print(
    page,
    [aJob(), aJob({ id: 'ward', name, rate: 99_000_000 })],
    shifts,
    '2026-06-30',
  );

  const widths = await page
    .locator('table')
    .evaluateAll(tables => tables.map(table => table.scrollWidth));
  expect(Math.max(...widths)).toBe(712);
});
