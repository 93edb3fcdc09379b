import {pick} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {EXPORT_ENTITIES} from '../../../domain/importExport/exportEntities';
import {IMPORT_ENTITIES} from '../../../domain/importExport/importEntities';
import {getTemplateFields} from '../../../domain/templates/columnTemplates';
import type {SaveColumnsInput} from '../../../domain/templates/operations';
import type {TemplateColumn} from '../../../domain/templates/records';
import {IconButton} from '../../components/base/IconButton';
import {layout} from '../../components/base/layout';
import {Paragraph} from '../../components/blocks/containers';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {SelectField, TextField} from '../../components/forms/fields';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useGoBackAfterSave} from '../../hooks/useGoBackAfterSave';
import {useTranslate} from '../../locales/i18n';
import {buildDefaultColumns} from '../importExport/sheetContent';
import {ColumnChoiceSheet} from './ColumnChoiceSheet';
import {ColumnPreview} from './ColumnPreview';
import {TemplateFormScreen} from './TemplateFormScreen';

export function ColumnTemplateEditor({template}: {template: SaveColumnsInput}): ReactNode {
  const t = useTranslate();
  const {kind} = template;
  const choiceSheet = useDisclosure();
  const commandForm = useCommandForm(
    'templates.saveColumns',
    pick(template, ['id', 'version', 'kind', 'name', 'entity', 'columns']),
    {onSaved: useGoBackAfterSave()},
  );
  const {control, form} = commandForm;
  const {fields: rows, remove, replace, swap} = useFieldArray({control, name: 'columns'});
  const [entity, columns] = useWatch({control, name: ['entity', 'columns']});

  /** A field that was already a column keeps its heading. */
  function setFields(fields: TemplateColumn['field'][]): void {
    replace(
      buildDefaultColumns(fields).map(
        column => columns.find(({field}) => field === column.field) ?? column,
      ),
    );
  }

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
    <TemplateFormScreen template={template} commandForm={commandForm}>
      <FieldGroup>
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
      </FieldGroup>
      <SectionHeading icon="table-eye" title={t('importExport.preview')} />
      <ColumnPreview kind={kind} entity={entity} columns={columns} />
      <SectionHeading
        icon="table-column"
        title={t('importExport.columns')}
        count={rows.length}
        action={{label: t('importExport.chooseColumns'), onPress: choiceSheet.open}}
      />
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
      </FieldGroup>
      {choiceSheet.isOpen && (
        <ColumnChoiceSheet
          fields={getTemplateFields({kind, entity})}
          initialFields={rows.map(row => row.field)}
          onApply={setFields}
          onClose={choiceSheet.close}
        />
      )}
    </TemplateFormScreen>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end'},
});
