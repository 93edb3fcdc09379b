import {CELL_PADDING, FONT_SIZE, PAGE_WIDTH, PRINT_COLORS} from '../layout/documentLayout';

/** In CSS pixels. Pagination estimates heights from the same values. */
export const METRICS = {
  lineHeight: 14,
  rowPadding: 4,
  boxPadding: 8,
  blockGap: 12,
  letterheadHeight: 76,
  runningHeaderHeight: 22,
  partyNameFontSize: 12,
  signatureSpace: 48,
} as const;

const {navy, ink, muted, rule, tint} = PRINT_COLORS;

// Nothing depends on a background color, because a web view may print without them.
export const STYLE_SHEET = `
@page { size: A4; margin: 12mm; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: none; text-size-adjust: none; }
body {
  width: ${PAGE_WIDTH}px; margin: 0 auto; color: ${ink}; overflow-wrap: break-word;
  font: ${FONT_SIZE}px/${METRICS.lineHeight}px Helvetica, Arial, Roboto, PingFang SC, Noto Sans CJK SC, sans-serif;
}
.page + .page { page-break-before: always; }
@media screen { .page { margin: 32px 0; } }
.letterhead, .running-header { display: flex; align-items: center; justify-content: space-between; }
.letterhead { min-height: ${METRICS.letterheadHeight}px; padding-bottom: 10px; border-bottom: 3px solid ${navy}; }
.letterhead img { max-width: 150px; max-height: 56px; margin-right: 14px; }
.issuer-name { flex: 1; min-width: 0; color: ${navy}; font-size: 16px; line-height: 20px; font-weight: bold; }
.identity { margin-left: 20px; text-align: right; white-space: nowrap; }
h1 { color: ${navy}; font-size: 20px; line-height: 26px; letter-spacing: 1px; text-transform: uppercase; }
.number { font-size: 13px; line-height: 18px; font-weight: bold; }
.running-header { min-height: ${METRICS.runningHeaderHeight}px; border-bottom: 1px solid ${rule}; }
.muted, .label { color: ${muted}; }
.label { font-size: 8px; letter-spacing: 0.5px; text-transform: uppercase; }
.party-name { font-size: ${METRICS.partyNameFontSize}px; font-weight: bold; }
table { width: 100%; margin-top: ${METRICS.blockGap}px; border-collapse: collapse; table-layout: fixed; }
tr { page-break-inside: avoid; }
th, td { text-align: left; vertical-align: top; white-space: pre-line; }
.boxes td { padding: ${METRICS.rowPadding}px ${METRICS.boxPadding}px; border: 1px solid ${rule}; }
.lines th, .lines td { padding: ${METRICS.rowPadding}px ${CELL_PADDING}px; border-bottom: 1px solid ${rule}; }
.lines th, .lines .totals td { border: solid ${navy}; border-width: 1px 0; background: ${tint}; color: ${navy}; font-weight: bold; }
.lines th { vertical-align: bottom; }
.lines .totals td { border-top-style: double; }
.lines .numeric { text-align: right; }
.lines td.numeric { white-space: nowrap; }
.signatures { display: flex; flex-direction: row-reverse; justify-content: space-between; padding-top: ${METRICS.signatureSpace + METRICS.blockGap}px; page-break-inside: avoid; }
.signatures > div { width: 42%; padding-top: ${METRICS.rowPadding}px; border-top: 1px solid ${ink}; }
`;
