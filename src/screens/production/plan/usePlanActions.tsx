import {useState, type ReactNode} from 'react';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import type {PlanDetail} from '../../../../domain/production/replies';
import {useCommand} from '../../../api/useCommand';
import type {ButtonProps} from '../../../components/base/Button';
import type {OptionalItems} from '../../../components/base/optionalItems';
import type {MenuItem} from '../../../components/overlays/MenuSheet';
import {useAccess} from '../../../hooks/useAccess';
import {useTranslate} from '../../../locales/i18n';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {PlanSheet, type PlanSheetName} from './PlanSheet';

interface PlanActions {
  menu: OptionalItems<MenuItem>;
  buttons: OptionalItems<ButtonProps>;
  /** The sheet that an action has opened. */
  sheet: ReactNode;
}

/** Returns the button that opens the caller's next piece of shop-floor work on the plan. */
function useNextWorkButton({pendingBatch, steps}: Redacted<PlanDetail>): ButtonProps | undefined {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {canCall} = useAccess();
  if (pendingBatch && canCall('production.inspectBatch')) {
    return {
      label: t('production.plan.inspect', {quantity: pendingBatch.reportedQuantity}),
      onPress: () => navigation.push('BatchDetail', {id: pendingBatch.id}),
    };
  }
  const readyStep = canCall('production.reportOutput')
    ? steps.find(step => step.readyQuantity > 0)
    : undefined;
  return (
    readyStep && {
      label: t('production.plan.openStep', {step: readyStep.name}),
      onPress: () => navigation.push('WorkOrderDetail', {id: readyStep.workOrderId}),
    }
  );
}

export function usePlanActions(plan: Redacted<PlanDetail>): PlanActions {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {canCall} = useAccess();
  const [sheetName, setSheetName] = useState<PlanSheetName>();
  const release = useCommand('production.release');
  const topUp = useCommand('production.topUp');
  const keepForStock = useCommand('production.keepForStock');
  const nextWorkButton = useNextWorkButton(plan);
  const input = {id: plan.id, version: plan.version};
  const isRunning = plan.status === 'released';
  const canTopUp = plan.topUpQuantity > 0 && canCall('production.topUp');
  const openSteps = plan.steps.filter(({status}) => status === 'open' || status === 'inProgress');
  const canAssign = openSteps.length > 0 && canCall('production.assign');
  const assignAction = {
    label: t('production.plan.assignAll'),
    onPress: () => setSheetName('assign'),
  };
  const closeEarlyAction = {
    label: t('production.plan.closeEarly'),
    onPress: () => setSheetName('closeEarly'),
  };

  async function createTopUp(): Promise<void> {
    const outcome = await topUp.run(input);
    if (outcome.status === 'done') {
      navigation.push('ProductionPlanDetail', {id: outcome.result.id});
    }
  }

  function getButtons(): OptionalItems<ButtonProps> {
    if (plan.status === 'draft') {
      return [
        canCall('production.save', plan) && {
          label: t('core.edit'),
          variant: 'secondary',
          onPress: () => navigation.push('ProductionPlanForm', {id: plan.id}),
        },
        canCall('production.release') && {
          label: t('production.plan.release'),
          onPress: () => release.run(input),
          ...release.buttonProps,
        },
      ];
    }
    if (isRunning && plan.isDemandWithdrawn && canCall('production.keepForStock')) {
      return [
        {...closeEarlyAction, variant: 'danger'},
        {
          label: t('production.steps.review.approve'),
          onPress: () => keepForStock.run(input),
          ...keepForStock.buttonProps,
        },
      ];
    }
    if (canAssign && !canTopUp && !nextWorkButton) {
      return [
        openSteps.every(step => step.assigneeId === null) && {...assignAction, variant: 'primary'},
      ];
    }
    return [
      canTopUp && {
        label: t('production.plan.topUp', {quantity: plan.topUpQuantity}),
        variant: nextWorkButton ? 'secondary' : 'commit',
        onPress: createTopUp,
        ...topUp.buttonProps,
      },
      nextWorkButton,
    ];
  }

  return {
    buttons: getButtons(),
    menu: [
      canAssign && {...assignAction, icon: 'account-arrow-right-outline'},
      isRunning &&
        canCall('production.reschedule', plan) && {
          label: t('production.plan.reschedule'),
          icon: 'calendar-edit',
          onPress: () => setSheetName('reschedule'),
        },
      {
        label: t('production.plan.openRoute'),
        icon: 'source-branch',
        onPress: () => navigation.push('RouteDetail', {id: plan.productId}),
      },
      canTopUp && {
        label: t('production.plan.declineTopUp'),
        icon: 'playlist-remove',
        onPress: () => setSheetName('declineTopUp'),
      },
      plan.canCancel &&
        canCall('production.cancel') && {
          label: t('production.plan.cancel'),
          icon: 'cancel',
          isDestructive: true,
          onPress: () => setSheetName('cancel'),
        },
      isRunning &&
        !plan.canCancel &&
        canCall('production.closeEarly') && {
          ...closeEarlyAction,
          icon: 'stop-circle-outline',
          isDestructive: true,
        },
    ],
    sheet: sheetName && (
      <PlanSheet name={sheetName} plan={plan} onClose={() => setSheetName(undefined)} />
    ),
  };
}
