import type {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {createProduct, type ProductOptions} from '../../dev/scenarios/products';
import {publishProducts} from '../../dev/scenarios/storefront';
import type {SiteResponse} from '../../functions/storefront/site/types';

export async function createPublishedProduct(company: SimulatedCompany, options?: ProductOptions) {
  const id = await createProduct(company, options);
  await publishProducts(company, [id]);
  return id;
}

export function listShownProductIds({body}: SiteResponse) {
  return [...String(body).matchAll(/id="part-([^"]+)"/g)].map(match => match[1]);
}
