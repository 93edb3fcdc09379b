import type {ReactNode} from 'react';
import {ENCODINGS, type ReadOptions} from '../../../domain/importExport/importOperations';
import {useApiQuery} from '../../api/useApiQuery';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {SelectInput} from '../../components/inputs/SelectInput';
import {useTranslate} from '../../locales/i18n';
import {getEncodingOptions} from './importLabels';
import type {ImportReviewProps} from './ImportReview';
import {ImportTemplateInput} from './ImportTemplateInput';

/** How the file is read. A change reads it again and suggests a new mapping. */
export function FileSettings({input, preview, loadPreview}: ImportReviewProps): ReactNode {
  const t = useTranslate();
  const {data: templates = []} = useApiQuery('templates.listColumnOptions', {
    kind: 'import',
    entity: input.entity,
  });
  const changeOptions = (options: ReadOptions): void =>
    loadPreview({...input, mapping: undefined, ...options});
  return (
    <>
      <SectionHeading icon="file-cog-outline" title={t('importExport.fileSettings')} />
      <FieldGroup>
        {templates.length > 0 && (
          <ImportTemplateInput
            templates={templates}
            value={input.templateId}
            onChange={templateId => changeOptions({templateId})}
          />
        )}
        {preview.sheetNames.length > 0 ? (
          <SelectInput
            label={t('importExport.sheet')}
            options={preview.sheetNames.map(name => ({value: name, label: name}))}
            value={preview.sheetName}
            onChange={sheetName => changeOptions({sheetName, headingRowNumber: undefined})}
          />
        ) : (
          <SelectInput
            label={t('importExport.encoding')}
            options={getEncodingOptions()}
            value={input.encoding ?? ENCODINGS[0]}
            onChange={encoding => changeOptions({encoding})}
          />
        )}
        <SelectInput
          label={t('importExport.headingRow')}
          options={[
            {value: 0, label: t('importExport.noHeadings')},
            ...preview.leadingRows.map(({rowNumber, text}) => ({
              value: rowNumber,
              label: t('importExport.row', {rowNumber}),
              detail: text,
            })),
          ]}
          value={preview.headingRowNumber}
          onChange={headingRowNumber => changeOptions({headingRowNumber})}
        />
      </FieldGroup>
    </>
  );
}
