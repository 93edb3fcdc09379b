import type {ReactNode} from 'react';
import type {PurchasePlanRow} from '../../../domain/purchasing/rows';
import type {Demand} from '../../../domain/stock/supplies';
import type {PillProps} from '../../components/base/Pill';
import {ListRow} from '../../components/blocks/ListRow';
import {formatReference} from '../../locales/format';
import {translate, useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {describeProducts, formatLineSummary} from '../stockDocs/formatLineSummary';

function getPurchasePlanPill({
  status,
  quantity,
  orderedQuantity,
  receivedQuantity,
}: PurchasePlanRow): PillProps {
  if (status === 'cancelled') {
    return {label: translate('purchasing.planStatuses.cancelled'), tone: 'danger'};
  }
  if (status === 'open') {
    return {
      label: translate(
        orderedQuantity > 0 ? 'purchasing.partOrdered' : 'purchasing.planStatuses.open',
      ),
      tone: 'warning',
    };
  }
  return receivedQuantity === quantity
    ? {label: translate('purchasing.received'), tone: 'success'}
    : {label: translate('purchasing.planStatuses.ordered'), tone: 'info'};
}

export function describeDemand(demand: Demand | null): string {
  return demand
    ? translate('purchasing.neededFor', {number: demand.number})
    : translate('purchasing.forStock');
}

interface PurchasePlanListRowProps {
  plan: PurchasePlanRow;
  leading?: ReactNode;
}

export function PurchasePlanListRow({plan, leading}: PurchasePlanListRowProps): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const {dueDate} = plan;
  return (
    <ListRow
      title={describeProducts(plan)}
      amount={formatLineSummary(plan)}
      facts={[
        formatReference(plan.number),
        describeDemand(plan.demand),
        dueDate && t('core.dueOn', {date: dueDate}),
      ]}
      pill={getPurchasePlanPill(plan)}
      leading={leading}
      onPress={getOpener('purchasePlans', plan.id)}
    />
  );
}
