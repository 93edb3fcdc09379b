import {STOREFRONT_ID} from '../../../domain/storefront/records';
import {defineExample, MANAGERS} from './example';

export const STOREFRONT_EXAMPLES = [
  defineExample('storefront.getSettings', MANAGERS, () => ({})),
  defineExample('storefront.saveSettings', MANAGERS, ({companyId}) => ({
    id: STOREFRONT_ID,
    version: 0,
    isEnabled: true,
    slug: `shop-${companyId}`,
    introduction: {en: 'Brake parts', zh: ''},
    email: '',
    phone: '',
    whatsApp: '+86 574 5550 0100',
    address: '',
  })),
  defineExample('storefront.saveListing', MANAGERS, ({part}) => ({
    ...part,
    isPublished: true,
    currency: 'USD',
    unitPrice: '70',
  })),
  defineExample('storefront.setPublished', MANAGERS, ({part}) => ({
    productIds: [part.id],
    isPublished: true,
  })),
  defineExample('storefront.setPrices', MANAGERS, ({part}) => ({
    productIds: [part.id],
    currency: 'CNY',
  })),
];
