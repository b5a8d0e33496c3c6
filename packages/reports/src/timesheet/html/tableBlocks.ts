import type { Cell, Column, Row, Table, Wording } from '../timesheet';
import { escapeHtml } from './escapeHtml';
import { joinBlocks, type Block, type TableBlocks } from './paginate';
import {
  CONTENT_WIDTH,
  FONT_SIZE,
  LINE_HEIGHT,
  ROW_PADDING,
  TABLE_TITLE_HEIGHT,
} from './styles';
import { wrapText } from './wrapText';

const DIGIT_WIDTH = 0.57 * FONT_SIZE;
const NOTE_WIDTH = CONTENT_WIDTH - FONT_SIZE;
const MOST_COLUMNS_AT_FULL_SIZE = 11;

export function tableBlocks(table: Table, wording: Wording): TableBlocks {
  const { title, columns, rows, closingRows } = table;
  const draw = (row: Row) =>
    joinBlocks([
      cellsBlock(row.cells, columns, wording),
      ...noteBlocks(row.note, table),
    ]);
  const headings = columns.map(
    column =>
      `<th${alignmentOf(column)} style="width:${column.width}ch">${escapeHtml(column.label)}</th>`,
  );
  const size =
    columns.length > MOST_COLUMNS_AT_FULL_SIZE ? ' class="dense"' : '';
  return {
    start: {
      html: `<h2>${escapeHtml(title)}</h2><table${size}><thead><tr>${headings.join('')}</tr></thead><tbody>`,
      height: TABLE_TITLE_HEIGHT + LINE_HEIGHT + ROW_PADDING,
    },
    rows: [
      ...rows.slice(0, -1).map(draw),
      // The total takes the last row along, so it never stands alone on a page.
      joinBlocks([
        ...rows.slice(-1).map(draw),
        ...closingRows.map(({ cells }) =>
          cellsBlock(cells, columns, wording, 'closing'),
        ),
      ]),
    ],
    end: '</tbody></table>',
  };
}

function cellsBlock(
  cells: Cell[],
  columns: Column[],
  wording: Wording,
  className = '',
): Block {
  let mostLines = 1;
  const html = columns.map((column, index) => {
    const cell = cells[index];
    const lines = cell ? linesOf(cell, column, wording) : [];
    mostLines = Math.max(mostLines, lines.length);
    return `<td${alignmentOf(column)}>${escapeHtml(lines.join('\n'))}</td>`;
  });
  return {
    html: `<tr class="${className}">${html.join('')}</tr>`,
    height: mostLines * LINE_HEIGHT + ROW_PADDING,
  };
}

/** A note runs under its row, where even the longest fits on one page. */
function noteBlocks(note: string, { columns, noteLabel }: Table): Block[] {
  if (note.trim() === '') {
    return [];
  }
  const lines = wrapText(`${noteLabel}: ${note}`, NOTE_WIDTH);
  return [
    {
      html: `<tr class="note"><td colspan="${columns.length}">${escapeHtml(lines.join('\n'))}</td></tr>`,
      height: lines.length * LINE_HEIGHT + ROW_PADDING / 2,
    },
  ];
}

function linesOf(cell: Cell, { width }: Column, wording: Wording): string[] {
  switch (cell.kind) {
    case 'text':
      return wrapText(cell.text, width * DIGIT_WIDTH);
    case 'date':
      return [wording.date(cell.date)];
    case 'time':
      return [
        wording.time(cell.time) +
          (cell.daysLater > 0 ? ` +${cell.daysLater}` : ''),
      ];
    case 'hours':
      return [wording.hours(cell.hours)];
    case 'rate':
    case 'money':
      return [wording[cell.kind](cell.amount)];
  }
}

function alignmentOf({ isFigure }: Column): string {
  return isFigure ? ' class="figure"' : '';
}
