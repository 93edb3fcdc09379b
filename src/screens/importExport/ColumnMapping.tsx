import {chunk, isEqual} from 'es-toolkit';
import type {ReactNode} from 'react';
import {
  getRequiredFields,
  getVisibleImportFields,
} from '../../../domain/importExport/importEntities';
import type {MappedColumn} from '../../../domain/importExport/importOperations';
import type {ImportField} from '../../../domain/importExport/importValues';
import {Notice} from '../../components/blocks/Notice';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {ScrollBody} from '../../components/frame/ScrollBody';
import {FieldGroup, FieldRow} from '../../components/inputs/FieldGroup';
import {SelectInput} from '../../components/inputs/SelectInput';
import type {Option} from '../../components/overlays/OptionPicker';
import {useAccess} from '../../hooks/useAccess';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';
import {FileSettings} from './FileSettings';
import type {ImportReviewProps} from './ImportReview';
import {SaveMappingSheet} from './SaveMappingSheet';

interface ColumnMappingProps extends ImportReviewProps {
  mapping: MappedColumn[];
  onChange: (mapping: MappedColumn[]) => void;
}

export function ColumnMapping({mapping, onChange, ...props}: ColumnMappingProps): ReactNode {
  const t = useTranslate();
  const {role} = useCaller();
  const {canCall} = useAccess();
  const templateSheet = useDisclosure();
  const {input, preview, loadPreview} = props;
  const requiredFields = getRequiredFields(input.entity, input.mode);
  const options: Option<number | null>[] = [
    {value: null, label: t('importExport.notMapped')},
    ...preview.columns.map(({heading, sample}, index) => ({
      value: index,
      label: heading,
      detail: sample,
    })),
  ];

  function mapField(field: ImportField, columnIndex: number | null): void {
    const others = mapping.filter(column => column.field !== field);
    onChange(columnIndex === null ? others : [...others, {field, columnIndex}]);
  }

  function renderField(field: ImportField): ReactNode {
    const columnIndex = mapping.find(column => column.field === field)?.columnIndex ?? null;
    return (
      <SelectInput
        key={field}
        label={t(`importExport.fields.${field}`)}
        hint={options.find(option => option.value === columnIndex)?.detail}
        errorMessage={
          columnIndex === null && requiredFields.includes(field)
            ? t('importExport.chooseColumn')
            : undefined
        }
        options={options}
        value={columnIndex}
        onChange={index => mapField(field, index)}
      />
    );
  }

  return (
    <ScrollBody>
      {isEqual(preview.missingFields, ['name']) && (
        <Notice
          tone="info"
          title={t('importExport.offerUpdate')}
          detail={t('importExport.offerUpdateHelp')}
          onPress={() => loadPreview({...input, mode: 'update', mapping})}
        />
      )}
      <SectionHeading
        icon="table-column"
        title={t('importExport.matchColumns')}
        action={
          canCall('templates.saveColumns') &&
          mapping.length > 0 && {
            label: t('importExport.saveAsTemplate'),
            onPress: templateSheet.open,
          }
        }
      />
      <FieldGroup>
        {chunk(getVisibleImportFields(role, input.entity), 2).map(fields => (
          <FieldRow key={fields[0]}>{fields.map(renderField)}</FieldRow>
        ))}
      </FieldGroup>
      <FileSettings {...props} />
      {templateSheet.isOpen && (
        <SaveMappingSheet
          input={input}
          columns={preview.columns}
          mapping={mapping}
          onClose={templateSheet.close}
        />
      )}
    </ScrollBody>
  );
}
