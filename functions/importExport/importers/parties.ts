import {chunk, uniq} from 'es-toolkit';
import {hasAction} from '../../../domain/access/permissions';
import {canViewRecord} from '../../../domain/access/scope';
import {normalizeSearchText} from '../../../domain/core/searchText';
import type {Contact} from '../../../domain/customers/records';
import type {ContactValues, ImportValues} from '../../../domain/importExport/importValues';
import type {RecordOf} from '../../../domain/registry/records';
import type {Context} from '../../core/context';
import {createCustomer} from '../../customers/saveCustomer';
import {createLead} from '../../leads/createLead';
import {createSupplier} from '../../suppliers/createSupplier';
import {createProblem} from '../problems';
import type {Importer} from './importer';

const NAMES_PER_QUERY = 30;
const MAX_MATCHES_PER_QUERY = 3000;

type PartyCollection = 'customers' | 'suppliers' | 'leads';

interface PartyDefinition<Name extends PartyCollection> {
  collection: Name;
  getRowKey: (values: ImportValues[Name]) => string;
  getRecordKey: (record: RecordOf<Name>) => string;
  createRecord: (context: Context, values: ImportValues[Name]) => unknown;
}

/** Only records in the caller's scope count as duplicates, so that a preview reveals nothing about the others. */
function definePartyImporter<Name extends PartyCollection>(
  definition: PartyDefinition<Name>,
): Importer<ImportValues[Name]> {
  const {collection, getRowKey, getRecordKey, createRecord} = definition;
  return {
    getKey: getRowKey,
    async writeRows(context, rows) {
      const nameKeys = uniq(rows.map(row => normalizeSearchText(row.companyName)));
      const matches = await Promise.all(
        chunk(nameKeys, NAMES_PER_QUERY).map(keys =>
          context.store.query(collection, {
            filters: [['nameKey', 'in', keys]],
            limit: MAX_MATCHES_PER_QUERY,
          }),
        ),
      );
      const existingKeys = new Set(
        matches.flatMap(records =>
          records.filter(record => canViewRecord(context, collection, record)).map(getRecordKey),
        ),
      );
      return rows.map(row => {
        if (existingKeys.has(getRowKey(row))) {
          return createProblem('importExport.alreadyExists');
        }
        createRecord(context, row);
        return null;
      });
    },
  };
}

function extractContact<Values extends ContactValues>({
  contactName = '',
  contactEmail = '',
  contactPhone = '',
  ...fields
}: Values): [Contact, Omit<Values, keyof ContactValues>] {
  return [{name: contactName, email: contactEmail, phone: contactPhone}, fields];
}

/** Two people at one company are two leads. */
function getLeadKey(companyName: string, {email, name}: Contact): string {
  return `${normalizeSearchText(companyName)} ${email || normalizeSearchText(name)}`;
}

export const customerImporter = definePartyImporter({
  collection: 'customers',
  getRowKey: ({companyName}) => normalizeSearchText(companyName),
  getRecordKey: customer => customer.nameKey,
  createRecord(context, {companyName, address, ...values}) {
    const [contact, fields] = extractContact(values);
    createCustomer(context, {
      ...fields,
      name: companyName,
      contacts: [contact],
      addresses: address ? [{label: '', text: address}] : [],
    });
  },
});

export const leadImporter = definePartyImporter({
  collection: 'leads',
  getRowKey: values => getLeadKey(values.companyName, extractContact(values)[0]),
  getRecordKey: lead => getLeadKey(lead.name, lead.contact),
  createRecord(context, {companyName, ...values}) {
    const [contact, fields] = extractContact(values);
    const ownerId = hasAction(context.role, 'assignLeads') ? null : context.user.id;
    createLead(context, {...fields, name: companyName, contact, ownerId});
  },
});

export const supplierImporter = definePartyImporter({
  collection: 'suppliers',
  getRowKey: ({companyName}) => normalizeSearchText(companyName),
  getRecordKey: supplier => supplier.nameKey,
  createRecord: (context, {companyName, ...fields}) =>
    createSupplier(context, {
      name: companyName,
      country: null,
      representative: '',
      email: '',
      phone: '',
      address: '',
      currency: context.company.baseCurrency,
      bankDetails: '',
      note: '',
      ...fields,
    }),
});
