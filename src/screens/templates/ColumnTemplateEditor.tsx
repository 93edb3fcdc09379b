import {difference, pick} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {EXPORT_ENTITIES} from '../../../domain/importExport/exportEntities';
import {IMPORT_ENTITIES} from '../../../domain/importExport/importEntities';
import {getTemplateFields} from '../../../domain/templates/columnTemplates';
import type {SaveColumnsInput} from '../../../domain/templates/operations';
import {Button} from '../../components/base/Button';
import {IconButton} from '../../components/base/IconButton';
import {layout} from '../../components/base/layout';
import {Paragraph} from '../../components/blocks/containers';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {SelectField, TextField} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {FieldGroup, FieldRow} from '../../components/inputs/FieldGroup';
import {OptionPicker} from '../../components/overlays/OptionPicker';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslate} from '../../locales/i18n';
import {buildDefaultColumns} from '../importExport/sheetContent';
import {ColumnPreview} from './ColumnPreview';
import {useTemplateFrame} from './useTemplateFrame';

export function ColumnTemplateEditor({template}: {template: SaveColumnsInput}): ReactNode {
  const t = useTranslate();
  const {kind} = template;
  const {onSaved, ...frame} = useTemplateFrame(template);
  const fieldPicker = useDisclosure();
  const commandForm = useCommandForm(
    'templates.saveColumns',
    pick(template, ['id', 'version', 'kind', 'name', 'entity', 'columns']),
    {onSaved},
  );
  const {control, form} = commandForm;
  const {fields: rows, append, remove, replace, swap} = useFieldArray({control, name: 'columns'});
  const [entity, columns] = useWatch({control, name: ['entity', 'columns']});
  const unusedFields = difference(
    getTemplateFields({kind, entity}),
    rows.map(row => row.field),
  );

  function resetColumns(): void {
    const newEntity = form.getValues('entity');
    if (newEntity !== entity) {
      replace(buildDefaultColumns(getTemplateFields({kind, entity: newEntity})));
    }
  }

  function renderMoveButton(index: number, direction: 'up' | 'down', name: string): ReactNode {
    const toIndex = direction === 'up' ? index - 1 : index + 1;
    const canMove = toIndex in rows;
    return (
      <IconButton
        icon={`arrow-${direction}`}
        color={canMove ? 'navy' : 'stripRule'}
        label={t(`templates.move.${direction}`, {name})}
        onPress={() => canMove && swap(index, toIndex)}
      />
    );
  }

  return (
    <FormScreen {...frame} commandForm={commandForm}>
      <FieldGroup>
        <FieldRow>
          <TextField control={control} name="name" label={t('templates.name')} />
          <SelectField
            control={control}
            name="entity"
            label={t('templates.entity')}
            options={(kind === 'import' ? IMPORT_ENTITIES : EXPORT_ENTITIES).map(value => ({
              value,
              label: t(`importExport.entities.${value}`),
            }))}
            onChange={resetColumns}
          />
        </FieldRow>
      </FieldGroup>
      <SectionHeading icon="table-eye" title={t('importExport.preview')} />
      <ColumnPreview kind={kind} entity={entity} columns={columns} />
      <SectionHeading icon="table-column" title={t('importExport.columns')} count={rows.length} />
      <Paragraph>{t(`templates.columnsHelp.${kind}`)}</Paragraph>
      <FieldGroup>
        {rows.map(({id, field}, index) => {
          const name = t(`importExport.fields.${field}`);
          return (
            <View key={id} style={styles.row}>
              <View style={layout.fill}>
                <TextField
                  control={control}
                  name={`columns.${index}.heading`}
                  label={name}
                  trailingAction={
                    rows.length > 1
                      ? {
                          icon: 'delete-outline',
                          label: t('templates.removeColumn', {name}),
                          onPress: () => remove(index),
                        }
                      : undefined
                  }
                />
              </View>
              {renderMoveButton(index, 'up', name)}
              {renderMoveButton(index, 'down', name)}
            </View>
          );
        })}
        {unusedFields.length > 0 && (
          <Button
            variant="outline"
            icon="plus"
            label={t('templates.addColumn')}
            onPress={fieldPicker.open}
          />
        )}
      </FieldGroup>
      {fieldPicker.isOpen && (
        <OptionPicker
          title={t('templates.addColumn')}
          options={unusedFields.map(value => ({value, label: t(`importExport.fields.${value}`)}))}
          onChange={field => append(buildDefaultColumns([field]), {shouldFocus: false})}
          onClose={fieldPicker.close}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end'},
});
