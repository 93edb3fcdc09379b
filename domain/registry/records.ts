import type {RecordDefinition, RecordDefinitions, StoredRecord} from '../core/records';
import {activityRecords, type ActivityRecords} from '../activity/records';
import {afterSalesRecords, type AfterSalesRecords} from '../afterSales/records';
import {analysisRecords, type AnalysisRecords} from '../analysis/records';
import {collectionsRecords, type CollectionsRecords} from '../collections/records';
import {companyRecords, type CompanyRecords} from '../company/records';
import {customersRecords, type CustomersRecords} from '../customers/records';
import {documentsRecords, type DocumentsRecords} from '../documents/records';
import {financeRecords, type FinanceRecords} from '../finance/records';
import {leadsRecords, type LeadsRecords} from '../leads/records';
import {mediaRecords, type MediaRecords} from '../media/records';
import {opportunitiesRecords, type OpportunitiesRecords} from '../opportunities/records';
import {ordersRecords, type OrdersRecords} from '../orders/records';
import {productionRecords, type ProductionRecords} from '../production/records';
import {productsRecords, type ProductsRecords} from '../products/records';
import {purchasingRecords, type PurchasingRecords} from '../purchasing/records';
import {qualityRecords, type QualityRecords} from '../quality/records';
import {quotesRecords, type QuotesRecords} from '../quotes/records';
import {routesRecords, type RoutesRecords} from '../routes/records';
import {shippingRecords, type ShippingRecords} from '../shipping/records';
import {stockRecords, type StockRecords} from '../stock/records';
import {stockDocsRecords, type StockDocsRecords} from '../stockDocs/records';
import {storefrontRecords, type StorefrontRecords} from '../storefront/records';
import {suppliersRecords, type SuppliersRecords} from '../suppliers/records';
import {tasksRecords, type TasksRecords} from '../tasks/records';
import {templatesRecords, type TemplatesRecords} from '../templates/records';

/** The record type of every collection under `companies/{companyId}`. */
export interface Records
  extends
    ActivityRecords,
    AfterSalesRecords,
    AnalysisRecords,
    CollectionsRecords,
    CompanyRecords,
    CustomersRecords,
    DocumentsRecords,
    FinanceRecords,
    LeadsRecords,
    MediaRecords,
    OpportunitiesRecords,
    OrdersRecords,
    ProductionRecords,
    ProductsRecords,
    PurchasingRecords,
    QualityRecords,
    QuotesRecords,
    RoutesRecords,
    ShippingRecords,
    StockRecords,
    StockDocsRecords,
    StorefrontRecords,
    SuppliersRecords,
    TasksRecords,
    TemplatesRecords {}

export type CollectionName = keyof Records;

export type RecordOf<Name extends CollectionName> = Records[Name];

export interface RecordLink {
  collection: CollectionName;
  id: string;
}

export interface DocumentLink extends RecordLink {
  number: string;
}

const RECORD_DEFINITIONS: RecordDefinitions<Records> = {
  ...activityRecords,
  ...afterSalesRecords,
  ...analysisRecords,
  ...collectionsRecords,
  ...companyRecords,
  ...customersRecords,
  ...documentsRecords,
  ...financeRecords,
  ...leadsRecords,
  ...mediaRecords,
  ...opportunitiesRecords,
  ...ordersRecords,
  ...productionRecords,
  ...productsRecords,
  ...purchasingRecords,
  ...qualityRecords,
  ...quotesRecords,
  ...routesRecords,
  ...shippingRecords,
  ...stockRecords,
  ...stockDocsRecords,
  ...storefrontRecords,
  ...suppliersRecords,
  ...tasksRecords,
  ...templatesRecords,
};

export const COLLECTION_NAMES = Object.keys(RECORD_DEFINITIONS) as CollectionName[];

export function getRecordDefinition(collection: CollectionName): RecordDefinition<StoredRecord> {
  return RECORD_DEFINITIONS[collection];
}

export function getRecordPath({collection, id}: RecordLink): string {
  return `${collection}/${id}`;
}
