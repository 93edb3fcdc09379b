import {uniq} from 'es-toolkit';
import type {ReactNode} from 'react';
import {MAX_COUNTED_LISTINGS, type CatalogResult} from '../catalogQuery';
import {getCatalogPath, getPageHref} from '../links';
import type {Site} from '../types';
import {BasketBar, Layout} from './Layout';
import {Message} from './messagePages';
import {PageMetadata} from './metadata';
import {ProductCard} from './ProductCard';
import {SearchBand, SearchForm} from './SearchForm';

interface CatalogPageProps {
  site: Site;
  searchText: string;
  result: CatalogResult;
}

function getIntroduction({settings: {introduction}, language, texts, companyName}: Site): string {
  return introduction[language] || introduction.en || texts.describeSite(companyName);
}

function Hero({site}: {site: Site}): ReactNode {
  const {texts} = site;
  return (
    <div className="band hero">
      <div className="container">
        <div>
          <h1>{texts.headline}</h1>
          <p className="multiline">{getIntroduction(site)}</p>
          <SearchForm site={site} />
          <a href={getPageHref(site, 'inquiry#pastedList')}>{texts.pasteInvitation}</a>
        </div>
        <ol className="steps" aria-label={texts.howToOrder}>
          {texts.steps.map(({title, detail}) => (
            <li key={title}>
              <strong>{title}</strong>
              <span>{detail}</span>
            </li>
          ))}
        </ol>
      </div>
    </div>
  );
}

/** A search matches one field, so "corolla brake" finds nothing where each of its words may. */
function WordLinks({site, searchText}: Omit<CatalogPageProps, 'result'>): ReactNode {
  const words = uniq(searchText.match(/\p{L}{3,}/gu) ?? []);
  return (
    words.length > 1 && (
      <p className="words">
        <span>{site.texts.tryOneWord}</span>
        {words.map(word => (
          <a
            key={word}
            className="button outline"
            rel="nofollow"
            href={getPageHref(site, getCatalogPath(word))}>
            {word}
          </a>
        ))}
      </p>
    )
  );
}

function NoResults({site, searchText}: CatalogPageProps): ReactNode {
  const {texts} = site;
  const href = getPageHref(site, `inquiry?${new URLSearchParams({part: searchText})}`);
  return searchText ? (
    <Message
      icon="search"
      headingTag="h2"
      title={texts.noMatchTitle}
      help={texts.noMatchHelp}
      action={{label: texts.askForPart, href}}>
      <WordLinks site={site} searchText={searchText} />
    </Message>
  ) : (
    <Message
      icon="nut"
      headingTag="h2"
      title={texts.emptyCatalogTitle}
      help={texts.emptyCatalogHelp}
      action={{label: texts.sendInquiry, href}}
    />
  );
}

function Results(props: CatalogPageProps): ReactNode {
  const {site, searchText} = props;
  const {listings, hasPrevious, hasNext} = props.result;
  const [firstListing] = listings;
  const lastListing = listings.at(-1);
  if (!firstListing || !lastListing) {
    return <NoResults {...props} />;
  }
  const hasPhotos = listings.some(listing => listing.photoKeys.length > 0);
  return (
    <>
      <ul className="cards">
        {listings.map(listing => (
          <ProductCard
            key={listing.id}
            site={site}
            listing={listing}
            searchText={searchText}
            hasCover={hasPhotos}
          />
        ))}
      </ul>
      {(hasPrevious || hasNext) && (
        <nav className="pager" aria-label={site.texts.pages}>
          {hasPrevious && (
            <a
              className="button outline"
              rel="prev"
              href={getPageHref(site, getCatalogPath(searchText, {before: firstListing.sku}))}>
              {site.texts.previousPage}
            </a>
          )}
          {hasNext && (
            <a
              className="button"
              rel="next"
              href={getPageHref(site, getCatalogPath(searchText, {after: lastListing.sku}))}>
              {site.texts.nextPage}
            </a>
          )}
        </nav>
      )}
    </>
  );
}

export function CatalogPage(props: CatalogPageProps): ReactNode {
  const {site, searchText, result} = props;
  const {texts} = site;
  const isHome = searchText === '' && !result.hasPrevious;
  const title = searchText ? texts.describeSearch(searchText) : texts.catalog;
  const Heading = isHome ? 'h2' : 'h1';
  const metadata = isHome ? (
    <PageMetadata
      site={site}
      canonicalPath=""
      title={site.companyName}
      description={getIntroduction(site)}
    />
  ) : undefined;
  return (
    <Layout site={site} title={title} metadata={metadata}>
      {isHome ? <Hero site={site} /> : <SearchBand site={site} searchText={searchText} />}
      <div className="container content">
        <div className="heading-row">
          <Heading>{title}</Heading>
          <p>
            {result.matchCount > MAX_COUNTED_LISTINGS
              ? texts.formatCappedCount(MAX_COUNTED_LISTINGS)
              : texts.formatPartCount(result.matchCount)}
          </p>
          {searchText && <a href={getPageHref(site, '')}>{texts.allParts}</a>}
        </div>
        <Results {...props} />
      </div>
      <BasketBar site={site} />
    </Layout>
  );
}
