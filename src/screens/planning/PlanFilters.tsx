import type {ReactNode} from 'react';
import {PLAN_STATUSES, type ProductionPlan} from '../../../domain/production/records';
import {useApiQuery} from '../../api/useApiQuery';
import {useCatalog} from '../../cache/catalog/useCatalog';
import {SelectFilter} from '../../components/frame/SelectFilter';
import {useTranslate} from '../../locales/i18n';
import {WorkCenterFilter} from '../production/WorkCenterFilter';

export interface PlanFilter {
  /** 'open' selects drafts and released plans. */
  status: ProductionPlan['status'] | 'open';
  /** Applies to open plans. */
  workCenterId?: string;
  /** Applies to ended plans. */
  productId?: string;
}

interface FilterProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function selectsEndedPlans({status}: PlanFilter): boolean {
  return status === 'done' || status === 'cancelled';
}

function BoardWorkCenterFilter(props: FilterProps<string | undefined>): ReactNode {
  return (
    <WorkCenterFilter {...props} workCenters={useApiQuery('planning.getBoard', {}).data?.loads} />
  );
}

function ProductFilter(props: FilterProps<string | undefined>): ReactNode {
  const t = useTranslate();
  const products = useCatalog().products?.filter(product => product.hasRoute) ?? [];
  return (
    <SelectFilter
      {...props}
      icon="cube-outline"
      title={t('products.pickOne')}
      options={[
        {value: undefined, label: t('planning.allProducts')},
        ...products.map(({id, sku, name}) => ({value: id, label: sku, detail: name})),
      ]}
    />
  );
}

export function PlanFilters({value, onChange}: FilterProps<PlanFilter>): ReactNode {
  const t = useTranslate();
  return (
    <>
      <SelectFilter<PlanFilter['status']>
        title={t('core.status')}
        value={value.status}
        onChange={status => onChange({...value, status})}
        options={[
          {value: 'open', label: t('planning.openPlans')},
          ...PLAN_STATUSES.map(status => ({
            value: status,
            label: t(`production.statuses.${status}`),
          })),
        ]}
      />
      {selectsEndedPlans(value) ? (
        <ProductFilter
          value={value.productId}
          onChange={productId => onChange({...value, productId})}
        />
      ) : (
        <BoardWorkCenterFilter
          value={value.workCenterId}
          onChange={workCenterId => onChange({...value, workCenterId})}
        />
      )}
    </>
  );
}
