import type {ColumnTemplateType} from '../../../domain/templates/operations';
import type {EmailTemplate} from '../../../domain/templates/records';
import type {RecordParams, ScreenTable} from '../../navigation/screenTable';
import {TemplateEditorScreen} from './TemplateEditorScreen';
import {TemplateListScreen} from './TemplateListScreen';

export type TemplateType = ColumnTemplateType | Pick<EmailTemplate, 'kind' | 'entity'>;

export type TemplatesScreenParams = {
  TemplateList: undefined;
  /** Without `id` the editor starts from the built-in template. */
  TemplateEditor: RecordParams | TemplateType;
};

export const templatesScreens: ScreenTable<TemplatesScreenParams> = {
  TemplateList: TemplateListScreen,
  TemplateEditor: TemplateEditorScreen,
};
