import type { Fact, Timesheet, Wording } from '../timesheet';
import { escapeHtml } from './escapeHtml';
import { joinBlocks, paginate, type Block } from './paginate';
import {
  CONTENT_HEIGHT,
  CONTENT_WIDTH,
  LINE_HEIGHT,
  STYLES,
  SUMMARY_HEIGHT,
  TITLE_HEIGHT,
} from './styles';
import { tableBlocks } from './tableBlocks';
import { wrapText } from './wrapText';

export { PAPER } from './styles';

const SCOPE_WIDTH = 0.9 * CONTENT_WIDTH;

/** A page to print on `PAPER`, already cut into sheets. It loads and runs nothing. */
export function timesheetHtml(
  { title, scope, summary, tables }: Timesheet,
  wording: Wording,
): string {
  const header = joinBlocks([
    { html: `<h1>${escapeHtml(title)}</h1>`, height: TITLE_HEIGHT },
    ...scope.map(scopeBlock),
  ]);
  const pages = paginate(
    summaryBlock(summary),
    tables.map(table => tableBlocks(table, wording)),
    CONTENT_HEIGHT - header.height,
  );
  const sheets = pages.map(
    (page, index) => `<section>
<article><header>${header.html}</header>${page}</article>
<footer><p>${escapeHtml(wording.labels.footnote)}</p><p>${escapeHtml(wording.page(index + 1, pages.length))}</p></footer>
</section>`,
  );
  return `<!doctype html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escapeHtml(title)}</title><style>${STYLES}</style></head>
<body>${sheets.join('')}</body></html>`;
}

function scopeBlock({ label, value }: Fact): Block {
  const lines = wrapText(value, SCOPE_WIDTH);
  return {
    html: `<dl class="scope">${factHtml({ label, value: lines.join('\n') })}</dl>`,
    height: lines.length * LINE_HEIGHT,
  };
}

function summaryBlock(facts: Fact[]): Block {
  const tiles = facts.map(fact => `<dl>${factHtml(fact)}</dl>`);
  return {
    html: `<div class="summary">${tiles.join('')}</div>`,
    height: SUMMARY_HEIGHT,
  };
}

function factHtml({ label, value }: Fact): string {
  return `<dt>${escapeHtml(label)}</dt><dd>${escapeHtml(value)}</dd>`;
}
