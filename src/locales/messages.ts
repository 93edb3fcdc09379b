import {mapValues} from 'es-toolkit';
import * as access from './modules/access';
import * as account from './modules/account';
import * as afterSales from './modules/afterSales';
import * as analysis from './modules/analysis';
import * as collections from './modules/collections';
import * as company from './modules/company';
import * as core from './modules/core';
import * as currencies from './modules/currencies';
import * as customers from './modules/customers';
import * as documents from './modules/documents';
import * as finance from './modules/finance';
import * as home from './modules/home';
import * as importExport from './modules/importExport';
import * as integrity from './modules/integrity';
import * as leads from './modules/leads';
import * as media from './modules/media';
import * as opportunities from './modules/opportunities';
import * as orders from './modules/orders';
import * as outbox from './modules/outbox';
import * as planning from './modules/planning';
import * as production from './modules/production';
import * as products from './modules/products';
import * as purchasing from './modules/purchasing';
import * as quality from './modules/quality';
import * as quotes from './modules/quotes';
import * as routes from './modules/routes';
import * as shipping from './modules/shipping';
import * as stock from './modules/stock';
import * as stockDocs from './modules/stockDocs';
import * as storefront from './modules/storefront';
import * as suppliers from './modules/suppliers';
import * as tasks from './modules/tasks';
import * as templates from './modules/templates';

const MODULE_MESSAGES = {
  access,
  account,
  afterSales,
  analysis,
  collections,
  company,
  core,
  currencies,
  customers,
  documents,
  finance,
  home,
  importExport,
  integrity,
  leads,
  media,
  opportunities,
  orders,
  outbox,
  planning,
  production,
  products,
  purchasing,
  quality,
  quotes,
  routes,
  shipping,
  stock,
  stockDocs,
  storefront,
  suppliers,
  tasks,
  templates,
};

type EnglishMessages = {
  [Module in keyof typeof MODULE_MESSAGES]: (typeof MODULE_MESSAGES)[Module]['en'];
};

export const englishMessages = mapValues(
  MODULE_MESSAGES,
  messages => messages.en,
) as EnglishMessages;

export const chineseMessages = mapValues(MODULE_MESSAGES, messages => messages.zh);
