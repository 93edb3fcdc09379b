import {isPresetName} from '../../../domain/access/presets';
import type {StepType} from '../../../domain/core/records';
import type {ExportEntity} from '../../../domain/importExport/exportEntities';
import {EMAIL_ENTITIES} from '../../../domain/templates/emailTemplates';
import type {TemplateColumn} from '../../../domain/templates/records';
import {describeStep} from '../../locales/describe';
import {translate, translateUnchecked, type TranslationKey} from '../../locales/i18n';

type Field = TemplateColumn['field'];

type MessageGroup<Key> = Key extends `${infer Module}.${infer Group}.${string}`
  ? `${Module}.${Group}`
  : never;

/** The group of messages that names each field's values. */
type LabelGroups = Partial<Record<Field, MessageGroup<TranslationKey>>>;

const SHARED_GROUPS: LabelGroups = {
  unit: 'core.units',
  channel: 'customers.channels',
  paymentTerms: 'orders.paymentTerms',
};

const ENTITY_GROUPS: Partial<Record<ExportEntity, LabelGroups>> = {
  afterSales: {status: 'afterSales.statuses', type: 'afterSales.types'},
  collectionItems: {status: 'collections.statuses'},
  leads: {status: 'leads.statuses'},
  moneyDocs: {status: 'finance.statuses', kind: 'finance.kinds'},
  opportunities: {status: 'opportunities.statuses', stage: 'opportunities.stages'},
  orders: {status: 'orders.statuses'},
  productionPlans: {status: 'production.statuses'},
  products: {status: 'products.statuses', storefrontStatus: 'storefront.filters'},
  purchaseOrders: {status: 'purchasing.orderStatuses'},
  purchasePlans: {status: 'purchasing.planStatuses'},
  quotes: {status: 'quotes.statuses'},
  shippingPlans: {status: 'shipping.statuses'},
  stockDocs: {status: 'stockDocs.statuses', kind: 'stockDocs.kinds'},
  templates: {kind: 'templates.kinds', entity: 'importExport.entities'},
  users: {status: 'importExport.userStatuses'},
};

/** Translates a stored code, such as a status. Any other value is returned as it is. */
export function describeValue(entity: ExportEntity | null, field: Field, value: string): string {
  if (entity === 'tasks' && field === 'type') {
    return describeStep(value as StepType, 'label');
  }
  if (field === 'role' && isPresetName(value)) {
    return translate(`access.presets.${value}`);
  }
  if (field === 'entity' && EMAIL_ENTITIES.some(emailEntity => emailEntity === value)) {
    return translateUnchecked(`templates.emailEntities.${value}`);
  }
  const group = (entity && ENTITY_GROUPS[entity]?.[field]) ?? SHARED_GROUPS[field];
  return group ? translateUnchecked(`${group}.${value}`) : value;
}
