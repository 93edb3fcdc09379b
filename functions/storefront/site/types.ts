import type {Language} from '../../../domain/core/languages';
import type {Basket} from '../../../domain/storefront/basket';
import type {StorefrontSettings} from '../../../domain/storefront/records';
import type {ServerEnvironment} from '../../core/environment';
import type {UnitOfWork} from '../../core/UnitOfWork';
import type {SiteTexts} from './texts';

export interface SiteRequest {
  /** The function's public URL, without a trailing slash. */
  baseUrl: string;
  method: string;
  /** The path and query below `baseUrl`. */
  url: string;
  clientAddress: string;
  cookie?: string;
  ifNoneMatch?: string;
  /** URL-encoded form fields. */
  body?: Buffer;
}

export interface SiteResponse {
  status: number;
  headers: Record<string, string>;
  body: string | Buffer;
}

/** What pages know of the company and the visitor. It holds only public data. */
export interface Site {
  baseUrl: string;
  companyName: string;
  logoKey: string | undefined;
  settings: StorefrontSettings;
  language: Language;
  texts: SiteTexts;
  basket: Basket;
  /** The current page and its query, relative to the language's home page. */
  pagePath: string;
}

export interface RouteContext {
  environment: ServerEnvironment;
  companyId: string;
  store: UnitOfWork;
  site: Site;
  request: SiteRequest;
  /** The form fields of a POST, and otherwise the query. */
  parameters: URLSearchParams;
}

/** `captures` are the groups of the route's pattern. */
export type RouteHandler = (
  context: RouteContext,
  ...captures: string[]
) => SiteResponse | Promise<SiteResponse>;
