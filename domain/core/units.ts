export const UNITS = ['piece', 'set', 'pair', 'g', 'mm', 'ml'] as const;

/** The unit in which a product's whole-number quantities are counted. */
export type Unit = (typeof UNITS)[number];
