import {AppError} from '../../../domain/core/errors';
import {countSchema} from '../../../domain/core/schemas';
import {PRODUCT_LIMITS} from '../../../domain/products/productFields';
import {MAX_BASKET_LINES, setBasketQuantity} from '../../../domain/storefront/basket';
import {addBasketCookie, isRecordId} from './basketCookie';
import {queryCatalog} from './catalogQuery';
import {getCatalogPath, getPageHref} from './links';
import {CatalogPage} from './pages/CatalogPage';
import {ProductPage} from './pages/ProductPage';
import {createRedirect, renderPage} from './responses';
import type {RouteHandler} from './types';

/** The catalogue or a product page, with any query and fragment. */
const RETURN_PATH_PATTERN = /^(parts\/\w[\w.-]*)?([?#].*)?$/;

export const showCatalog: RouteHandler = async ({store, site, parameters}) => {
  const readParameter = (name: string): string =>
    (parameters.get(name) ?? '').trim().slice(0, PRODUCT_LIMITS.partNumberLength);
  const searchText = readParameter('q');
  const result = await queryCatalog(store, {
    searchText,
    after: readParameter('after'),
    before: readParameter('before'),
  });
  // Unpublishing can leave a saved page link past the last match.
  if (result.listings.length === 0 && result.matchCount > 0) {
    return createRedirect(getPageHref(site, getCatalogPath(searchText)));
  }
  return renderPage(<CatalogPage site={site} searchText={searchText} result={result} />);
};

export const showProduct: RouteHandler = async ({store, site}, productId) =>
  renderPage(<ProductPage site={site} listing={await store.get('listings', productId)} />);

/** Sets an absolute quantity, so a repeated request changes nothing. */
export const updateBasket: RouteHandler = ({site, parameters}) => {
  const productId = parameters.get('productId') ?? '';
  const returnPath = parameters.get('returnPath') ?? '';
  if (!isRecordId(productId) || !RETURN_PATH_PATTERN.test(returnPath)) {
    throw new AppError('core.notFound');
  }
  const {error, value: quantity} = countSchema.validate(parameters.get('quantity'));
  const basket = error ? site.basket : setBasketQuantity(site.basket, productId, quantity);
  if (basket.size > MAX_BASKET_LINES) {
    return createRedirect(getPageHref(site, 'inquiry'));
  }
  return addBasketCookie(createRedirect(getPageHref(site, returnPath)), site, basket);
};
