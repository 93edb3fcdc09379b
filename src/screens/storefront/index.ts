import type {RecordParams, ScreenTable} from '../../navigation/screenTable';
import {ListingScreen} from './ListingScreen';
import {SiteSettingsScreen} from './SiteSettingsScreen';
import {StorefrontScreen} from './StorefrontScreen';

export type StorefrontScreenParams = {
  StorefrontSettings: undefined;
  StorefrontSite: undefined;
  /** `id` is the product's. */
  StorefrontListing: RecordParams;
};

export const storefrontScreens: ScreenTable<StorefrontScreenParams> = {
  StorefrontSettings: StorefrontScreen,
  StorefrontSite: SiteSettingsScreen,
  StorefrontListing: ListingScreen,
};
