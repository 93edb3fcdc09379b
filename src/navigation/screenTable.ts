import type {ComponentType} from 'react';
import type {ScreenName, ScreenProps} from './types';

/** A module's screens, by route name. */
export type ScreenTable<Params> = {
  [Name in keyof Params & ScreenName]: ComponentType<ScreenProps<Name>>;
};

export interface RecordParams {
  id: string;
}

/** Without `id` the editor creates a record. `isNew` marks an `id` that exists only in the offline queue. */
export interface EditorParams {
  id?: string;
  isNew?: boolean;
}
