import {omit, uniqBy} from 'es-toolkit';
import {canSeeField} from '../../domain/access/hiddenFields';
import {getCallerAudienceKeys, getOwnerKey} from '../../domain/access/scope';
import type {Page} from '../../domain/core/inputs';
import {omitNameIndex} from '../../domain/core/nameSearch';
import {getCompanyKey} from '../../domain/leads/duplicates';
import type {Duplicate, LeadFilters, LeadRow} from '../../domain/leads/operations';
import type {Lead} from '../../domain/leads/records';
import type {Context} from '../core/context';
import {mapPage, queryPage} from '../core/pages';
import {getPeriodFilters} from '../core/periodFilters';
import type {QuerySpec} from '../core/querySpec';
import {applyScope, listVisibleRecords} from '../core/scopedReads';
import {searchByName} from '../core/searchByName';
import type {Handler} from '../core/serverModule';
import {listFollowUps} from './followUps';

const MAX_DUPLICATES = 3;

function toLeadRow(lead: Lead): LeadRow {
  return omit(omitNameIndex(lead), ['inquiryLines']);
}

/** Filters by owner through `audienceKeys`, so that the filter shares the indexes of the data scope. */
async function listLeadsOfOwner(
  context: Context,
  ownerId: string | undefined,
  spec: QuerySpec<Lead>,
): Promise<Page<LeadRow>> {
  if (ownerId === undefined) {
    return mapPage(await listVisibleRecords(context, 'leads', spec), toLeadRow);
  }
  const ownerKey = getOwnerKey(ownerId);
  if (getCallerAudienceKeys(context, 'leads')?.includes(ownerKey) === false) {
    return {rows: [], nextCursor: null};
  }
  const page = await queryPage(context.store, 'leads', {
    ...spec,
    filters: [['audienceKeys', 'array-contains-any', [ownerKey]], ...(spec.filters ?? [])],
  });
  return mapPage(page, toLeadRow);
}

function matchesFilters(lead: Lead, filters: LeadFilters): boolean {
  return (['status', 'ownerId', 'channel'] as const).every(
    field => filters[field] === undefined || filters[field] === lead[field],
  );
}

export const getLead: Handler<'leads.get'> = async (context, {id}) => ({
  ...omitNameIndex(await context.store.get('leads', id)),
  followUps: await listFollowUps(context, {collection: 'leads', id}),
});

export const listLeads: Handler<'leads.list'> = async (
  context,
  {searchText, cursor, ...filters},
) => {
  if (searchText) {
    const leads = await searchByName(context, 'leads', searchText);
    return {
      rows: leads.filter(lead => matchesFilters(lead, filters)).map(toLeadRow),
      nextCursor: null,
    };
  }
  return listLeadsOfOwner(context, filters.ownerId, {
    filters: [
      ['status', '==', filters.status],
      ['channel', '==', filters.channel],
    ],
    cursor,
  });
};

export const listCountedLeads: Handler<'leads.listCounted'> = (
  context,
  {period, dateField, stage = 'created', ownerId, channel, cursor},
) =>
  listLeadsOfOwner(context, ownerId, {
    filters: [
      [`reached.${stage}`, '==', stage === 'created' ? undefined : true],
      ['channel', '==', channel],
      ...getPeriodFilters(dateField, period),
    ],
    orderBy: [dateField, 'desc'],
    cursor,
  });

function toDuplicates(
  collection: Duplicate['collection'],
  records: Omit<Duplicate, 'collection'>[],
): Duplicate[] {
  return uniqBy(records, record => record.id).map(({id, name, ownerId}) => ({
    collection,
    id,
    name,
    ownerId,
  }));
}

export const findDuplicates: Handler<'leads.findDuplicates'> = async (context, {name, email}) => {
  const companyKey = getCompanyKey(name);
  const hasSameName = (record: {name: string}): boolean =>
    getCompanyKey(record.name) === companyKey;
  const [customers, leads, leadsWithEmail] = await Promise.all([
    companyKey ? searchByName(context, 'customers', companyKey) : [],
    companyKey ? searchByName(context, 'leads', companyKey) : [],
    email && canSeeField(context.role, 'customerContact')
      ? context.store.query(
          'leads',
          applyScope(context, 'leads', {
            filters: [['contact.email', '==', email]],
            limit: MAX_DUPLICATES,
          }),
        )
      : [],
  ]);
  return [
    ...toDuplicates('customers', customers.filter(hasSameName)),
    ...toDuplicates('leads', [...leads.filter(hasSameName), ...leadsWithEmail]),
  ].slice(0, MAX_DUPLICATES);
};
