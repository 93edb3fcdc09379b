import {useState, type ReactNode} from 'react';
import {useWatch, type Control} from 'react-hook-form';
import {readTypedNumber} from '../../../domain/core/decimal';
import {toBomLineInput} from '../../../domain/routes/editing';
import {calculatePlannedCost} from '../../../domain/routes/plannedCost';
import type {SaveRouteInput} from '../../../domain/routes/schemas';
import {useApi} from '../../api/ApiClient';
import {useApiQuery} from '../../api/useApiQuery';
import {FormScreen} from '../../components/forms/FormScreen';
import {ProductStrip} from '../../components/frame/Strip';
import {confirmAction, showError} from '../../components/overlays/dialogs';
import {QueryScreen} from '../../components/states/QueryScreen';
import {useAccess} from '../../hooks/useAccess';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useGoBackAfterSave} from '../../hooks/useGoBackAfterSave';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {ProductPicker} from '../products/ProductPicker';
import {MaterialsSection} from './MaterialsSection';
import {PlannedCostBand} from './PlannedCostBand';
import {StepsSection} from './StepsSection';
import type {ComponentInfo, RouteReply} from './types';

interface LiveCostBandProps {
  control: Control<SaveRouteInput>;
  components: ReadonlyMap<string, ComponentInfo>;
}

function LiveCostBand({control, components}: LiveCostBandProps): ReactNode {
  const [steps, bom] = useWatch({control, name: ['steps', 'bom']});
  const cost = calculatePlannedCost(
    {
      steps: steps.map(step => ({laborRate: readTypedNumber(step.laborRate)})),
      bom: bom.map(line => ({...line, quantityPerUnit: readTypedNumber(line.quantityPerUnit)})),
    },
    productId => components.get(productId)?.unitCost ?? null,
  );
  return <PlannedCostBand cost={cost} />;
}

function RouteForm({detail}: {detail: RouteReply}): ReactNode {
  const t = useTranslate();
  const api = useApi();
  const navigation = useAppNavigation();
  const {canSee} = useAccess();
  const copyPicker = useDisclosure();
  const {product, version, steps, bom, workCenters} = detail;
  const commandForm = useCommandForm(
    'routes.save',
    {id: product.productId, version, steps, bom: bom.map(toBomLineInput)},
    {
      onSaved: useGoBackAfterSave(),
    },
  );
  const {form, control} = commandForm;
  const [knownComponents, setKnownComponents] = useState<ComponentInfo[]>(bom);
  const components = new Map([...knownComponents, ...bom].map(line => [line.productId, line]));

  function addComponents(addedComponents: ComponentInfo[]): void {
    setKnownComponents(known => [...known, ...addedComponents]);
  }

  async function copyRoute(sourceId: string): Promise<void> {
    const source = await api.call('routes.get', {id: sourceId});
    const isConfirmed =
      form.getValues('steps').length === 0 ||
      (await confirmAction({
        title: t('routes.editor.copyTitle'),
        message: t('routes.editor.copyHelp', {sku: source.product.sku}),
        confirmLabel: t('routes.editor.copyConfirm'),
      }));
    if (isConfirmed) {
      addComponents(source.bom);
      form.setValue('steps', source.steps, {shouldDirty: true, shouldValidate: true});
      form.setValue('bom', source.bom.map(toBomLineInput), {shouldDirty: true});
    }
  }

  return (
    <FormScreen
      title={t(version === 0 ? 'routes.newRoute' : 'routes.edit')}
      commandForm={commandForm}
      menu={[
        {
          icon: 'cog-outline',
          label: t('routes.workshop.title'),
          onPress: () => navigation.push('WorkshopSettings'),
        },
      ]}
      secondaryAction={{label: t('routes.editor.copy'), onPress: copyPicker.open}}
      header={<ProductStrip sku={product.sku} name={product.name} />}
      footer={canSee('unitCost') && <LiveCostBand control={control} components={components} />}>
      <StepsSection form={form} workCenters={workCenters} />
      <MaterialsSection control={control} components={components} onAddComponents={addComponents} />
      {copyPicker.isOpen && (
        <ProductPicker
          title={t('routes.editor.copySource')}
          filter={({id, hasRoute}) => hasRoute && id !== product.productId}
          onPick={({id}) => void copyRoute(id).catch(showError)}
          onClose={copyPicker.close}
        />
      )}
    </FormScreen>
  );
}

export function RouteEditorScreen({route}: ScreenProps<'RouteEditor'>): ReactNode {
  const t = useTranslate();
  return (
    <QueryScreen title={t('routes.title')} query={useApiQuery('routes.get', {id: route.params.id})}>
      {detail => <RouteForm detail={detail} />}
    </QueryScreen>
  );
}
