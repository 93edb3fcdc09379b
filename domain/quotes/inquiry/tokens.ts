import type {Span} from './types';

// A grouped number, or Latin and Cyrillic letters and digits with inner punctuation. Chinese text separates tokens.
const TOKEN_PATTERN =
  /[1-9]\d{0,2}(?:,\d{3})+(?![\w-])|[a-z\d\u00c0-\u00d6\u00d8-\u04ff]+(?:[-‐–./_][a-z\d\u0400-\u04ff]+)*/gi;

const SHORT_WORD_PATTERN =
  /^(?:x|i|of|in|to|at|or|is|we|no|on|me|us|hi|ok|oe|pn|by|do|if|it|for|and|the|oem|ref|qty|pcs|set|pad|oil|air|kit|usd|eur|rmb|cny|fob|cif|pls)$/i;

/**
 * - code: long enough to be a part number alone ("04465-02220")
 * - group: may be one group of a spaced part number ("1K0", "615")
 * - letters: may be a prefix or suffix of a part number ("A", "AB")
 * - word: anything else, including dates and prices
 */
type TokenKind = 'code' | 'group' | 'letters' | 'word';

export interface Token extends Span {
  text: string;
  kind: TokenKind;
}

const NON_PART_NUMBER_PATTERNS = [
  /^\d{1,3}(?:,\d{3})+$/,
  /^\d{1,2}\.\d{1,3}[a-z]{0,3}$/i,
  /^(?:19|20)\d\d[-–/](?:19|20)\d\d$/,
  /^(?:\d\d?[-./]\d\d?[-./]20\d\d|20\d\d[-./]\d\d?[-./]\d\d?)$/,
];

/** True for a token such as "gdb" or the oversize "10", which belongs to a part number only if the catalogue says so. */
export function mayBeAffix({text}: Token): boolean {
  return /^(?:[a-z]{1,4}|(?=.*\d).{1,5})$/i.test(text) && !SHORT_WORD_PATTERN.test(text);
}

function classifyToken(text: string): TokenKind {
  if (!/\d/.test(text)) {
    return /^(?:[A-Z]{1,3}|[a-z]{2})$/.test(text) && !SHORT_WORD_PATTERN.test(text)
      ? 'letters'
      : 'word';
  }
  if (NON_PART_NUMBER_PATTERNS.some(pattern => pattern.test(text))) {
    return 'word';
  }
  return text.length >= 6 ? 'code' : 'group';
}

/** Skips the text of `excludedSpans`. */
export function tokenizeText(foldedText: string, excludedSpans: readonly Span[]): Token[] {
  const maskedText = excludedSpans.reduce(
    (text, {start, end}) => text.slice(0, start).padEnd(end) + text.slice(end),
    foldedText,
  );
  return [...maskedText.matchAll(TOKEN_PATTERN)].map(({0: text, index}) => ({
    start: index,
    end: index + text.length,
    text,
    kind: classifyToken(text),
  }));
}

function canExtendRun(run: readonly Token[], token: Token, foldedText: string): boolean {
  const previous = run[run.length - 1];
  if (!previous || foldedText.slice(previous.end, token.start) !== ' ') {
    return false;
  }
  if (previous.kind === 'letters') {
    return run.length === 1 && token.kind !== 'letters';
  }
  return token.kind === 'letters' || (previous.kind === 'group' && token.kind === 'group');
}

/** Groups the tokens that single spaces join into what may be one part number. */
export function groupIntoRuns(tokens: readonly Token[], foldedText: string): Token[][] {
  const runs: Token[][] = [];
  for (const token of tokens.filter(({kind}) => kind !== 'word')) {
    const run = runs[runs.length - 1];
    if (run && canExtendRun(run, token, foldedText)) {
      run.push(token);
    } else {
      runs.push([token]);
    }
  }
  return runs.filter(run => run.some(token => token.kind !== 'letters'));
}
