import {compact, sumBy, uniqBy} from 'es-toolkit';
import type {ReactNode} from 'react';
import type {ShippingPlanDetail} from '../../../domain/shipping/operations';
import type {ShippingPlan} from '../../../domain/shipping/records';
import {getShortfalls} from '../../../domain/shipping/shortfalls';
import {needsStocking} from '../../../domain/shipping/stocking';
import type {Supply} from '../../../domain/stock/supplies';
import {Figures} from '../../components/blocks/Figures';
import {Notice} from '../../components/blocks/Notice';
import {StageBar} from '../../components/blocks/StageBar';
import {NextSteps} from '../../components/records/NextSteps';
import {formatDate, formatNumber} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {getToday} from '../../store/companyClock';
import {DocumentSteps} from '../stockDocs/DocumentSteps';
import {ShortfallActions} from './ShortfallActions';

function SupplyNotices({supplies}: {supplies: readonly Supply[]}): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  return uniqBy(supplies, supply => supply.id).map(({collection, id, number, dueDate}) => (
    <Notice
      key={id}
      tone="info"
      icon={collection === 'purchasePlans' ? 'truck-outline' : 'factory'}
      title={t(`shipping.waitingFor.${collection}`, {
        quantity: sumBy(
          supplies.filter(supply => supply.id === id),
          supply => supply.incomingQuantity,
        ),
      })}
      detail={compact([number, dueDate && t('core.dueOn', {date: dueDate})]).join(' · ')}
      onPress={getOpener(collection, id)}
    />
  ));
}

function StockingFigures({plan}: {plan: ShippingPlan}): ReactNode {
  const t = useTranslate();
  const shortQuantity = sumBy(getShortfalls(plan, plan.supplies), line => line.quantity);
  return (
    <Figures
      figures={[
        {
          label: t('shipping.needed'),
          value: formatNumber(sumBy(plan.lines, line => line.quantity)),
        },
        {
          label: t('shipping.locked'),
          value: formatNumber(sumBy(plan.lines, line => line.lockedQuantity)),
          color: plan.status === 'ready' ? 'green' : 'navy',
        },
        !needsStocking(plan) && {
          label: t('shipping.short'),
          value: formatNumber(shortQuantity),
          color: shortQuantity > 0 ? 'red' : undefined,
        },
        {
          label: t('shipping.shipDate'),
          value: formatDate(plan.shipDate, 'day'),
          color: plan.shipDate < getToday() ? 'red' : undefined,
        },
      ]}
    />
  );
}

/** The stage, the next step and the figures above a plan's segments. */
export function ShippingPlanSummary({
  plan,
  stockingLines,
  outbound,
}: ShippingPlanDetail): ReactNode {
  const t = useTranslate();
  const {status, shippedDate} = plan;
  if (status === 'cancelled') {
    return (
      <Notice
        tone="danger"
        title={t('shipping.statuses.cancelled')}
        detail={t('shipping.cancelledHelp')}
      />
    );
  }
  return (
    <>
      <StageBar
        stages={[
          {label: t('shipping.statuses.planned'), isDone: true},
          {
            label: t('shipping.statuses.stocking'),
            isDone: status === 'ready' || status === 'shipped',
          },
          {label: t('stockDocs.kinds.outbound'), isDone: status === 'shipped'},
          {label: t('shipping.statuses.shipped'), isDone: status === 'shipped'},
        ]}
      />
      {shippedDate ? (
        <Notice tone="success" title={t('shipping.shippedOn', {date: shippedDate})} />
      ) : (
        <>
          <NextSteps steps={plan.pendingSteps} />
          <DocumentSteps notes={compact([outbound])} />
          {status !== 'ready' && <SupplyNotices supplies={plan.supplies} />}
          <StockingFigures plan={plan} />
          <ShortfallActions plan={plan} stockingLines={stockingLines} />
        </>
      )}
    </>
  );
}
