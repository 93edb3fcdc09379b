import {isEqual, sortBy, uniqWith} from 'es-toolkit';
import {countDigits, findPartNumbers, type PartSpan} from './partNumbers';
import {
  findMarkedQuantities,
  foldWidth,
  isModelYear,
  isOverlapping,
  parseQuantity,
  type QuantitySpan,
} from './quantities';
import {tokenizeText, type Token} from './tokens';
import type {FindProductIds, InquiryLine, Span} from './types';

const CORRESPONDENCE_PATTERN =
  /^(?:(?:from|to|cc|sent|date|subject|tel|phone|mob(?:ile)?|fax|whatsapp|wechat|address|p\.? ?o\.? box|total)\b|电话|手机|传真|微信|地址|日期|主题|合计|总计|\+\d)|\S@\S+\.[a-z]|https?:|www\.|\b\d\d?:\d\d\b/i;
const CLAUSE_SEPARATOR_PATTERN = /[,;、。&+]|\band\b|和|还有/i;
const PRICE_PREFIX_PATTERN = /(?:[$€£¥@]|usd|eur|rmb|cny|price|单价|价格)\s*:?\s*$/i;
const MEASURE_SUFFIX_PATTERN = /^\s*(?:[%$€元年天]|(?:mm|cm|kg|usd|eur|rmb|cny|days?|weeks?)\b)/i;

/** With fewer digits, an unknown code beside a part number is taken for a model or engine code. */
const MIN_STANDALONE_DIGITS = 7;

function findBareQuantities(
  foldedText: string,
  tokens: readonly Token[],
  parts: readonly Span[],
): QuantitySpan[] {
  return tokens.flatMap(token => {
    const quantity = parseQuantity(token.text);
    const isQuantity =
      quantity !== null &&
      !isModelYear(quantity) &&
      !parts.some(part => isOverlapping(part, token)) &&
      !PRICE_PREFIX_PATTERN.test(foldedText.slice(0, token.start)) &&
      !MEASURE_SUFFIX_PATTERN.test(foldedText.slice(token.end));
    return isQuantity ? {start: token.start, end: token.end, quantity} : [];
  });
}

/** True for either half of "1 200", which may be one number or two. */
function isHalfOfSpacedNumber(foldedText: string, span: Span, parts: readonly Span[]): boolean {
  return [...foldedText.matchAll(/(?<![\w.,/-])x?\d\d? \d{3}(?![\d.,/-])/g)]
    .map(({0: text, index}) => ({start: index, end: index + text.length}))
    .some(
      number => isOverlapping(number, span) && !parts.some(part => isOverlapping(part, number)),
    );
}

/** Leaves out model codes, and alternative numbers of a product that the line has already named. */
function selectRequestedParts(
  foldedText: string,
  parts: PartSpan[],
  markedCount: number,
): PartSpan[] {
  if (parts.length <= Math.max(1, markedCount)) {
    return parts;
  }
  const requestedParts = parts.filter((part, index) => {
    const gap = foldedText.slice(parts[index - 1]?.end ?? 0, part.start);
    const startsClause =
      (index === 0 || CLAUSE_SEPARATOR_PATTERN.test(gap)) && !/[a-z]{4} $/i.test(gap);
    return (
      part.candidateIds.length > 0 ||
      countDigits(part.partNumber) >= MIN_STANDALONE_DIGITS ||
      startsClause
    );
  });
  return uniqWith(requestedParts.length > 0 ? requestedParts : parts, (first, second) => {
    const [left, right] = sortBy([first, second], ['start']);
    return (
      first.candidateIds.length > 0 &&
      isEqual(first.candidateIds, second.candidateIds) &&
      !/\d/.test(foldedText.slice(left?.end, right?.start))
    );
  });
}

/** Reads a request that has no part number, such as "wiper blades 200 pcs". */
function readDescription(
  text: string,
  quantitySpan: QuantitySpan | undefined,
  findProductIds: FindProductIds,
): InquiryLine[] {
  const description = quantitySpan
    ? text.slice(0, quantitySpan.start) + text.slice(quantitySpan.end)
    : text;
  const partNumber = description.replace(/^[\s,;:，：-]+|[\s,;:.，。：-]+$/g, '');
  const candidateIds = findProductIds(partNumber);
  return partNumber !== '' && (quantitySpan || candidateIds.length > 0)
    ? [{partNumber, candidateIds, isExact: true, quantity: quantitySpan?.quantity ?? null}]
    : [];
}

interface LineScan {
  markedQuantities: QuantitySpan[];
  tokens: Token[];
  allParts: PartSpan[];
}

function scanLine(
  text: string,
  markedQuantities: QuantitySpan[],
  findProductIds: FindProductIds,
): LineScan {
  const tokens = tokenizeText(foldWidth(text), markedQuantities);
  const allParts = findPartNumbers(text, tokens, findProductIds);
  // In "5Q0 411 315 kit", 315 completes a known part number and counts nothing.
  const confirmedQuantities = markedQuantities.filter(({start, end}) => {
    const part = allParts.find(other => other.end + 1 === start && other.candidateIds.length === 0);
    return (
      !part ||
      findProductIds(part.partNumber + text.slice(start, end).replace(/\D+$/, '')).length === 0
    );
  });
  return confirmedQuantities.length < markedQuantities.length
    ? scanLine(text, confirmedQuantities, findProductIds)
    : {markedQuantities, tokens, allParts};
}

/** Reads one line of an email or chat. It may ask for several parts, or for none. */
export function readFreeText(text: string, findProductIds: FindProductIds): InquiryLine[] {
  // A SKU may hold any character, so try the whole line, unless its end may be a quantity.
  const candidateIds = /[\s,;:*×，]\d+$/.test(text) ? [] : findProductIds(text);
  if (candidateIds.length > 0) {
    return [{partNumber: text, candidateIds, isExact: true, quantity: null}];
  }
  const foldedText = foldWidth(text);
  const {markedQuantities, tokens, allParts} = scanLine(
    text,
    findMarkedQuantities(foldedText),
    findProductIds,
  );
  const isRequest =
    markedQuantities.length > 0 || allParts.some(part => part.candidateIds.length > 0);
  if (CORRESPONDENCE_PATTERN.test(foldedText) && !(isRequest && allParts.length > 0)) {
    return [];
  }

  const parts = selectRequestedParts(foldedText, allParts, markedQuantities.length);
  const bareQuantities = findBareQuantities(foldedText, tokens, allParts);
  const [firstPart] = parts;
  if (!firstPart) {
    const trailingQuantity = bareQuantities.find(span => span.end === text.length);
    return readDescription(text, markedQuantities[0] ?? trailingQuantity, findProductIds);
  }

  const firstQuantity = markedQuantities[0] ?? bareQuantities[0];
  const isQuantityFirst = firstQuantity !== undefined && firstQuantity.start < firstPart.start;
  return parts.map(({start, end, ...match}, index) => {
    const gap = isQuantityFirst
      ? {start: parts[index - 1]?.end ?? 0, end: parts.length === 1 ? text.length : start}
      : {start: end, end: parts[index + 1]?.start ?? text.length};
    const markedInGap = markedQuantities.filter(span => isOverlapping(span, gap));
    const [span, secondSpan] =
      markedInGap.length > 0
        ? markedInGap
        : bareQuantities.filter(bare => isOverlapping(bare, gap));
    const isCertain = span && !secondSpan && !isHalfOfSpacedNumber(foldedText, span, allParts);
    if (!isCertain) {
      return {...match, quantity: null};
    }
    // With the quantity found elsewhere, every group of the part number belongs to it.
    const exactIds = findProductIds(match.partNumber);
    return {
      ...match,
      candidateIds: exactIds.length > 0 ? exactIds : match.candidateIds,
      quantity: span.quantity,
    };
  });
}
