import type {storefrontOperations} from '../../domain/storefront/operations';
import type {ServerModule} from '../core/serverModule';
import {syncListing} from './listings';
import {saveListing, setPrices, setPublished} from './publishing';
import {getSettings, saveSettings} from './settings';

export const storefrontServer: ServerModule<typeof storefrontOperations> = {
  handlers: {
    'storefront.getSettings': getSettings,
    'storefront.saveSettings': saveSettings,
    'storefront.saveListing': saveListing,
    'storefront.setPublished': setPublished,
    'storefront.setPrices': setPrices,
  },
  triggers: {products: syncListing},
};
