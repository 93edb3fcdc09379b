import type {ReactNode} from 'react';
import {getEntryName} from '../../../domain/company/directory';
import type {CatalogProduct} from '../../../domain/products/catalog';
import {useApiQuery} from '../../api/useApiQuery';
import {getDuePill} from '../../components/base/commonPills';
import {ListRow} from '../../components/blocks/ListRow';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {QueryView} from '../../components/states/QueryView';
import {formatReference, formatUnits} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';

/** The shipping plans that hold a product's locks. */
export function ProductLockList({product}: {product: CatalogProduct}): ReactNode {
  const t = useTranslate();
  const {warehouses} = useCaller().company;
  const getOpener = useRecordOpener();
  const query = useApiQuery('shipping.listLocks', {id: product.id});
  return (
    <>
      <SectionHeading icon="lock-outline" title={t('shipping.lockedFor')} />
      <QueryView query={query}>
        {({plans}) =>
          plans.map(plan => (
            <ListRow
              key={plan.id}
              title={plan.customerName}
              amount={formatUnits(plan.lockedQuantity, product.unit)}
              facts={[formatReference(plan.number), getEntryName(warehouses, plan.warehouseId)]}
              pill={getDuePill(plan.shipDate)}
              onPress={getOpener('shippingPlans', plan.id)}
            />
          ))
        }
      </QueryView>
    </>
  );
}
