import {sum, sumBy} from 'es-toolkit';
import {FONT_SIZE} from './documentLayout';

/** Upper estimates in em for Helvetica, Arial and Roboto, first match first. Other characters count as 1 em. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ .,:;'|!()/fijlrtI-]/, 0.34],
  [/[mwMW]/, 0.95],
  [/\p{Lu}/u, 0.74],
  [/[\d\p{Ll}–]/u, 0.58],
];

function estimateCharacterWidth(character: string): number {
  return CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? 1;
}

/** Returns the width of the widest line of `text`, in CSS pixels. */
export function estimateTextWidth(text: string, fontSize = FONT_SIZE): number {
  return (
    fontSize * Math.max(...text.split('\n').map(line => sumBy([...line], estimateCharacterWidth)))
  );
}

function countWrappedLines(paragraph: string, width: number, fontSize: number): number {
  let lineCount = 1;
  let usedWidth = 0;
  for (const word of paragraph.split(' ')) {
    const wordWidth = estimateTextWidth(word, fontSize);
    if (usedWidth > 0 && usedWidth + wordWidth > width) {
      lineCount += 1;
      usedWidth = 0;
    }
    // A word wider than the line is broken anywhere.
    const breakCount = Math.max(0, Math.ceil(wordWidth / width) - 1);
    lineCount += breakCount;
    usedWidth += wordWidth - breakCount * width + estimateTextWidth(' ', fontSize);
  }
  return lineCount;
}

/** Estimates how many lines `text` takes when it wraps at `width` CSS pixels. */
export function estimateLineCount(text: string, width: number, fontSize = FONT_SIZE): number {
  return sum(text.split('\n').map(paragraph => countWrappedLines(paragraph, width, fontSize)));
}
