import {useState, type ReactNode} from 'react';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import type {WorkOrderDetail} from '../../../../domain/production/replies';
import {useCommand} from '../../../api/useCommand';
import type {IconName} from '../../../components/base/Icon';
import type {OptionalItems} from '../../../components/base/optionalItems';
import type {MenuItem} from '../../../components/overlays/MenuSheet';
import {Sheet} from '../../../components/overlays/Sheet';
import {HistoryList} from '../../../components/records/HistoryList';
import {useAccess} from '../../../hooks/useAccess';
import {useTranslate} from '../../../locales/i18n';
import {AssigneePicker} from '../AssigneePicker';
import {MaterialsSheet, type MaterialAction} from './MaterialsSheet';

type WorkOrderSheetName = MaterialAction | 'assign' | 'history';

interface WorkOrderActions {
  menu: OptionalItems<MenuItem>;
  /** Undefined when the caller cannot do this now. */
  returnItem: MenuItem | undefined;
  assignItem: MenuItem | undefined;
  /** The sheet that an action has opened. */
  sheet: ReactNode;
}

export function useWorkOrderActions(workOrder: Redacted<WorkOrderDetail>): WorkOrderActions {
  const t = useTranslate();
  const {canCall} = useAccess();
  const assign = useCommand('production.assign');
  const [sheetName, setSheetName] = useState<WorkOrderSheetName>();
  const {id, planId, stepIndex, ownerId, materials} = workOrder;
  const canMoveMaterials =
    workOrder.isPlanRunning && materials.length > 0 && canCall('production.drawExtra');
  const hasUnusedMaterial =
    canMoveMaterials && materials.some(material => material.heldQuantity > 0);
  const canAssign = workOrder.queue !== null && canCall('production.assign');
  const closeSheet = (): void => setSheetName(undefined);

  function createMaterialItem(action: MaterialAction, icon: IconName): MenuItem {
    return {
      label: t(`production.material.${action}.title`),
      icon,
      onPress: () => setSheetName(action),
    };
  }

  function renderSheet(name: WorkOrderSheetName): ReactNode {
    switch (name) {
      case 'assign':
        return (
          <AssigneePicker
            planId={planId}
            stepIndex={stepIndex}
            assigneeId={ownerId ?? undefined}
            onClose={closeSheet}
          />
        );
      case 'history':
        return (
          <Sheet title={t('core.historyTitle')} onClose={closeSheet}>
            <HistoryList collection="workOrders" id={id} />
          </Sheet>
        );
      default:
        return <MaterialsSheet action={name} workOrder={workOrder} onClose={closeSheet} />;
    }
  }

  const returnItem = hasUnusedMaterial
    ? createMaterialItem('returnMaterials', 'keyboard-return')
    : undefined;
  const assignItem: MenuItem | undefined = canAssign
    ? {
        label: t(ownerId ? 'core.reassign' : 'production.workOrder.assign'),
        icon: 'account-arrow-right-outline',
        onPress: () => setSheetName('assign'),
      }
    : undefined;
  return {
    returnItem,
    assignItem,
    menu: [
      canMoveMaterials && createMaterialItem('drawExtra', 'plus-box-outline'),
      returnItem,
      hasUnusedMaterial && createMaterialItem('spoilMaterials', 'delete-outline'),
      assignItem,
      canAssign &&
        ownerId && {
          label: t('production.workOrder.unassign'),
          icon: 'account-multiple-outline',
          disabledReason: assign.buttonProps.disabledReason,
          onPress: () => assign.run({id: planId, stepIndex, assigneeId: null}),
        },
      {label: t('core.historyTitle'), icon: 'history', onPress: () => setSheetName('history')},
    ],
    sheet: sheetName && renderSheet(sheetName),
  };
}
