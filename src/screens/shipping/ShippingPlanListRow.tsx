import type {ReactNode} from 'react';
import type {ShippingStatus} from '../../../domain/shipping/records';
import type {ShippingPlanRow} from '../../../domain/shipping/rows';
import {isPlanOpen} from '../../../domain/shipping/shortfalls';
import {getDuePill} from '../../components/base/commonPills';
import type {PillProps} from '../../components/base/Pill';
import {ProgressBar} from '../../components/blocks/bars';
import {ListRow} from '../../components/blocks/ListRow';
import type {Tone} from '../../constants/theme';
import {formatDate, formatReference} from '../../locales/format';
import {translate, useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {formatLineSummary} from '../stockDocs/formatLineSummary';

const STATUS_TONES: Record<ShippingStatus, Tone> = {
  planned: 'neutral',
  stocking: 'info',
  ready: 'info',
  shipped: 'success',
  cancelled: 'danger',
};

function getPlanPill({status, outbound, hasArrivals, hasShortfall}: ShippingPlanRow): PillProps {
  if (outbound?.status === 'pending') {
    return {label: translate('shipping.pills.awaitingApproval'), tone: 'warning'};
  }
  if (outbound?.status === 'rejected') {
    return {label: translate('shipping.pills.noteRejected'), tone: 'danger'};
  }
  if (hasArrivals) {
    return {label: translate('shipping.pills.arrived'), tone: 'success'};
  }
  if (status === 'stocking' && hasShortfall) {
    return {label: translate('shipping.pills.short'), tone: 'warning'};
  }
  return {label: translate(`shipping.statuses.${status}`), tone: STATUS_TONES[status]};
}

function describeSchedule(plan: ShippingPlanRow): string {
  return isPlanOpen(plan)
    ? getDuePill(plan.shipDate).label
    : formatDate(plan.shippedDate ?? plan.shipDate);
}

interface ShippingPlanListRowProps {
  plan: ShippingPlanRow;
  /** Titles the row with the customer, for lists that span orders. */
  showsCustomer?: boolean;
}

export function ShippingPlanListRow({plan, showsCustomer}: ShippingPlanListRowProps): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const kindLabel = t(plan.backorderOf ? 'shipping.backorder' : 'shipping.plan');
  return (
    <ListRow
      title={showsCustomer ? plan.customerName : kindLabel}
      amount={formatLineSummary(plan)}
      facts={[
        formatReference(plan.number),
        showsCustomer && (plan.backorderOf ? kindLabel : plan.orderNumber),
        describeSchedule(plan),
      ]}
      pill={getPlanPill(plan)}
      onPress={getOpener('shippingPlans', plan.id)}>
      {plan.status === 'stocking' && (
        <ProgressBar
          segments={[{value: plan.lockedQuantity, color: 'navy'}]}
          total={plan.quantity}
        />
      )}
    </ListRow>
  );
}
