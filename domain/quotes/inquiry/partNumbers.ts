import {partition, uniq} from 'es-toolkit';
import {normalizeSearchText} from '../../core/searchText';
import {foldWidth} from './quantities';
import {groupIntoRuns, mayBeAffix, tokenizeText, type Token} from './tokens';
import type {FindProductIds, PartMatch, Span} from './types';

export interface PartSpan extends PartMatch, Span {}

export function countDigits(text: string): number {
  return foldWidth(text).replace(/\D/g, '').length;
}

export function resemblesPartNumber(text: string): boolean {
  return normalizeSearchText(text).length >= 5 && countDigits(text) >= 3;
}

function isInteger(token: Token | undefined): boolean {
  return token?.kind === 'group' && /^[1-9]\d*$/.test(token.text);
}

function getSpan(tokens: readonly Token[]): Span {
  return {start: tokens[0]?.start ?? 0, end: tokens[tokens.length - 1]?.end ?? 0};
}

/** Returns the ways to read `run` as one part number, longest first. */
function listReadings(run: Token[], tokens: readonly Token[]): Token[][] {
  const {start, end} = getSpan(run);
  const affixes = tokens.filter(mayBeAffix);
  const prefix = affixes.find(token => token.end === start - 1);
  const suffix = affixes.find(token => token.start === end + 1);
  const [first] = run;
  const bases = [
    ...(prefix ? [[prefix, ...run]] : []),
    run,
    // The leading letters may be a make, as in "VW 1K0 615 301".
    ...(first?.kind === 'letters' ? [run.slice(1)] : []),
  ];
  const endsWithInteger = run.length > 1 && isInteger(run[run.length - 1]);
  return [
    ...(suffix ? [[...run, suffix]] : []),
    ...bases,
    ...(endsWithInteger ? bases.map(base => base.slice(0, -1)) : []),
    ...(isInteger(first) ? [run.slice(1)] : []),
  ].filter(reading => reading.length > 0);
}

function matchRun(
  text: string,
  run: Token[],
  tokens: readonly Token[],
  findProductIds: FindProductIds,
): PartSpan {
  function matchReading(reading: readonly Token[]): PartSpan {
    const span = getSpan(reading);
    const partNumber = text.slice(span.start, span.end);
    return {...span, partNumber, candidateIds: findProductIds(partNumber), isExact: true};
  }

  const matches = listReadings(run, tokens)
    .map(matchReading)
    .filter(match => match.candidateIds.length > 0);
  const [longestMatch] = matches;
  if (longestMatch) {
    // "OF-1 200" is ambiguous when both OF-1 and OF-1200 exist.
    const alternativeMatches = matches.filter(match =>
      /^ ?\d+ ?$/.test(longestMatch.partNumber.replace(match.partNumber, '')),
    );
    return {
      ...longestMatch,
      candidateIds: uniq(
        [longestMatch, ...alternativeMatches].flatMap(match => match.candidateIds),
      ),
    };
  }
  // A suffix can name another version of the part, so a match without it is only a candidate.
  const hasSuffix = run[run.length - 1]?.kind === 'letters';
  const candidateIds = hasSuffix ? matchReading(run.slice(0, -1)).candidateIds : [];
  return {...matchReading(run), candidateIds, isExact: false};
}

/** Finds the known and unknown part numbers among the `tokens` of `text`. */
export function findPartNumbers(
  text: string,
  tokens: readonly Token[],
  findProductIds: FindProductIds,
): PartSpan[] {
  function matchRuns(runs: Token[][]): PartSpan[] {
    const matches: PartSpan[] = [];
    for (const run of runs) {
      const matchedEnd = matches[matches.length - 1]?.end ?? 0;
      const isUnused = (token: Token): boolean => token.start >= matchedEnd;
      const part =
        run.some(isUnused) &&
        matchRun(text, run.filter(isUnused), tokens.filter(isUnused), findProductIds);
      if (part && (part.candidateIds.length > 0 || resemblesPartNumber(part.partNumber))) {
        matches.push(part);
      }
    }
    return matches;
  }

  // Beside another part number, a short integer is a quantity even if some SKU equals it.
  const [integerRuns, otherRuns] = partition(
    groupIntoRuns(tokens, foldWidth(text)),
    run => run.length === 1 && isInteger(run[0]),
  );
  const parts = matchRuns(otherRuns);
  const distinctiveParts = parts.filter(part => !/^[1-9]\d{0,4}$/.test(foldWidth(part.partNumber)));
  return distinctiveParts.length > 0
    ? distinctiveParts
    : [...parts, ...matchRuns(integerRuns)].slice(0, 1);
}

/** Matches text that names one part and holds no quantity, such as a cell with alternative numbers. */
export function matchPartText(partNumber: string, findProductIds: FindProductIds): PartMatch {
  const exactIds = findProductIds(partNumber);
  if (exactIds.length > 0) {
    return {partNumber, candidateIds: exactIds, isExact: true};
  }
  const foldedText = foldWidth(partNumber);
  const parts = findPartNumbers(partNumber, tokenizeText(foldedText, []), findProductIds).filter(
    part => part.candidateIds.length > 0 && resemblesPartNumber(part.partNumber),
  );
  const hasAdjacentDigits = ({start, end}: Span): boolean =>
    /(?:^| )\d{1,5} $/.test(foldedText.slice(0, start)) ||
    /^ \d{1,5}(?: |$)/.test(foldedText.slice(end));
  return {
    partNumber,
    candidateIds: uniq(parts.flatMap(part => part.candidateIds)),
    isExact: parts.every(part => part.isExact && !hasAdjacentDigits(part)),
  };
}

/** Returns the products to choose from for an unmatched line, whose last group may have been a quantity. */
export function findCandidateIds(partNumber: string, findProductIds: FindProductIds): string[] {
  return uniq([
    ...matchPartText(partNumber, findProductIds).candidateIds,
    ...findProductIds(partNumber.replace(/ [1-9]\d*$/, '')),
  ]);
}
