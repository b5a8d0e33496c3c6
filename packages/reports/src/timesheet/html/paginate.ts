import { sumOf } from '@shiftworth/pay';

/** HTML that stays on one page, and its height in pixels. */
export interface Block {
  html: string;
  height: number;
}

export interface TableBlocks {
  /** Opens the table, on every page that it reaches. */
  start: Block;
  rows: Block[];
  end: string;
}

export function joinBlocks(blocks: readonly Block[]): Block {
  return {
    html: blocks.map(({ html }) => html).join(''),
    height: sumOf(blocks, ({ height }) => height),
  };
}

/** Each page gets a table of its own, because iOS does not repeat a <thead> in print. */
export function paginate(
  intro: Block,
  tables: readonly TableBlocks[],
  pageHeight: number,
): string[] {
  const pages: string[] = [];
  let page: string[] = [];
  let used = 0;
  function place({ html, height }: Block) {
    page.push(html);
    used += height;
  }

  place(intro);
  for (const { start, rows, end } of tables) {
    keepWholeIfShort(rows, pageHeight).forEach((row, index) => {
      const isFirst = index === 0;
      const isFull =
        used + row.height + (isFirst ? start.height : 0) > pageHeight;
      if (isFull) {
        pages.push(page.join('') + (isFirst ? '' : end));
        page = [];
        used = 0;
      }
      if (isFirst || isFull) {
        place(start);
      }
      place(row);
    });
    page.push(end);
  }
  return [...pages, page.join('')];
}

function keepWholeIfShort(rows: Block[], pageHeight: number): Block[] {
  const whole = joinBlocks(rows);
  return whole.height < pageHeight / 3 ? [whole] : rows;
}
