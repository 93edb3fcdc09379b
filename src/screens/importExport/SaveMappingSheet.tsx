import {sortBy} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {createId} from '../../../domain/core/ids';
import type {
  FileColumn,
  MappedColumn,
  PreviewInput,
} from '../../../domain/importExport/importOperations';
import {TextField} from '../../components/forms/fields';
import {FormSheet} from '../../components/forms/FormScreen';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {showToast} from '../../components/overlays/dialogs';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useTranslate} from '../../locales/i18n';

interface SaveMappingSheetProps {
  input: PreviewInput;
  columns: readonly FileColumn[];
  mapping: readonly MappedColumn[];
  onClose: () => void;
}

export function SaveMappingSheet({
  input,
  columns,
  mapping,
  onClose,
}: SaveMappingSheetProps): ReactNode {
  const t = useTranslate();
  const [id] = useState(createId);
  const commandForm = useCommandForm(
    'templates.saveColumns',
    {
      id,
      version: 0,
      kind: 'import',
      entity: input.entity,
      name: input.file.name.replace(/\.\w+$/, ''),
      columns: sortBy(mapping, ['columnIndex']).map(({field, columnIndex}) => ({
        field,
        heading: columns[columnIndex]?.heading ?? '',
      })),
    },
    {
      onSaved() {
        onClose();
        showToast(t('core.saved'));
      },
    },
  );
  return (
    <FormSheet title={t('importExport.saveAsTemplate')} commandForm={commandForm} onClose={onClose}>
      <FieldGroup>
        <TextField
          control={commandForm.control}
          name="name"
          label={t('templates.name')}
          hint={t('importExport.templateHint')}
        />
      </FieldGroup>
    </FormSheet>
  );
}
