export const CHANNELS = [
  'tradeFair',
  'marketplace',
  'storefront',
  'referral',
  'searchAds',
  'socialMedia',
  'outreach',
  'other',
] as const;

/** Where a lead or customer came from. */
export type Channel = (typeof CHANNELS)[number];
