import {xor} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import type {PurchasePlanStatus} from '../../../domain/purchasing/records';
import type {PurchasePlanRow} from '../../../domain/purchasing/rows';
import {usePagedQuery} from '../../api/usePagedQuery';
import type {ButtonProps} from '../../components/base/Button';
import {ActionBar} from '../../components/frame/ActionBar';
import {SelectionCheckbox} from '../../components/inputs/SelectionCheckbox';
import {RowList} from '../../components/states/RowList';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {PurchasePlanListRow} from './PurchasePlanListRow';

interface PurchasePlanListProps {
  status: PurchasePlanStatus | undefined;
  header: ReactNode;
  createAction: ButtonProps | false;
}

/** The plans. A buyer selects several open ones to merge them into one order. */
export function PurchasePlanList({status, header, createAction}: PurchasePlanListProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {canCall} = useAccess();
  const plans = usePagedQuery('purchasing.listPlans', {status});
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const isOrderable = (plan: PurchasePlanRow): boolean =>
    plan.status === 'open' && canCall('purchasing.saveOrder');

  function orderSelectedPlans(): void {
    navigation.push('PurchaseOrderEditor', {planIds: selectedIds});
    setSelectedIds([]);
  }

  return (
    <>
      <RowList
        header={header}
        source={plans}
        renderRow={plan => (
          <PurchasePlanListRow
            plan={plan}
            leading={
              isOrderable(plan) && (
                <SelectionCheckbox
                  name={plan.number}
                  value={selectedIds.includes(plan.id)}
                  onChange={() => setSelectedIds(xor(selectedIds, [plan.id]))}
                />
              )
            }
          />
        )}
        empty={{
          icon: 'clipboard-list-outline',
          message: t('purchasing.noPlans'),
          action: createAction,
        }}
      />
      <ActionBar
        actions={[
          selectedIds.length > 0 && {
            label: t('purchasing.orderPlans', {count: selectedIds.length}),
            onPress: orderSelectedPlans,
          },
        ]}
      />
    </>
  );
}
