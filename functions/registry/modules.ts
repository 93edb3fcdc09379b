import {accountServer} from '../account';
import {activityServer} from '../activity';
import {afterSalesServer} from '../afterSales';
import {analysisServer} from '../analysis';
import {collectionsServer} from '../collections';
import {companyServer} from '../company';
import {customersServer} from '../customers';
import {documentsServer} from '../documents';
import {financeServer} from '../finance';
import {homeServer} from '../home';
import {importExportServer} from '../importExport';
import {integrityServer} from '../integrity';
import {leadsServer} from '../leads';
import {mediaServer} from '../media';
import {opportunitiesServer} from '../opportunities';
import {ordersServer} from '../orders';
import {planningServer} from '../planning';
import {productionServer} from '../production';
import {productsServer} from '../products';
import {purchasingServer} from '../purchasing';
import {qualityServer} from '../quality';
import {quotesServer} from '../quotes';
import {routesServer} from '../routes';
import {shippingServer} from '../shipping';
import {stockServer} from '../stock';
import {stockDocsServer} from '../stockDocs';
import {storefrontServer} from '../storefront';
import {suppliersServer} from '../suppliers';
import {tasksServer} from '../tasks';
import {templatesServer} from '../templates';
import {createRegistry} from './createRegistry';

export const registry = createRegistry([
  accountServer,
  activityServer,
  afterSalesServer,
  analysisServer,
  collectionsServer,
  companyServer,
  customersServer,
  documentsServer,
  financeServer,
  homeServer,
  importExportServer,
  integrityServer,
  leadsServer,
  mediaServer,
  opportunitiesServer,
  ordersServer,
  planningServer,
  productionServer,
  productsServer,
  purchasingServer,
  qualityServer,
  quotesServer,
  routesServer,
  shippingServer,
  stockServer,
  stockDocsServer,
  storefrontServer,
  suppliersServer,
  tasksServer,
  templatesServer,
]);
