import Papa from 'papaparse';
import { isDateOrTime } from './cells/kindOf';
import { MAX_FILE_BYTES, TimesheetError } from './TimesheetError';

export interface Row {
  line: number;
  cells: string[];
}

const SEPARATORS = [',', ';', '\t', '|'];
const OPENING_LENGTH = 20_000;
const OPENING_ROWS = 40;
const UTF_16 = /^\0?([^\0]\0){4}/;
const OTHER_FORMAT = /^\s*(%PDF|<[?!a-z]|\{|\[\s*[{["]|BEGIN:)/i;
const BINARY = /\0\0/;

export function splitRows(file: string): Row[] {
  refuseUnreadable(file);
  const text = file.replace(/[\uFEFF\0]/g, '').replace(/\r\n?/g, '\n');
  let nextLine = 1;
  return parse(text, separatorOf(text)).map(cells => {
    const line = nextLine;
    nextLine += cells.join('').split('\n').length;
    return { line, cells };
  });
}

function refuseUnreadable(file: string) {
  const opening = file.slice(0, OPENING_LENGTH);
  if (file.length > MAX_FILE_BYTES) {
    throw new TimesheetError('tooLarge');
  }
  if (OTHER_FORMAT.test(opening) || BINARY.test(opening)) {
    throw new TimesheetError('notCsv');
  }
  // Bytes that are not UTF-8 arrive as the replacement character.
  if (file.includes('\uFFFD') || UTF_16.test(opening)) {
    throw new TimesheetError('notUtf8');
  }
}

/** The one that sets most dates and times apart. Titles and decimal commas mislead Papa's own guess. */
function separatorOf(text: string): string {
  return SEPARATORS.map(separator => {
    const cells = parse(text.slice(0, OPENING_LENGTH), separator)
      .slice(0, OPENING_ROWS)
      .flat();
    const times = cells.filter(isDateOrTime);
    return { separator, times: times.length, cells: cells.length };
  }).reduce((best, next) =>
    (next.times - best.times || next.cells - best.cells) > 0 ? next : best,
  ).separator;
}

function parse(text: string, delimiter: string): string[][] {
  return Papa.parse<string[]>(tidyQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
  }).data;
}

/**
 * Papa sees a quote only at the very start of a field. So spaces before a
 * quoted field go, and a stray quote gains one, or it would swallow the rows below.
 */
function tidyQuotes(text: string, separator: string): string {
  const field = new RegExp(
    `(^|[${separator}]) *(?:("[^"]*(?:""[^"]*)*") *(?=[${separator}]|$)|")`,
    'gm',
  );
  return text.replace(
    field,
    (_, before: string, quoted?: string) => before + (quoted ?? ' "'),
  );
}
