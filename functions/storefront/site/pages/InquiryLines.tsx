import type {ReactNode} from 'react';
import type {FieldErrors, InquiryForm} from '../inquiryForm';
import {getProductPath} from '../../../../domain/storefront/urls';
import {getPageHref} from '../links';
import type {Site} from '../types';
import {CoverPhoto, formatOptionalQuantity, Price, QUANTITY_INPUT_PROPS} from './listingParts';

export interface InquiryFormProps {
  site: Site;
  form: InquiryForm;
  errors: FieldErrors;
}

export function InquiryLines({site, form: {lines}, errors}: InquiryFormProps): ReactNode {
  const {texts} = site;
  const hasPhotos = lines.some(({listing}) => listing.photoKeys.length > 0);
  return (
    <section className="panel">
      <h2>{texts.chosenParts}</h2>
      {lines.length === 0 && <p className="hint">{texts.noChosenParts}</p>}
      {lines.map(({listing, quantity}, index) => {
        const error = errors.get(`lines.${index}.quantity`);
        const errorId = `quantity-${index}-error`;
        const minimumOrder = formatOptionalQuantity({site, listing}, listing.minOrderQuantity);
        return (
          <div className="line" key={listing.id}>
            {hasPhotos && <CoverPhoto site={site} listing={listing} />}
            <div className="line-text">
              <span className="sku">{listing.sku}</span>
              <a className="name" href={getPageHref(site, getProductPath(listing.id))}>
                {listing.name}
              </a>
              <Price site={site} listing={listing} />
              {minimumOrder && <p className="hint">{`${texts.moq} ${minimumOrder}`}</p>}
            </div>
            <div className="line-controls">
              <input type="hidden" name="productId" value={listing.id} />
              <input
                {...QUANTITY_INPUT_PROPS}
                defaultValue={quantity}
                aria-label={`${texts.quantity}: ${listing.sku}`}
                aria-invalid={error !== undefined}
                aria-describedby={error && errorId}
              />
              <button
                className="button plain"
                name="remove"
                value={listing.id}
                aria-label={`${texts.remove}: ${listing.sku}`}
                formNoValidate>
                {texts.remove}
              </button>
            </div>
            {error && (
              <p className="error" id={errorId}>
                {error}
              </p>
            )}
          </div>
        );
      })}
      <div className="panel-actions">
        <a className="button outline" href={getPageHref(site, '')}>
          {texts.browseCatalog}
        </a>
        {lines.length > 0 && (
          <button className="button plain" name="update" formNoValidate>
            {texts.saveQuantities}
          </button>
        )}
      </div>
    </section>
  );
}
