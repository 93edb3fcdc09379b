import type {ScreenTable} from '../../navigation/screenTable';

export type TemplatesScreenParams = {
  TemplateList: undefined;
};

export const templatesScreens: ScreenTable<TemplatesScreenParams> = {};
