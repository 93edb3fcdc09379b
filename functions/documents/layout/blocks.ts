import {compact} from 'es-toolkit';
import {getCountryName} from '../../../domain/core/countries';
import type {Issuer, Party} from '../../../domain/documents/records';
import type {LabeledText, PartyBlock} from './documentLayout';
import type {DocumentTexts} from './texts';

type OptionalEntry = [label: string, text: string | false | null | undefined];

const BANK_FIELDS = [
  'accountName',
  'accountNumber',
  'bankName',
  'swiftCode',
  'bankAddress',
] as const;

/** Leaves out the entries without text. */
export function toLabeledTexts(entries: OptionalEntry[]): LabeledText[] {
  return entries.flatMap(([label, text]) => (text ? {label, text} : []));
}

function formatEntries(entries: OptionalEntry[], texts: DocumentTexts): string {
  return toLabeledTexts(entries)
    .map(({label, text}) => `${label}${texts.labelSeparator}${text}`)
    .join('\n');
}

export function buildIssuerBlock(label: string, issuer: Issuer, texts: DocumentTexts): PartyBlock {
  const details = formatEntries(
    [
      [texts.phone, issuer.phone],
      [texts.email, issuer.email],
      [texts.taxNumber, issuer.taxNumber],
    ],
    texts,
  );
  return {label, name: issuer.name, text: compact([issuer.address, details]).join('\n')};
}

export function buildPartyBlock(
  label: string,
  {name, address, country, contact}: Party,
  texts: DocumentTexts,
): PartyBlock {
  const countryName = country ? getCountryName(country, texts.language) : '';
  const details = formatEntries(
    [
      [texts.attention, contact?.name],
      [texts.phone, contact?.phone],
      [texts.email, contact?.email],
    ],
    texts,
  );
  return {
    label,
    name,
    text: compact([address, !address.includes(countryName) && countryName, details]).join('\n'),
  };
}

export function formatBankDetails({bank}: Issuer, texts: DocumentTexts): string {
  return formatEntries(
    BANK_FIELDS.map(field => [texts.bank[field], bank[field]]),
    texts,
  );
}
