import type {ReactNode} from 'react';
import {LANGUAGES, LOCALE_TAGS} from '../../../../domain/core/languages';
import type {Listing} from '../../../../domain/storefront/records';
import {getProductPath} from '../../../../domain/storefront/urls';
import {getFileUrl, getPageUrl, getPhotoPath} from '../links';
import type {Site} from '../types';

const MAX_DESCRIBED_VALUES = 4;

interface PageMetadataProps {
  site: Site;
  canonicalPath: string;
  title: string;
  description: string;
  imageUrl?: string;
}

export function PageMetadata({
  site,
  canonicalPath,
  title,
  description,
  imageUrl,
}: PageMetadataProps): ReactNode {
  return (
    <>
      <meta name="description" content={description} />
      <meta property="og:title" content={title} />
      <meta property="og:description" content={description} />
      {imageUrl && <meta property="og:image" content={imageUrl} />}
      <link rel="canonical" href={getPageUrl(site, canonicalPath)} />
      {LANGUAGES.map(language => (
        <link
          key={language}
          rel="alternate"
          hrefLang={LOCALE_TAGS[language]}
          href={getPageUrl(site, canonicalPath, language)}
        />
      ))}
    </>
  );
}

export function ProductMetadata({site, listing}: {site: Site; listing: Listing}): ReactNode {
  const {id, sku, name, oemNumbers, vehicleModels, publicPrice} = listing;
  const url = getPageUrl(site, getProductPath(id));
  const imageUrls = listing.photoKeys.map(key => getFileUrl(site, getPhotoPath(id, key)));
  const description = [
    name,
    sku,
    ...oemNumbers.slice(0, MAX_DESCRIBED_VALUES),
    ...vehicleModels.slice(0, MAX_DESCRIBED_VALUES),
  ].join(' · ');
  const structuredData = {
    '@context': 'https://schema.org',
    '@type': 'Product',
    name,
    sku,
    url,
    description,
    image: imageUrls,
    additionalProperty: oemNumbers.map(value => ({'@type': 'PropertyValue', name: 'OEM', value})),
    ...(publicPrice && {
      offers: {
        '@type': 'Offer',
        url,
        price: publicPrice.unitPrice,
        priceCurrency: publicPrice.currency,
        seller: {'@type': 'Organization', name: site.companyName},
      },
    }),
  };
  return (
    <>
      <PageMetadata
        site={site}
        canonicalPath={getProductPath(id)}
        title={name}
        description={description}
        imageUrl={imageUrls[0]}
      />
      {/* Without a literal "<", no product text can end the element or open a comment. */}
      <script type="application/ld+json">
        {JSON.stringify(structuredData).replaceAll('<', '\\u003c')}
      </script>
    </>
  );
}
