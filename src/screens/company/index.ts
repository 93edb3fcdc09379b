import type {ScreenTable} from '../../navigation/screenTable';

export type CompanyScreenParams = {
  People: undefined;
  Settings: undefined;
  CompanyProfileForm: undefined;
};

export const companyScreens: ScreenTable<CompanyScreenParams> = {};
