import {pick} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {useFieldArray} from 'react-hook-form';
import {DEFAULT_WAREHOUSE_ID} from '../../../domain/company/records';
import {createId} from '../../../domain/core/ids';
import type {PurchasePlan} from '../../../domain/purchasing/records';
import {useApiQuery} from '../../api/useApiQuery';
import {DateField, IntegerField, TextField} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {WarehouseField} from '../../components/forms/WarehouseField';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {QueryScreen} from '../../components/states/QueryScreen';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {ProductLinesSection} from '../stock/ProductLinesSection';

function PurchasePlanForm({plan}: {plan?: PurchasePlan}): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const [newId] = useState(createId);
  const commandForm = useCommandForm(
    'purchasing.savePlan',
    plan
      ? {
          ...pick(plan, ['id', 'version', 'warehouseId', 'dueDate', 'note']),
          lines: plan.lines.map(line => pick(line, ['productId', 'quantity'])),
        }
      : {
          id: newId,
          version: 0,
          warehouseId: DEFAULT_WAREHOUSE_ID,
          dueDate: null,
          note: '',
          lines: [],
        },
    {
      onSaved: ({id}) =>
        plan ? navigation.goBack() : navigation.replace('PurchasePlanDetail', {id}),
    },
  );
  const {control} = commandForm;
  const {fields, append, remove} = useFieldArray({control, name: 'lines'});
  return (
    <FormScreen
      title={t(plan ? 'purchasing.editPlan' : 'purchasing.newPlan')}
      commandForm={commandForm}>
      <FieldGroup>
        <DateField control={control} name="dueDate" label={t('purchasing.neededBy')} isClearable />
        <WarehouseField control={control} name="warehouseId" />
      </FieldGroup>
      <ProductLinesSection
        lines={fields}
        isSubmitted={commandForm.form.formState.isSubmitted}
        onAdd={products =>
          append(
            products.map(({id}) => ({productId: id, quantity: 1})),
            {shouldFocus: false},
          )
        }
        onRemove={remove}
        renderFields={(index, {sku, unit}) => (
          <IntegerField
            control={control}
            name={`lines.${index}.quantity`}
            label={t('core.quantity')}
            aria-label={`${t('core.quantity')}, ${sku}`}
            suffix={t(`core.units.${unit}`)}
          />
        )}
      />
      <FieldGroup>
        <TextField control={control} name="note" label={t('purchasing.noteForBuyer')} multiline />
      </FieldGroup>
    </FormScreen>
  );
}

export function PurchasePlanFormScreen({route}: ScreenProps<'PurchasePlanForm'>): ReactNode {
  const t = useTranslate();
  const {id} = route.params;
  const query = useApiQuery('purchasing.getPlan', id ? {id} : null);
  if (!id) {
    return <PurchasePlanForm />;
  }
  return (
    <QueryScreen title={t('purchasing.editPlan')} query={query}>
      {({plan}) => <PurchasePlanForm plan={plan} />}
    </QueryScreen>
  );
}
