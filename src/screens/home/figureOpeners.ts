import type {Period} from '../../../domain/core/dates';
import type {FigureName} from '../../../domain/home/figures';
import type {AppNavigation} from '../../navigation/useAppNavigation';

type FigureOpener = (navigation: AppNavigation, period: Period) => void;

/** Each opens the list of the records that its figure counts. */
export const FIGURE_OPENERS: Record<FigureName, FigureOpener> = {
  ordersClosed: (navigation, period) => navigation.push('OrderList', {status: 'booked', period}),
  toCollect: navigation => navigation.push('AgedReceivables'),
  collected: (navigation, period) =>
    navigation.push('CollectionList', {status: 'confirmed', period}),
  pipeline: navigation => navigation.push('OpportunityList'),
  toShip: navigation => navigation.push('ShippingList'),
  shipped: (navigation, period) => navigation.push('ShippingList', {status: 'shipped', period}),
  toOrder: navigation => navigation.push('PurchasingList', {segment: 'plans'}),
  openPurchases: navigation =>
    navigation.push('PurchasingList', {segment: 'orders', status: 'undelivered'}),
  purchasesPlaced: (navigation, period) =>
    navigation.push('PurchasingList', {segment: 'orders', period}),
  inProduction: navigation => navigation.push('ProductionBoard', {status: 'released'}),
  plansFinished: (navigation, period) =>
    navigation.push('ProductionBoard', {status: 'done', period}),
  reported: (navigation, period) => navigation.push('WorkerOutput', {period}),
  earned: (navigation, period) => navigation.push('WorkerOutput', {period}),
  toInspect: navigation => navigation.push('ProductionBoard', {segment: 'inspect'}),
  passRate: (navigation, period) =>
    navigation.push('ProductionBoard', {segment: 'quality', period}),
};
