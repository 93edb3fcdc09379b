import type {PresetName} from '../../../domain/access/presets';
import type {RecordParams, ScreenTable} from '../../navigation/screenTable';
import {CompanyProfileScreen} from './CompanyProfileScreen';
import {MemberScreen} from './MemberScreen';
import {PeopleScreen} from './PeopleScreen';
import {RoleEditorScreen} from './RoleEditorScreen';
import {SettingsScreen} from './SettingsScreen';

export type CompanyScreenParams = {
  People: undefined;
  MemberForm: RecordParams;
  /** When the company has no role `id` yet, the editor creates it from `preset`. */
  RoleEditor: {id: string; preset?: PresetName};
  Settings: undefined;
  CompanyProfileForm: undefined;
};

export const companyScreens: ScreenTable<CompanyScreenParams> = {
  People: PeopleScreen,
  MemberForm: MemberScreen,
  RoleEditor: RoleEditorScreen,
  Settings: SettingsScreen,
  CompanyProfileForm: CompanyProfileScreen,
};
