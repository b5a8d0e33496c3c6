import { FONT_SIZE } from './styles';

/** The most room a character takes in the phones' sans-serif fonts, in ems. */
const WIDTHS: [characters: RegExp, ems: number][] = [
  [/[ .,:;'’!fijlrt]/, 0.35],
  [/[mwMW@%]/, 1.02],
  [/[a-z\d]/, 0.57],
  [/[ -\u052f]/, 0.8],
];
const WIDEST = 1.35;

/** Breaks text into lines no wider than `width` pixels, between words where it can. */
export function wrapText(text: string, width: number): string[] {
  const lines: string[] = [];
  let line = '';
  let used = 0;
  function add(piece: string, pieceWidth: number) {
    if (used + pieceWidth > width && line !== '') {
      lines.push(line.trim());
      line = '';
      used = 0;
    }
    line += piece;
    used += pieceWidth;
  }
  for (const word of text.match(/\S+/g) ?? []) {
    const spaced = line === '' ? word : ` ${word}`;
    const wordWidth = widthOf(spaced);
    if (wordWidth <= width) {
      add(spaced, wordWidth);
    } else {
      Array.from(spaced).forEach(letter => add(letter, widthOf(letter)));
    }
  }
  return line === '' ? lines : [...lines, line.trim()];
}

function widthOf(text: string): number {
  let ems = 0;
  for (const letter of text) {
    ems += WIDTHS.find(([kind]) => kind.test(letter))?.[1] ?? WIDEST;
  }
  return ems * FONT_SIZE;
}
