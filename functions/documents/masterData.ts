import {pick, uniq} from 'es-toolkit';
import {canSeeField} from '../../domain/access/hiddenFields';
import {getEntryName} from '../../domain/company/directory';
import {
  isPricedLine,
  type Issuer,
  type MasterData,
  type Party,
  type SourceContent,
} from '../../domain/documents/records';
import {loadCompanyProfile} from '../company/profile';
import type {Context} from '../core/context';

/** A product can have hundreds of OEM numbers. */
const PRINTED_OEM_NUMBER_COUNT = 2;

export async function loadIssuer({store, company}: Context): Promise<Issuer> {
  const profile = await loadCompanyProfile(store);
  return {
    ...pick(profile, ['address', 'phone', 'email', 'taxNumber', 'bank']),
    name: company.name,
    logoKey: profile.photos[0]?.key ?? null,
  };
}

export async function loadParty(
  {store}: Context,
  {collection, id}: SourceContent['party'],
): Promise<Party> {
  if (collection === 'suppliers') {
    const {name, address, country, representative, email, phone} = await store.get(collection, id);
    return {name, address, country, contact: {name: representative, email, phone}};
  }
  const {name, country, addresses, contacts} = await store.get(collection, id);
  return {name, country, address: addresses[0]?.text ?? '', contact: contacts[0] ?? null};
}

/** The pipeline cannot omit a field that is already rendered into a file, so it is removed beforehand. */
export function omitHiddenContact(
  {role}: Context,
  {collection}: SourceContent['party'],
  party: Party,
): Party {
  return collection === 'customers' && !canSeeField(role, 'customerContact')
    ? {...party, contact: null}
    : party;
}

export async function loadMasterData(
  context: Context,
  content: SourceContent,
): Promise<MasterData> {
  const productIds = uniq(content.lines.filter(isPricedLine).map(line => line.productId));
  const [issuer, counterparty, products] = await Promise.all([
    loadIssuer(context),
    loadParty(context, content.party),
    context.store.getMany('products', productIds),
  ]);
  return {
    issuer,
    counterparty,
    products: products.map(product => ({
      ...pick(product, ['id', 'hsCode', 'origin', 'carton']),
      oemNumbers: product.oemNumbers.slice(0, PRINTED_OEM_NUMBER_COUNT),
    })),
    warehouseName: getEntryName(context.company.warehouses, content.purchase?.warehouseId),
  };
}
