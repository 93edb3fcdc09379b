import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {CollectionPlan} from '../../../domain/collections/operations';
import {getWriteOffLimit} from '../../../domain/collections/orderBalance';
import {
  getPlannableAmount,
  getUnplannedAmount,
  sortByDueDate,
} from '../../../domain/collections/plan';
import {isPositive} from '../../../domain/core/decimal';
import {getOutstanding, isBooked} from '../../../domain/orders/progress';
import {layout} from '../../components/base/layout';
import {Paragraph} from '../../components/blocks/containers';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {ButtonRow} from '../../components/frame/ActionBar';
import {useAccess} from '../../hooks/useAccess';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {CollectionItemRow} from './CollectionItemRow';
import {WriteOffSheet} from './WriteOffSheet';

/** An order's collection plan, with the actions that change it. */
export function OrderCollections({order, items}: CollectionPlan): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {canCall} = useAccess();
  const writeOffSheet = useDisclosure();
  const outstanding = getOutstanding(order);
  const unplannedAmount = getUnplannedAmount(outstanding, items);
  const listedItems = sortByDueDate(items.filter(item => item.status !== 'cancelled'));
  const hasPlan = listedItems.length > 0;
  const canPlan =
    isBooked(order) &&
    isPositive(getPlannableAmount(outstanding, items)) &&
    canCall('collections.savePlan', order);
  const canWriteOff =
    isBooked(order) &&
    isPositive(getWriteOffLimit(order, items)) &&
    canCall('collections.writeOff');
  const openPlanForm = (): void => navigation.push('CollectionPlanForm', {orderId: order.id});

  return (
    <>
      <SectionHeading
        icon="cash-check"
        title={t('collections.plan')}
        action={canPlan && hasPlan && {label: t('collections.editPlan'), onPress: openPlanForm}}
      />
      {listedItems.map(item => (
        <CollectionItemRow key={item.id} item={item} />
      ))}
      {!hasPlan && <Paragraph>{t('collections.noPlan')}</Paragraph>}
      {hasPlan && isPositive(unplannedAmount) && (
        <Paragraph>
          {t('collections.notPlanned', {amount: unplannedAmount, currency: order.currency})}
        </Paragraph>
      )}
      <View style={layout.block}>
        <ButtonRow
          actions={[
            canWriteOff && {
              label: t('collections.writeOffOrder'),
              variant: 'outline',
              onPress: writeOffSheet.open,
            },
            canPlan &&
              !hasPlan && {
                label: t('collections.createPlan'),
                variant: 'primary',
                onPress: openPlanForm,
              },
          ]}
        />
      </View>
      {writeOffSheet.isOpen && (
        <WriteOffSheet order={order} items={items} onClose={writeOffSheet.close} />
      )}
    </>
  );
}
