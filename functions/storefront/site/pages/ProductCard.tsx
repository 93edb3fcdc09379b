import type {ReactNode} from 'react';
import {formatNumber} from '../../../../domain/core/numberFormat';
import {getInitialQuantity, getQuantityStep} from '../../../../domain/storefront/basket';
import {toSearchPrefix} from '../../../../domain/storefront/search';
import {normalizeSearchText} from '../../../../domain/core/searchText';
import {getProductPath} from '../../../../domain/storefront/urls';
import {getPageHref} from '../links';
import {
  BasketForm,
  CoverPhoto,
  FactList,
  formatOptionalQuantity,
  getListingAnchor,
  Price,
  type ListingProps,
} from './listingParts';

/** Returns the value that matches the search, or else the first, with a count of the others. */
function summarizeValues(values: readonly string[], searchText: string): string | null {
  const prefix = toSearchPrefix(searchText);
  const value =
    values.find(candidate => normalizeSearchText(candidate).includes(prefix)) ?? values[0];
  return values.length > 1 ? `${value}\u00a0+${values.length - 1}` : (value ?? null);
}

/** An add button that becomes a stepper, which moves by whole cartons. */
function BasketControl({site, listing}: ListingProps): ReactNode {
  const {texts, basket} = site;
  const quantity = basket.get(listing.id);
  if (quantity === undefined) {
    return (
      <BasketForm site={site} listing={listing} className="add">
        <button
          className="button outline"
          name="quantity"
          value={getInitialQuantity(listing)}
          aria-label={`${texts.addToInquiry}: ${listing.sku}`}>
          {texts.addToInquiry}
        </button>
      </BasketForm>
    );
  }
  const step = getQuantityStep(listing);
  const lowerQuantity = quantity - step < (listing.minOrderQuantity ?? 1) ? 0 : quantity - step;
  return (
    <BasketForm site={site} listing={listing} className="stepper">
      <button
        name="quantity"
        value={lowerQuantity}
        aria-label={`${lowerQuantity === 0 ? texts.remove : texts.decrease}: ${listing.sku}`}>
        −
      </button>
      <output>{formatNumber(quantity)}</output>
      <button
        name="quantity"
        value={quantity + step}
        aria-label={`${texts.increase}: ${listing.sku}`}>
        +
      </button>
    </BasketForm>
  );
}

interface ProductCardProps extends ListingProps {
  searchText: string;
  hasCover: boolean;
}

export function ProductCard({searchText, hasCover, ...props}: ProductCardProps): ReactNode {
  const {site, listing} = props;
  const {texts} = site;
  return (
    <li className="card" id={getListingAnchor(listing)}>
      <a href={getPageHref(site, getProductPath(listing.id))}>
        {hasCover && <CoverPhoto {...props} />}
        <span className="sku">{listing.sku}</span>
        <span className="name">{listing.name}</span>
      </a>
      <FactList
        className="card-facts"
        facts={[
          [texts.oem, summarizeValues(listing.oemNumbers, searchText)],
          [texts.fits, summarizeValues(listing.vehicleModels, searchText)],
          [texts.moq, formatOptionalQuantity(props, listing.minOrderQuantity)],
        ]}
      />
      <Price {...props} />
      <BasketControl {...props} />
    </li>
  );
}
