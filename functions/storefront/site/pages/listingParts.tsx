import {compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import {LIMITS} from '../../../../domain/core/limits';
import {formatPrice} from '../../../../domain/core/numberFormat';
import type {Listing} from '../../../../domain/storefront/records';
import {getFileHref, getPageHref, getPhotoPath} from '../links';
import type {Site} from '../types';
import {Icon} from './Icon';

export interface ListingProps {
  site: Site;
  listing: Listing;
}

export function Price({site: {texts}, listing: {publicPrice, unit}}: ListingProps): ReactNode {
  return publicPrice ? (
    <p className="price">
      {/* "$" and "¥" each stand for several currencies, so the site shows the code. */}
      <strong>{`${publicPrice.currency} ${formatPrice(publicPrice.unitPrice)}`}</strong>
      {` ${texts.formatPerUnit(unit)}`}
    </p>
  ) : (
    <p className="price on-request">{texts.priceOnRequest}</p>
  );
}

/** The first photo, or a label with the SKU in its place. */
export function CoverPhoto({
  site,
  listing: {
    id,
    sku,
    photoKeys: [photoKey],
  },
}: ListingProps): ReactNode {
  return photoKey ? (
    <img
      className="cover"
      src={getFileHref(site, getPhotoPath(id, photoKey))}
      alt=""
      loading="lazy"
    />
  ) : (
    <div className="cover no-photo" aria-hidden>
      <Icon name="nut" />
      <span>{sku}</span>
    </div>
  );
}

interface FactListProps {
  className: string;
  /** A fact without a value is left out. */
  facts: [label: string, value: string | null][];
}

export function FactList({className, facts}: FactListProps): ReactNode {
  const rows = facts.map(
    ([label, value]) =>
      value && (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value}</dd>
        </div>
      ),
  );
  return <dl className={className}>{compact(rows)}</dl>;
}

export function formatOptionalQuantity(
  {site, listing}: ListingProps,
  quantity: number | null,
): string | null {
  return quantity === null ? null : site.texts.formatQuantity(quantity, listing.unit);
}

export function getListingAnchor({id}: Listing): string {
  return `part-${id}`;
}

/** Posts the `quantity` among `children` to the basket, and returns to the listing on the same page. */
export function BasketForm({
  site,
  listing,
  className,
  children,
}: ListingProps & {className: string; children: ReactNode}): ReactNode {
  return (
    <form className={className} method="post" action={getPageHref(site, 'basket')}>
      <input type="hidden" name="productId" value={listing.id} />
      <input
        type="hidden"
        name="returnPath"
        value={`${site.pagePath}#${getListingAnchor(listing)}`}
      />
      {children}
    </form>
  );
}

export const QUANTITY_INPUT_PROPS = {
  name: 'quantity',
  type: 'number',
  inputMode: 'numeric',
  min: 1,
  max: LIMITS.quantity,
  required: true,
} as const;
