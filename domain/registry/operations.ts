import type {OperationDefinition} from '../core/operation';
import {accountOperations} from '../account/operations';
import {activityOperations} from '../activity/operations';
import {afterSalesOperations} from '../afterSales/operations';
import {analysisOperations} from '../analysis/operations';
import {collectionsOperations} from '../collections/operations';
import {companyOperations} from '../company/operations';
import {customersOperations} from '../customers/operations';
import {documentsOperations} from '../documents/operations';
import {financeOperations} from '../finance/operations';
import {homeOperations} from '../home/operations';
import {importExportOperations} from '../importExport/operations';
import {integrityOperations} from '../integrity/operations';
import {leadsOperations} from '../leads/operations';
import {mediaOperations} from '../media/operations';
import {opportunitiesOperations} from '../opportunities/operations';
import {ordersOperations} from '../orders/operations';
import {planningOperations} from '../planning/operations';
import {productionOperations} from '../production/operations';
import {productsOperations} from '../products/operations';
import {purchasingOperations} from '../purchasing/operations';
import {qualityOperations} from '../quality/operations';
import {quotesOperations} from '../quotes/operations';
import {routesOperations} from '../routes/operations';
import {shippingOperations} from '../shipping/operations';
import {stockOperations} from '../stock/operations';
import {stockDocsOperations} from '../stockDocs/operations';
import {storefrontOperations} from '../storefront/operations';
import {suppliersOperations} from '../suppliers/operations';
import {tasksOperations} from '../tasks/operations';
import {templatesOperations} from '../templates/operations';

const OPERATIONS = {
  ...accountOperations,
  ...activityOperations,
  ...afterSalesOperations,
  ...analysisOperations,
  ...collectionsOperations,
  ...companyOperations,
  ...customersOperations,
  ...documentsOperations,
  ...financeOperations,
  ...homeOperations,
  ...importExportOperations,
  ...integrityOperations,
  ...leadsOperations,
  ...mediaOperations,
  ...opportunitiesOperations,
  ...ordersOperations,
  ...planningOperations,
  ...productionOperations,
  ...productsOperations,
  ...purchasingOperations,
  ...qualityOperations,
  ...quotesOperations,
  ...routesOperations,
  ...shippingOperations,
  ...stockOperations,
  ...stockDocsOperations,
  ...storefrontOperations,
  ...suppliersOperations,
  ...tasksOperations,
  ...templatesOperations,
};

export type Operations = typeof OPERATIONS;

export type OperationName = keyof Operations;

export type InputOf<Name extends OperationName> = NonNullable<Operations[Name]['types']>['input'];

/** Before hidden fields are omitted. */
export type ResultOf<Name extends OperationName> = NonNullable<Operations[Name]['types']>['result'];

export type CommandName = {
  [Name in OperationName]: Operations[Name]['kind'] extends 'command' ? Name : never;
}[OperationName];

export type QueryName = Exclude<OperationName, CommandName>;

export type PagedQueryName = {
  [Name in QueryName]: ResultOf<Name> extends {nextCursor: unknown} ? Name : never;
}[QueryName];

/** The commands that take exactly `Input`. */
export type CommandWithInput<Input> = {
  [Name in CommandName]: [InputOf<Name>, Input] extends [Input, InputOf<Name>] ? Name : never;
}[CommandName];

export const OPERATION_NAMES = Object.keys(OPERATIONS) as OperationName[];

export function isOperationName(name: string): name is OperationName {
  return Object.hasOwn(OPERATIONS, name);
}

export function getOperationDefinition(name: OperationName): OperationDefinition {
  return OPERATIONS[name];
}
