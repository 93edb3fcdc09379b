import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {AfterSalesScreenParams} from '../screens/afterSales';
import type {AnalysisScreenParams} from '../screens/analysis';
import type {CollectionsScreenParams} from '../screens/collections';
import type {CompanyScreenParams} from '../screens/company';
import type {CustomersScreenParams} from '../screens/customers';
import type {FinanceScreenParams} from '../screens/finance';
import type {HomeScreenParams} from '../screens/home';
import type {ImportExportScreenParams} from '../screens/importExport';
import type {IntegrityScreenParams} from '../screens/integrity';
import type {LeadsScreenParams} from '../screens/leads';
import type {OpportunitiesScreenParams} from '../screens/opportunities';
import type {OrdersScreenParams} from '../screens/orders';
import type {OutboxScreenParams} from '../screens/outbox';
import type {PlanningScreenParams} from '../screens/planning';
import type {ProductionScreenParams} from '../screens/production';
import type {ProductsScreenParams} from '../screens/products';
import type {PurchasingScreenParams} from '../screens/purchasing';
import type {QualityScreenParams} from '../screens/quality';
import type {QuotesScreenParams} from '../screens/quotes';
import type {RoutesScreenParams} from '../screens/routes';
import type {ShippingScreenParams} from '../screens/shipping';
import type {StockScreenParams} from '../screens/stock';
import type {StockDocsScreenParams} from '../screens/stockDocs';
import type {StorefrontScreenParams} from '../screens/storefront';
import type {SuppliersScreenParams} from '../screens/suppliers';
import type {TasksScreenParams} from '../screens/tasks';
import type {TemplatesScreenParams} from '../screens/templates';
import type {RecordParams} from './screenTable';

export type ScreenParams = AfterSalesScreenParams &
  AnalysisScreenParams &
  CollectionsScreenParams &
  CompanyScreenParams &
  CustomersScreenParams &
  FinanceScreenParams &
  HomeScreenParams &
  ImportExportScreenParams &
  IntegrityScreenParams &
  LeadsScreenParams &
  OpportunitiesScreenParams &
  OrdersScreenParams &
  OutboxScreenParams &
  PlanningScreenParams &
  ProductionScreenParams &
  ProductsScreenParams &
  PurchasingScreenParams &
  QualityScreenParams &
  QuotesScreenParams &
  RoutesScreenParams &
  ShippingScreenParams &
  StockScreenParams &
  StockDocsScreenParams &
  StorefrontScreenParams &
  SuppliersScreenParams &
  TasksScreenParams &
  TemplatesScreenParams;

export type ScreenName = keyof ScreenParams;

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<ScreenParams, Name>;

/** The screens that open without parameters. */
export type RootScreenName = {
  [Name in ScreenName]: undefined extends ScreenParams[Name] ? Name : never;
}[ScreenName];

/** The screens that need only a record's id. */
export type RecordScreenName = {
  [Name in ScreenName]: [ScreenParams[Name], RecordParams] extends [
    RecordParams,
    ScreenParams[Name],
  ]
    ? Name
    : never;
}[ScreenName];
