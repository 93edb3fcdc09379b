import {useState, type ReactNode} from 'react';
import {createId} from '../../../domain/core/ids';
import {getTemplateFields} from '../../../domain/templates/columnTemplates';
import {DEFAULT_EMAILS} from '../../../domain/templates/defaultEmails';
import {useApiQuery} from '../../api/useApiQuery';
import {QueryScreen} from '../../components/states/QueryScreen';
import {getLanguage, useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {buildDefaultColumns} from '../importExport/sheetContent';
import {ColumnTemplateEditor} from './ColumnTemplateEditor';
import {EmailTemplateEditor} from './EmailTemplateEditor';

function StoredTemplateEditor({id}: {id: string}): ReactNode {
  const t = useTranslate();
  const query = useApiQuery('templates.get', {id});
  return (
    <QueryScreen title={t('importExport.template')} query={query}>
      {template =>
        template.kind === 'email' ? (
          <EmailTemplateEditor template={template} />
        ) : (
          <ColumnTemplateEditor template={template} />
        )
      }
    </QueryScreen>
  );
}

export function TemplateEditorScreen({route: {params}}: ScreenProps<'TemplateEditor'>): ReactNode {
  const [newId] = useState(createId);
  if ('id' in params) {
    return <StoredTemplateEditor id={params.id} />;
  }
  const newRecord = {id: newId, version: 0, name: ''};
  return params.kind === 'email' ? (
    <EmailTemplateEditor
      template={{...newRecord, ...params, ...DEFAULT_EMAILS[params.entity][getLanguage()]}}
    />
  ) : (
    <ColumnTemplateEditor
      template={{...newRecord, ...params, columns: buildDefaultColumns(getTemplateFields(params))}}
    />
  );
}
