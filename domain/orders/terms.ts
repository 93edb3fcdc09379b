import type {Language} from '../core/languages';

export const INCOTERMS = [
  'EXW',
  'FCA',
  'CPT',
  'CIP',
  'DAP',
  'DPU',
  'DDP',
  'FAS',
  'FOB',
  'CFR',
  'CIF',
] as const;

/** An Incoterms 2020 rule. */
export type Incoterm = (typeof INCOTERMS)[number];

export interface PaymentTermsPart {
  percent: number;
  /** The part is due `dayCount` days after this event. */
  dueAfter: 'closing' | 'shipment';
  dayCount: number;
}

function splitIntoDepositAndBalance(
  depositPercent: number,
  balanceDayCount = 0,
): PaymentTermsPart[] {
  return [
    {percent: depositPercent, dueAfter: 'closing', dayCount: 7},
    {percent: 100 - depositPercent, dueAfter: 'shipment', dayCount: balanceDayCount},
  ];
}

export const PAYMENT_TERMS_PARTS = {
  deposit30: splitIntoDepositAndBalance(30),
  deposit50: splitIntoDepositAndBalance(50),
  deposit30Net30: splitIntoDepositAndBalance(30, 30),
  prepaid: [{percent: 100, dueAfter: 'closing', dayCount: 7}],
  onShipment: [{percent: 100, dueAfter: 'shipment', dayCount: 0}],
  net30: [{percent: 100, dueAfter: 'shipment', dayCount: 30}],
  net60: [{percent: 100, dueAfter: 'shipment', dayCount: 60}],
} satisfies Record<string, PaymentTermsPart[]>;

export type PaymentTerms = keyof typeof PAYMENT_TERMS_PARTS;

export const PAYMENT_TERMS = Object.keys(PAYMENT_TERMS_PARTS) as PaymentTerms[];

/** Shown in the app and printed on documents by the server. */
export const PAYMENT_TERMS_TEXTS: Record<Language, Record<PaymentTerms, string>> = {
  en: {
    deposit30: '30% deposit, 70% before shipment',
    deposit50: '50% deposit, 50% before shipment',
    deposit30Net30: '30% deposit, 70% 30 days after shipment',
    prepaid: '100% in advance',
    onShipment: '100% on shipment',
    net30: '30 days after shipment',
    net60: '60 days after shipment',
  },
  zh: {
    deposit30: '30% 定金，70% 发货前付清',
    deposit50: '50% 定金，50% 发货前付清',
    deposit30Net30: '30% 定金，70% 发货后 30 天',
    prepaid: '100% 预付',
    onShipment: '发货时付清',
    net30: '发货后 30 天',
    net60: '发货后 60 天',
  },
};
