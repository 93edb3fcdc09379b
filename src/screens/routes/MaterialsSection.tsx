import type {ReactNode} from 'react';
import {useFieldArray, useWatch, type Control} from 'react-hook-form';
import {createId} from '../../../domain/core/ids';
import {toProductSnapshot} from '../../../domain/products/records';
import {ROUTE_LIMITS} from '../../../domain/routes/limits';
import type {SaveRouteInput} from '../../../domain/routes/schemas';
import type {CatalogProduct} from '../../cache/catalog/useCatalog';
import {Paragraph} from '../../components/blocks/containers';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {DecimalField, SelectField} from '../../components/forms/fields';
import {RemovableLine} from '../../components/forms/RemovableLine';
import {FieldRow} from '../../components/inputs/FieldGroup';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslate} from '../../locales/i18n';
import {ProductPicker} from '../products/ProductPicker';
import {getAddAction} from './getAddAction';
import type {ComponentInfo} from './types';

interface MaterialsSectionProps {
  control: Control<SaveRouteInput>;
  components: ReadonlyMap<string, ComponentInfo>;
  onAddComponents: (components: ComponentInfo[]) => void;
}

export function MaterialsSection({
  control,
  components,
  onAddComponents,
}: MaterialsSectionProps): ReactNode {
  const t = useTranslate();
  const picker = useDisclosure();
  const [productId, steps] = useWatch({control, name: ['id', 'steps']});
  const {fields, append, remove} = useFieldArray({control, name: 'bom', keyName: 'fieldKey'});
  const [firstStep] = steps;

  function addLines(products: CatalogProduct[], stepId: string): void {
    onAddComponents(
      products.map(product => ({...toProductSnapshot(product), unitCost: product.unitCost})),
    );
    append(products.map(({id}) => ({id: createId(), productId: id, stepId, quantityPerUnit: '1'})));
  }

  return (
    <>
      <SectionHeading
        icon="cube-outline"
        title={t('routes.materials')}
        count={fields.length}
        action={
          firstStep &&
          getAddAction(fields.length, ROUTE_LIMITS.bomLines, {
            label: t('routes.editor.addMaterials'),
            onPress: picker.open,
          })
        }
      />
      {fields.length === 0 && (
        <Paragraph>
          {t(firstStep ? 'routes.editor.materialsHelp' : 'routes.editor.stepFirst')}
        </Paragraph>
      )}
      {fields.map((line, index) => {
        const {sku = '', name = '', unit = 'piece'} = components.get(line.productId) ?? {};
        return (
          <RemovableLine
            key={line.fieldKey}
            title={`${sku} ${name}`}
            removeLabel={t('routes.removeNamed', {name: sku})}
            onRemove={() => remove(index)}>
            <FieldRow>
              <DecimalField
                control={control}
                name={`bom.${index}.quantityPerUnit`}
                label={t('routes.editor.quantityPerUnit')}
                suffix={t(`core.units.${unit}`)}
              />
              <SelectField
                control={control}
                name={`bom.${index}.stepId`}
                label={t('routes.editor.drawnAt')}
                options={steps.map(step => ({value: step.id, label: step.name}))}
              />
            </FieldRow>
          </RemovableLine>
        );
      })}
      {picker.isOpen && firstStep && (
        <ProductPicker
          title={t('routes.editor.addMaterials')}
          filter={product => product.id !== productId}
          allowsCreate
          onPickMany={products => addLines(products, firstStep.id)}
          onClose={picker.close}
        />
      )}
    </>
  );
}
