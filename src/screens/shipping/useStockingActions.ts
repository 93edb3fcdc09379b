import {sumBy} from 'es-toolkit';
import type {ShippingPlanDetail} from '../../../domain/shipping/operations';
import {isPlanOpen} from '../../../domain/shipping/shortfalls';
import {
  getUnlockedQuantity,
  hasLockableStock,
  hasLocks,
  needsStocking,
} from '../../../domain/shipping/stocking';
import {useCommand} from '../../api/useCommand';
import type {ButtonProps} from '../../components/base/Button';
import type {OptionalItems} from '../../components/base/optionalItems';
import {confirmAction, showToast} from '../../components/overlays/dialogs';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';

/** Returns the buttons that take a plan to its next stage. The main one is last. */
export function useStockingActions({
  plan,
  stockingLines,
}: ShippingPlanDetail): OptionalItems<ButtonProps> {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {canCall} = useAccess();
  const stock = useCommand('shipping.stock');
  const raiseOutbound = useCommand('shipping.raiseOutbound');
  const shipReady = useCommand('shipping.shipReady');
  const {id, version, status, outbound} = plan;
  const openNote = (noteId: string): void => navigation.push('StockDocDetail', {id: noteId});

  async function submitOutbound(): Promise<void> {
    const outcome = await raiseOutbound.run({id, version});
    if (outcome.status === 'done') {
      openNote(outcome.result.id);
    }
  }

  async function splitAndSubmit(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('shipping.shipReady'),
      message: t('shipping.shipReadyHelp', {
        locked: sumBy(plan.lines, line => line.lockedQuantity),
        remaining: sumBy(plan.lines, getUnlockedQuantity),
      }),
      confirmLabel: t('shipping.splitPlan'),
    });
    const outcome = isConfirmed ? await shipReady.run({id, version}) : undefined;
    if (outcome?.status === 'done') {
      showToast(t('shipping.backorderCreated', {number: outcome.result.backorder?.number}));
      openNote(outcome.result.note.id);
    }
  }

  if (outbound?.status === 'pending') {
    return [
      canCall('stockDocs.approve') && {
        label: t('shipping.reviewOutbound'),
        onPress: () => openNote(outbound.id),
      },
    ];
  }
  if (!isPlanOpen(plan) || !canCall('shipping.stock')) {
    return [];
  }
  const outboundAction: ButtonProps = {
    ...raiseOutbound.buttonProps,
    label: t(outbound ? 'stockDocs.sendAgain' : 'shipping.generateOutbound'),
    onPress: submitOutbound,
  };
  if (status === 'ready') {
    return [outboundAction];
  }
  const splitAction: ButtonProps | false = hasLocks(plan) && {
    ...shipReady.buttonProps,
    label: t('shipping.shipReady'),
    variant: 'secondary',
    onPress: splitAndSubmit,
  };
  if (needsStocking(plan) || hasLockableStock(stockingLines)) {
    const label = t(status === 'planned' ? 'shipping.stockOrder' : 'shipping.lockAvailable');
    return [splitAction, {...stock.buttonProps, label, onPress: () => stock.run({id})}];
  }
  return [splitAction, {...outboundAction, disabledReason: t('shipping.lockEverythingFirst')}];
}
