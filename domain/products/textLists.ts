import {compact, uniq} from 'es-toolkit';

function splitList(text: string, separator: RegExp): string[] {
  return uniq(compact(text.split(separator).map(entry => entry.trim())));
}

/** Spaces, dots and slashes occur inside OEM numbers, so they do not separate them. */
export function splitOemNumbers(text: string): string[] {
  return splitList(text, /[\n\t|;；,，、]/);
}

/** Commas occur inside vehicle descriptions, so they do not separate them. */
export function splitVehicleModels(text: string): string[] {
  return splitList(text, /[\n|;；]/);
}
