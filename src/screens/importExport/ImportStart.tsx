import {range} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {BYTES_PER_MEGABYTE} from '../../../domain/core/files';
import {
  getRequiredFields,
  getVisibleImportFields,
} from '../../../domain/importExport/importEntities';
import type {ImportEntity} from '../../../domain/importExport/importValues';
import {FILE_LIMITS} from '../../../domain/importExport/limits';
import {useApiQuery} from '../../api/useApiQuery';
import {Paragraph} from '../../components/blocks/containers';
import {DetailList} from '../../components/blocks/DetailList';
import {Notice} from '../../components/blocks/Notice';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {ActionBar} from '../../components/frame/ActionBar';
import {ScrollBody} from '../../components/frame/ScrollBody';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {formatList} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';
import {ImportStages} from './ImportStages';
import {ImportTemplateInput} from './ImportTemplateInput';
import {buildDefaultColumns, buildExampleSheet} from './sheetContent';
import {SheetPreview} from './SheetPreview';
import {useShareSpreadsheet} from './useShareSpreadsheet';

/** Empty rows carry the text format, which stops a spreadsheet from turning part numbers into numbers. */
const BLANK_ROW_COUNT = 1000;

interface ImportStartProps {
  entity: ImportEntity;
  onChooseFile: (templateId: string | undefined) => void;
}

export function ImportStart({entity, onChooseFile}: ImportStartProps): ReactNode {
  const t = useTranslate();
  const {role} = useCaller();
  const {data: templates = []} = useApiQuery('templates.listColumnOptions', {
    kind: 'import',
    entity,
  });
  const [templateId, setTemplateId] = useState<string>();
  const example = buildExampleSheet(
    entity,
    templates.find(({id}) => id === templateId)?.columns ??
      buildDefaultColumns(getVisibleImportFields(role, entity)),
  );
  const blankFileButton = useShareSpreadsheet(() => ({
    ...example,
    rows: range(BLANK_ROW_COUNT).map(() => example.columns.map(() => '')),
    baseName: t(`importExport.entities.${entity}`),
    format: 'xlsx',
  }));
  return (
    <>
      <ScrollBody>
        <ImportStages doneCount={0} />
        <Notice
          tone="info"
          icon="file-table-outline"
          title={t('importExport.startTitle')}
          detail={t('importExport.startHelp')}
        />
        {templates.length > 0 && (
          <FieldGroup>
            <ImportTemplateInput
              templates={templates}
              value={templateId}
              onChange={setTemplateId}
            />
          </FieldGroup>
        )}
        <SectionHeading icon="table-eye" title={t('importExport.example')} />
        <SheetPreview {...example} rowCount={2} />
        <SectionHeading icon="information-outline" title={t('importExport.goodToKnow')} />
        <DetailList
          details={[
            {
              label: t('importExport.neededColumns'),
              value: formatList(
                getRequiredFields(entity, 'add').map(field => t(`importExport.fields.${field}`)),
              ),
            },
            {label: t('importExport.files'), value: 'CSV, XLSX'},
            {
              label: t('importExport.limit'),
              value: t('importExport.limitValue', {
                rowCount: FILE_LIMITS.rows,
                megabytes: FILE_LIMITS.bytes / BYTES_PER_MEGABYTE,
              }),
            },
          ]}
        />
        <Paragraph>{t(`importExport.rules.${entity}`)}</Paragraph>
      </ScrollBody>
      <ActionBar
        actions={[
          {...blankFileButton, label: t('importExport.blankFile'), variant: 'secondary'},
          {
            label: t('importExport.chooseFile'),
            onPress: () => onChooseFile(templateId),
            disabledReason: blankFileButton.disabledReason,
          },
        ]}
      />
    </>
  );
}
