import {pick} from 'es-toolkit';
import {useRef, useState, type ReactNode} from 'react';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import {DEFAULT_WAREHOUSE_ID} from '../../../../domain/company/records';
import {addDays} from '../../../../domain/core/dates';
import {createId} from '../../../../domain/core/ids';
import type {SavePlanInput} from '../../../../domain/production/planOperations';
import type {PlanDetail} from '../../../../domain/production/replies';
import {useApiQuery} from '../../../api/useApiQuery';
import {useCommand} from '../../../api/useCommand';
import {useCatalog} from '../../../cache/catalog/useCatalog';
import {Notice} from '../../../components/blocks/Notice';
import {DateField, IntegerField} from '../../../components/forms/fields';
import {FormScreen} from '../../../components/forms/FormScreen';
import {WarehouseField} from '../../../components/forms/WarehouseField';
import {FieldGroup, FieldRow} from '../../../components/inputs/FieldGroup';
import {QueryScreen} from '../../../components/states/QueryScreen';
import {useCommandForm} from '../../../hooks/useCommandForm';
import type {FormValues} from '../../../hooks/useSchemaForm';
import {useTranslate} from '../../../locales/i18n';
import type {ScreenProps} from '../../../navigation/types';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {getToday} from '../../../store/companyClock';
import {useCaller} from '../../../store/MemberContext';
import {PlanProductField} from './PlanProductField';
import {RoutePreview} from './RoutePreview';

const DEFAULT_LEAD_DAYS = 7;

interface PlanFormProps {
  initialValues: FormValues<SavePlanInput>;
  /** Undefined for a new plan. */
  plan?: Redacted<PlanDetail>;
}

function PlanForm({initialValues, plan}: PlanFormProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {warehouses} = useCaller().company;
  const {getProduct} = useCatalog();
  const release = useCommand('production.release');
  const shouldRelease = useRef(false);
  const commandForm = useCommandForm('production.save', initialValues, {
    getQueueLabel: ({productId}) =>
      t('production.plan.queueLabel', {sku: getProduct(productId)?.sku}),
    onQueued: () => navigation.goBack(),
    async onSaved({id, version}) {
      if (shouldRelease.current) {
        await release.run({id, version});
      }
      if (plan) {
        navigation.goBack();
      } else {
        navigation.replace('ProductionPlanDetail', {id});
      }
    },
  });
  const {control} = commandForm;
  const isBusy = commandForm.buttonProps.isLoading || release.buttonProps.isLoading;

  function submitPlan(isReleasing: boolean): void {
    shouldRelease.current = isReleasing;
    commandForm.submit();
  }

  return (
    <FormScreen
      title={
        plan ? t('production.plan.title', {number: plan.number}) : t('production.plan.newTitle')
      }
      commandForm={{
        ...commandForm,
        submit: () => submitPlan(true),
        buttonProps: {...release.buttonProps, isLoading: isBusy},
      }}
      submitLabel={t('production.plan.release')}
      secondaryAction={{
        label: t('production.plan.saveDraft'),
        isLoading: isBusy,
        onPress: () => submitPlan(false),
      }}>
      <PlanProductField
        control={control}
        fixedProduct={plan?.demand || plan?.orderId ? plan : undefined}
      />
      <FieldGroup>
        <FieldRow>
          <IntegerField control={control} name="quantity" label={t('core.quantity')} />
          <DateField control={control} name="dueDate" label={t('core.dueDate')} />
        </FieldRow>
        {warehouses.length > 1 && (
          <WarehouseField
            control={control}
            name="warehouseId"
            hint={t('production.plan.warehouseHint')}
          />
        )}
      </FieldGroup>
      <RoutePreview control={control} />
      <Notice
        tone="info"
        title={t('production.plan.releaseTitle')}
        detail={t('production.plan.releaseHelp')}
      />
    </FormScreen>
  );
}

export function PlanFormScreen({route}: ScreenProps<'ProductionPlanForm'>): ReactNode {
  const t = useTranslate();
  const {id, isNew = !id, productId = null, quantity = null} = route.params;
  const [planId] = useState(() => id ?? createId());
  const query = useApiQuery('production.get', isNew ? null : {id: planId});
  if (isNew) {
    return (
      <PlanForm
        initialValues={{
          id: planId,
          version: 0,
          productId,
          quantity,
          dueDate: addDays(getToday(), DEFAULT_LEAD_DAYS),
          warehouseId: DEFAULT_WAREHOUSE_ID,
        }}
      />
    );
  }
  return (
    <QueryScreen title={t('production.plan.name')} query={query}>
      {plan => (
        <PlanForm
          plan={plan}
          initialValues={pick(plan, [
            'id',
            'version',
            'productId',
            'quantity',
            'dueDate',
            'warehouseId',
          ])}
        />
      )}
    </QueryScreen>
  );
}
