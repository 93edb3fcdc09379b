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
