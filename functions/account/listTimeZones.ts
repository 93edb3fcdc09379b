import {once} from 'es-toolkit';
import type {Language} from '../../domain/core/languages';
import type {Handler} from '../core/serverModule';

function getTimeZoneName(timeZone: string, language: Language): string {
  const parts = new Intl.DateTimeFormat(language, {
    timeZone,
    timeZoneName: 'longGeneric',
  }).formatToParts();
  return parts.find(part => part.type === 'timeZoneName')?.value ?? timeZone;
}

/** Hermes can neither list nor name time zones. */
export const listTimeZones: Handler<'account.listTimeZones'> = once(() =>
  [...Intl.supportedValuesOf('timeZone').filter(id => id !== 'UTC'), 'UTC'].map(id => ({
    id,
    names: {en: getTimeZoneName(id, 'en'), zh: getTimeZoneName(id, 'zh')},
  })),
);
