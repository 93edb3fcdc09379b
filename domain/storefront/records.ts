import type {Timestamp} from '../core/dates';
import type {Language} from '../core/languages';
import type {RecordDefinitions, StoredRecord} from '../core/records';
import type {PublicProduct} from './publicProduct';

/** The id of a company's only storefront, and of its inquiry log. */
export const STOREFRONT_ID = 'main';

/** All of it is public. A detail that was not given is empty. */
export interface StorefrontSettings {
  isEnabled: boolean;
  /** The last segment of the site's URL. */
  slug: string;
  introduction: Record<Language, string>;
  email: string;
  phone: string;
  whatsApp: string;
  address: string;
}

export interface Storefront extends StoredRecord, StorefrontSettings {
  /** Every slug that the company has used. The earlier ones redirect to `slug`. */
  reservedSlugs: string[];
}

/** The only product data that the site reads. Its id is the product's. */
export interface Listing extends StoredRecord, PublicProduct {
  searchPrefixes: string[];
  /** A hash of the id in [0, 1), which spreads listings evenly over the sitemap files. */
  sitemapPosition: number;
}

export interface LoggedInquiry {
  senderHash: string;
  sentAt: Timestamp;
}

/** The inquiries that count toward the rate limits. */
export interface InquiryLog extends StoredRecord {
  inquiries: LoggedInquiry[];
}

export interface StorefrontRecords {
  storefronts: Storefront;
  listings: Listing;
  inquiryLogs: InquiryLog;
}

export const storefrontRecords: RecordDefinitions<StorefrontRecords> = {
  storefronts: {modules: ['storefront'], isScoped: false, unindexedFields: ['introduction']},
  listings: {
    modules: [],
    isScoped: false,
    // Searches use the composite indexes on `searchPrefixes` and `sku`.
    unindexedFields: ['oemNumbers', 'vehicleModels', 'carton', 'photoKeys', 'searchPrefixes'],
  },
  inquiryLogs: {modules: [], isScoped: false, unindexedFields: ['inquiries']},
};
