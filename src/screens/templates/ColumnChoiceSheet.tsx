import {useState, type ReactNode} from 'react';
import type {TemplateColumn} from '../../../domain/templates/records';
import {ActionBar} from '../../components/frame/ActionBar';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {ChecklistInput} from '../../components/inputs/ChecklistInput';
import {Sheet} from '../../components/overlays/Sheet';
import {useTranslate} from '../../locales/i18n';

type Field = TemplateColumn['field'];

interface ColumnChoiceSheetProps {
  fields: Field[];
  initialFields: Field[];
  /** Receives the fields in the order in which they were selected. */
  onApply: (fields: Field[]) => void;
  onClose: () => void;
}

export function ColumnChoiceSheet({
  fields,
  initialFields,
  onApply,
  onClose,
}: ColumnChoiceSheetProps): ReactNode {
  const t = useTranslate();
  const [selection, setSelection] = useState(initialFields);
  const hasSelection = selection.length > 0;

  function applySelection(): void {
    onClose();
    onApply(selection);
  }

  return (
    <Sheet
      title={t('importExport.chooseColumns')}
      onClose={onClose}
      footer={
        <ActionBar
          actions={[
            {
              label: t(hasSelection ? 'core.selectNone' : 'core.selectAll'),
              variant: 'secondary',
              onPress: () => setSelection(hasSelection ? [] : fields),
            },
            {
              label: t('core.apply'),
              disabledReason: hasSelection ? undefined : t('templates.noColumns'),
              onPress: applySelection,
            },
          ]}
        />
      }>
      <FieldGroup>
        <ChecklistInput
          label={t('templates.columnOrderHelp')}
          options={fields.map(value => ({value, label: t(`importExport.fields.${value}`)}))}
          value={selection}
          onChange={setSelection}
        />
      </FieldGroup>
    </Sheet>
  );
}
