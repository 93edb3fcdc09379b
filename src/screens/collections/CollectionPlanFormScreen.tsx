import type {ReactNode} from 'react';
import {buildInstallments} from '../../../domain/collections/installments';
import {getPlannableAmount, getPlanVersion} from '../../../domain/collections/plan';
import {addDays} from '../../../domain/core/dates';
import {DEFAULT_LEAD_TIME_DAYS} from '../../../domain/orders/lifecycle';
import {getOutstanding} from '../../../domain/orders/progress';
import type {Reply} from '../../api/callOperation';
import {useApiQuery} from '../../api/useApiQuery';
import {Paragraph} from '../../components/blocks/containers';
import {DetailList} from '../../components/blocks/DetailList';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {FormScreen} from '../../components/forms/FormScreen';
import {OrderStrip} from '../../components/records/OrderStrip';
import {QueryScreen} from '../../components/states/QueryScreen';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useGoBackAfterSave} from '../../hooks/useGoBackAfterSave';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {getToday} from '../../store/companyClock';
import {InstallmentFields} from './InstallmentFields';
import {OrderBalanceFigures} from './OrderBalanceFigures';
import {useReloadedPlan} from './useReloadedPlan';

function CollectionPlanForm({order, items, shipDate}: Reply<'collections.getPlan'>): ReactNode {
  const t = useTranslate();
  const today = getToday();
  const plannableAmount = getPlannableAmount(getOutstanding(order), items);
  const pendingInstallments = items
    .filter(item => item.status === 'pending')
    .map(({dueDate, plannedAmount}) => ({dueDate, amount: plannedAmount}));
  const proposedInstallments = buildInstallments(
    plannableAmount,
    order.paymentTerms,
    today,
    shipDate ?? addDays(today, DEFAULT_LEAD_TIME_DAYS),
  );
  const values = {
    id: order.id,
    planVersion: getPlanVersion(items),
    installments: pendingInstallments.length > 0 ? pendingInstallments : proposedInstallments,
  };
  const commandForm = useCommandForm('collections.savePlan', values, {
    onSaved: useGoBackAfterSave('collections.planSaved'),
  });
  useReloadedPlan(commandForm, values);

  return (
    <FormScreen
      title={t('collections.plan')}
      submitLabel={t('collections.savePlan')}
      commandForm={commandForm}
      header={<OrderStrip order={order} />}>
      <OrderBalanceFigures order={order} />
      <SectionHeading icon="calendar-clock-outline" title={t('collections.filters.unpaid')} />
      <DetailList
        details={[
          {
            label: t('collections.agreedTerms'),
            value: t(`orders.paymentTerms.${order.paymentTerms}`),
          },
        ]}
      />
      <InstallmentFields
        control={commandForm.control}
        total={plannableAmount}
        currency={order.currency}
      />
      <Paragraph>{t('collections.planHelp')}</Paragraph>
    </FormScreen>
  );
}

export function CollectionPlanFormScreen({route}: ScreenProps<'CollectionPlanForm'>): ReactNode {
  const t = useTranslate();
  const query = useApiQuery('collections.getPlan', {id: route.params.orderId});
  return (
    <QueryScreen title={t('collections.plan')} query={query}>
      {plan => <CollectionPlanForm {...plan} />}
    </QueryScreen>
  );
}
