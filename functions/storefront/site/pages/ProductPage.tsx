import {compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import {getCountryName} from '../../../../domain/core/countries';
import {formatNumber} from '../../../../domain/core/numberFormat';
import {getInitialQuantity} from '../../../../domain/storefront/basket';
import {getFileHref, getPageHref, getPhotoPath} from '../links';
import {Icon} from './Icon';
import {BasketBar, Layout} from './Layout';
import {
  BasketForm,
  FactList,
  formatOptionalQuantity,
  getListingAnchor,
  Price,
  QUANTITY_INPUT_PROPS,
  type ListingProps,
} from './listingParts';
import {ProductMetadata} from './metadata';
import {SearchBand} from './SearchForm';

function Gallery({site, listing}: ListingProps): ReactNode {
  const photos = listing.photoKeys.map((key, index) => ({
    id: `photo-${index + 1}`,
    src: getFileHref(site, getPhotoPath(listing.id, key)),
    label: site.texts.describePhoto(index + 1),
  }));
  return (
    <div className="gallery">
      <div className="slides" role="group" aria-label={listing.name} tabIndex={0}>
        {photos.map(({id, src, label}) => (
          <img key={id} id={id} src={src} alt={`${listing.name}: ${label}`} />
        ))}
      </div>
      {photos.length > 1 && (
        <div className="thumbnails">
          {photos.map(({id, src, label}) => (
            <a key={id} href={`#${id}`}>
              <img src={src} alt={label} />
            </a>
          ))}
        </div>
      )}
    </div>
  );
}

function OfferPanel(props: ListingProps): ReactNode {
  const {
    site: {texts, basket},
    listing,
  } = props;
  const quantity = basket.get(listing.id);
  return (
    <div className="panel offer" id={getListingAnchor(listing)}>
      <span className="sku">{`${texts.sku} ${listing.sku}`}</span>
      <h1>{listing.name}</h1>
      <Price {...props} />
      <p className="hint">{texts.priceNote}</p>
      <FactList
        className="facts"
        facts={[
          [texts.minimumOrder, formatOptionalQuantity(props, listing.minOrderQuantity)],
          [texts.unitsPerCarton, formatOptionalQuantity(props, listing.carton.unitsPerCarton)],
        ]}
      />
      <BasketForm {...props} className="quantity-form">
        <label>
          {texts.quantity}
          <input {...QUANTITY_INPUT_PROPS} defaultValue={quantity ?? getInitialQuantity(listing)} />
        </label>
        <button className="button">{quantity ? texts.updateQuantity : texts.addToInquiry}</button>
      </BasketForm>
      {quantity && (
        <p className="added">
          <Icon name="check" />
          {`${texts.inInquiry}: ${texts.formatQuantity(quantity, listing.unit)}`}
        </p>
      )}
    </div>
  );
}

function TagPanel({title, tags}: {title: string; tags: readonly string[]}): ReactNode {
  return (
    tags.length > 0 && (
      <section className="panel">
        <h2>{title}</h2>
        <ul className="tags">
          {tags.map((tag, index) => (
            <li key={index}>{tag}</li>
          ))}
        </ul>
      </section>
    )
  );
}

function PackingPanel({
  site: {texts, language},
  listing: {carton, hsCode, origin},
}: ListingProps): ReactNode {
  const dimensions = [carton.lengthCm, carton.widthCm, carton.heightCm];
  const facts: [string, string | null][] = [
    [
      texts.cartonSize,
      dimensions.every(Boolean) ? `${dimensions.map(formatNumber).join(' × ')} cm` : null,
    ],
    [texts.netWeight, carton.netKg && `${formatNumber(carton.netKg)} kg`],
    [texts.grossWeight, carton.grossKg && `${formatNumber(carton.grossKg)} kg`],
    [texts.hsCode, hsCode],
    [texts.origin, origin && getCountryName(origin, language)],
  ];
  return (
    facts.some(([, value]) => value) && (
      <section className="panel">
        <h2>{texts.packing}</h2>
        <FactList className="facts" facts={facts} />
      </section>
    )
  );
}

export function ProductPage(props: ListingProps): ReactNode {
  const {site, listing} = props;
  const {texts} = site;
  const hasPhotos = listing.photoKeys.length > 0;
  return (
    <Layout
      site={site}
      title={compact([listing.name, listing.oemNumbers[0], listing.sku]).join(' · ')}
      metadata={<ProductMetadata {...props} />}>
      <SearchBand site={site} />
      <div className="container content">
        <a className="back" href={getPageHref(site, '')}>
          {texts.allParts}
        </a>
        <div className={hasPhotos ? 'product with-photos' : 'product'}>
          {hasPhotos && <Gallery {...props} />}
          <OfferPanel {...props} />
          <div className="specifications">
            <TagPanel title={texts.oemNumbers} tags={listing.oemNumbers} />
            <TagPanel title={texts.vehicles} tags={listing.vehicleModels} />
            <PackingPanel {...props} />
          </div>
        </div>
      </div>
      <BasketBar site={site} />
    </Layout>
  );
}
