import {useQueryClient} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import type {NamedEntry} from '../../../domain/company/records';
import {
  SOURCE_DEFINITIONS,
  type DocumentKind,
  type DocumentSource,
} from '../../../domain/documents/kinds';
import type {
  DocumentOptions,
  FileOptions,
  RenderedDocument,
} from '../../../domain/documents/operations';
import {useApi} from '../../api/ApiClient';
import {useApiQuery} from '../../api/useApiQuery';
import {DetailList} from '../../components/blocks/DetailList';
import {Segments} from '../../components/blocks/Segments';
import {ActionBar, ButtonRow} from '../../components/frame/ActionBar';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {SelectInput} from '../../components/inputs/SelectInput';
import {Sheet} from '../../components/overlays/Sheet';
import {QueryFallback} from '../../components/states/QueryView';
import {useTranslate} from '../../locales/i18n';
import {IssueNotice} from './IssueNotice';
import {LanguageInput} from './LanguageInput';
import {MissingDetailsNotice} from './MissingDetailsNotice';
import {useFileSharing} from './useFileSharing';

interface DocumentSheetProps {
  source: DocumentSource;
  /** The document to select first. */
  kind?: DocumentKind;
  /** Runs after a document was emailed or shared. */
  onSent?: () => unknown;
  onClose: () => void;
}

interface LoadedSheetProps extends DocumentSheetProps {
  kind: DocumentKind;
  options: DocumentOptions;
  templates: NamedEntry[];
}

function LoadedSheet({
  source,
  kind: initialKind,
  options,
  templates,
  onSent,
  onClose,
}: LoadedSheetProps): ReactNode {
  const t = useTranslate();
  const api = useApi();
  const queryClient = useQueryClient();
  const [kind, setKind] = useState(initialKind);
  const [language, setLanguage] = useState(options.language);
  const [templateId, setTemplateId] = useState<string | null>(templates[0]?.id ?? null);
  const {documents} = options;

  async function renderDocument(format: FileOptions['format']): Promise<RenderedDocument> {
    await api.call('documents.issue', {...source, isReissue: false});
    return api.call('documents.render', {...source, kind, format, language, templateId});
  }

  const {getButton, errorMessage} = useFileSharing(renderDocument, () => {
    onClose();
    onSent?.();
    void queryClient.invalidateQueries();
  });

  return (
    <Sheet
      title={documents.length > 1 ? t('documents.title') : t(`documents.kinds.${kind}`)}
      onClose={onClose}
      footer={
        <ActionBar
          errorMessage={errorMessage}
          actions={[{...getButton('email'), icon: 'email-outline'}]}
        />
      }>
      {documents.length > 1 && (
        <Segments
          options={documents.map(option => ({
            value: option.kind,
            label: t(`documents.kinds.${option.kind}`),
          }))}
          value={kind}
          onChange={setKind}
        />
      )}
      <MissingDetailsNotice
        missingDetails={documents.find(option => option.kind === kind)?.missingDetails ?? []}
        party={options.party}
        onLeave={onClose}
      />
      <IssueNotice source={source} issue={options.issue} />
      <FieldGroup>
        <LanguageInput value={language} onChange={setLanguage} />
        {templates.length > 0 && (
          <SelectInput<string | null>
            label={t('documents.emailTemplate')}
            options={[
              ...templates.map(({id, name}) => ({value: id, label: name})),
              {value: null, label: t('documents.builtInTemplate')},
            ]}
            value={templateId}
            onChange={setTemplateId}
          />
        )}
      </FieldGroup>
      <DetailList
        details={[
          {label: t('documents.recipient'), value: options.recipient || t('documents.noRecipient')},
        ]}
      />
      <FieldGroup>
        <ButtonRow
          actions={[
            {...getButton('xlsx'), variant: 'outline', icon: 'file-table-outline'},
            {...getButton('pdf'), variant: 'outline', icon: 'file-document-outline'},
          ]}
        />
      </FieldGroup>
    </Sheet>
  );
}

/** Shares a record's documents as PDF or XLSX, or emails the PDF. */
export function DocumentSheet({
  source: {collection, id},
  kind,
  ...props
}: DocumentSheetProps): ReactNode {
  const t = useTranslate();
  const source = {collection, id};
  const options = useApiQuery('documents.getOptions', source);
  const templates = useApiQuery('templates.listEmailOptions', {
    entity: SOURCE_DEFINITIONS[collection].emailEntity,
  });
  const documents = options.data?.documents ?? [];
  const firstDocument = documents.find(option => option.kind === kind) ?? documents[0];

  if (!options.data || !templates.data || !firstDocument) {
    const {error, refetch} = options.data ? templates : options;
    return (
      <Sheet title={t('documents.title')} onClose={props.onClose}>
        <QueryFallback error={error} refetch={refetch} />
      </Sheet>
    );
  }
  return (
    <LoadedSheet
      {...props}
      source={source}
      kind={firstDocument.kind}
      options={options.data}
      templates={templates.data}
    />
  );
}
