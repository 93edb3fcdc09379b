import type {ReactNode} from 'react';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import {getEntryName} from '../../../../domain/company/directory';
import type {PlanDetail} from '../../../../domain/production/replies';
import {ListRow, type ListRowProps} from '../../../components/blocks/ListRow';
import {SectionHeading} from '../../../components/blocks/SectionHeading';
import {formatReference, formatUnits} from '../../../locales/format';
import {useTranslate} from '../../../locales/i18n';
import {useRecordOpener} from '../../../navigation/useAppNavigation';
import {useCaller} from '../../../store/MemberContext';

/** The order, parent plan or warehouse that the plan is made for. */
export function PlanPurpose({plan}: {plan: Redacted<PlanDetail>}): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const getOpener = useRecordOpener();
  const {demand, order, topUpQuantity} = plan;
  const warehouseName = getEntryName(company.warehouses, plan.warehouseId);

  function getPurpose(): ListRowProps {
    if (demand?.collection === 'productionPlans') {
      return {
        title: t('production.plan.title', {number: demand.number}),
        facts: [t('production.plan.subAssembly'), warehouseName],
        onPress: getOpener('productionPlans', demand.id),
      };
    }
    if (order) {
      return {
        title: order.customerName,
        facts: [formatReference(order.number), warehouseName],
        onPress: getOpener('orders', plan.orderId),
      };
    }
    return {title: t('production.plan.forStock'), facts: [warehouseName]};
  }

  return (
    <>
      <SectionHeading icon="link-variant" title={t('production.plan.madeFor')} />
      <ListRow
        {...getPurpose()}
        amount={formatUnits(plan.quantity, plan.unit)}
        pill={
          topUpQuantity > 0 && {
            label: t('production.counts.short', {quantity: topUpQuantity}),
            tone: 'warning',
          }
        }
      />
    </>
  );
}
