import {afterSalesScreens} from '../screens/afterSales';
import {analysisScreens} from '../screens/analysis';
import {collectionsScreens} from '../screens/collections';
import {companyScreens} from '../screens/company';
import {customersScreens} from '../screens/customers';
import {financeScreens} from '../screens/finance';
import {homeScreens} from '../screens/home';
import {importExportScreens} from '../screens/importExport';
import {integrityScreens} from '../screens/integrity';
import {leadsScreens} from '../screens/leads';
import {opportunitiesScreens} from '../screens/opportunities';
import {ordersScreens} from '../screens/orders';
import {outboxScreens} from '../screens/outbox';
import {planningScreens} from '../screens/planning';
import {productionScreens} from '../screens/production';
import {productsScreens} from '../screens/products';
import {purchasingScreens} from '../screens/purchasing';
import {qualityScreens} from '../screens/quality';
import {quotesScreens} from '../screens/quotes';
import {routesScreens} from '../screens/routes';
import {shippingScreens} from '../screens/shipping';
import {stockScreens} from '../screens/stock';
import {stockDocsScreens} from '../screens/stockDocs';
import {storefrontScreens} from '../screens/storefront';
import {suppliersScreens} from '../screens/suppliers';
import {tasksScreens} from '../screens/tasks';
import {templatesScreens} from '../screens/templates';
import type {ScreenTable} from './screenTable';
import type {ScreenParams} from './types';

export const SCREENS: ScreenTable<ScreenParams> = {
  ...afterSalesScreens,
  ...analysisScreens,
  ...collectionsScreens,
  ...companyScreens,
  ...customersScreens,
  ...financeScreens,
  ...homeScreens,
  ...importExportScreens,
  ...integrityScreens,
  ...leadsScreens,
  ...opportunitiesScreens,
  ...ordersScreens,
  ...outboxScreens,
  ...planningScreens,
  ...productionScreens,
  ...productsScreens,
  ...purchasingScreens,
  ...qualityScreens,
  ...quotesScreens,
  ...routesScreens,
  ...shippingScreens,
  ...stockScreens,
  ...stockDocsScreens,
  ...storefrontScreens,
  ...suppliersScreens,
  ...tasksScreens,
  ...templatesScreens,
};
