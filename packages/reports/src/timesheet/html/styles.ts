/** A4, in points. */
export const PAPER = { width: 595, height: 842 };

// In CSS pixels. Pages are filled by adding these up, so the styles use no other heights.
const PAGE_WIDTH = 792;
const MARGIN = 40;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const CONTENT_HEIGHT = 980;
export const FONT_SIZE = 10;
export const LINE_HEIGHT = 14;
export const ROW_PADDING = 11;
export const TITLE_HEIGHT = 36;
export const SUMMARY_HEIGHT = 76;
export const TABLE_TITLE_HEIGHT = 44;

// Lines rather than fills, which iOS leaves out when it prints.
export const STYLES = `
@page { size: ${PAPER.width}pt ${PAPER.height}pt; margin: 0 }
* { box-sizing: border-box; margin: 0; padding: 0 }
body { width: ${PAGE_WIDTH}px; color: #0F172A; background: #FFF; -webkit-text-size-adjust: none;
  font: ${FONT_SIZE}px/${LINE_HEIGHT}px Helvetica, Arial, sans-serif }
section { padding: ${MARGIN}px ${MARGIN}px 0 }
section + section { page-break-before: always }
article { min-height: ${CONTENT_HEIGHT + LINE_HEIGHT}px }
h1 { height: ${TITLE_HEIGHT}px; font-size: 22px; line-height: 28px; color: #1D4ED8 }
h2 { height: ${TABLE_TITLE_HEIGHT}px; padding-top: 24px; font-size: 13px }
.scope { display: flex; white-space: pre }
.scope dt { width: 60px }
dd { font-weight: bold }
.summary { display: flex; height: ${SUMMARY_HEIGHT}px; padding-top: 18px; white-space: pre }
.summary dl { flex: auto; padding: 10px 12px; border: 1px solid #CBD3E1; border-radius: 8px }
.summary dl + dl { margin-left: 8px }
.summary dl:last-child { border-color: #1D4ED8; color: #1D4ED8 }
.summary dd { font-size: 16px; line-height: 22px }
table { width: 100%; border-spacing: 0 }
.dense { font-size: ${FONT_SIZE - 1}px }
th, td { padding: 5px 3px; text-align: left; vertical-align: top; white-space: pre }
th { border-bottom: 1px solid #0F172A }
td { border-top: 1px solid #E1E7F0 }
.figure { text-align: right }
.note td { padding-top: 0; border: 0 }
.closing:last-child td { border-color: #0F172A; font-weight: bold }
dt, th, .note, footer { color: #556178 }
footer { display: flex; justify-content: space-between; font-size: 9px }
`;
