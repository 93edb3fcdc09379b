import type {ReactNode} from 'react';
import {countDaysBetween} from '../../../domain/core/dates';
import type {BoardRow} from '../../../domain/planning/operations';
import type {PlanRow} from '../../../domain/planning/planRows';
import type {PillProps} from '../../components/base/Pill';
import {Text} from '../../components/base/Text';
import {ProgressBar} from '../../components/blocks/bars';
import {ListRow} from '../../components/blocks/ListRow';
import {formatDate, formatNumber, formatReference} from '../../locales/format';
import {translate, useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {formatPlanStatus} from '../production/productionText';

export function isForecastLate({dueDate, forecastDate}: BoardRow): boolean {
  return forecastDate > dueDate;
}

/** Returns the open plan's most pressing state. */
function getOpenPlanPill(plan: BoardRow): PillProps {
  if (plan.materialStatus === 'short') {
    return {label: translate('planning.materialShort'), tone: 'warning'};
  }
  if (isForecastLate(plan)) {
    const count = countDaysBetween(plan.dueDate, plan.forecastDate);
    return {label: translate('planning.daysLate', {count}), tone: 'danger'};
  }
  if (plan.awaitingInspectionQuantity > 0) {
    return {label: translate('planning.awaitingInspection'), tone: 'warning'};
  }
  if (plan.materialStatus === 'incoming') {
    return {label: translate('planning.awaitingMaterial'), tone: 'info'};
  }
  return plan.status === 'draft'
    ? {label: translate('planning.readyToRelease'), tone: 'info'}
    : {label: translate('planning.onTime'), tone: 'success'};
}

function getStatusPill(plan: PlanRow): PillProps {
  const isFinished = plan.status === 'done' && !plan.isClosedEarly;
  return {label: formatPlanStatus(plan), tone: isFinished ? 'success' : 'neutral'};
}

export function PlanListRow({plan}: {plan: PlanRow | BoardRow}): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const isOnBoard = 'forecastDate' in plan;
  const segment = isOnBoard && plan.materialStatus === 'short' ? 'materials' : undefined;
  return (
    <ListRow
      title={`${plan.sku} ${plan.name}`}
      amount={`${formatNumber(plan.receivedQuantity)} / ${formatNumber(plan.quantity)}`}
      facts={[
        formatReference(plan.number),
        plan.endedDate ? formatDate(plan.endedDate) : t('core.dueOn', {date: plan.dueDate}),
        plan.status === 'draft' ? t('production.statuses.draft') : plan.currentStepName,
      ]}
      pill={isOnBoard ? getOpenPlanPill(plan) : getStatusPill(plan)}
      onPress={() => navigation.push('ProductionPlanDetail', {id: plan.id, segment})}>
      <ProgressBar
        total={plan.quantity}
        segments={[
          {value: plan.receivedQuantity, color: 'navy'},
          {value: plan.inWorkQuantity, color: 'progress'},
          {value: plan.scrappedQuantity, color: 'red'},
        ]}
      />
      {isOnBoard && (
        <Text variant="meta" color={isForecastLate(plan) ? 'red' : 'muted'}>
          {t('planning.forecast', {date: plan.forecastDate})}
        </Text>
      )}
    </ListRow>
  );
}
