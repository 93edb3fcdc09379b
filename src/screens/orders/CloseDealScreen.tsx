import type {ReactNode} from 'react';
import {isPositive} from '../../../domain/core/decimal';
import type {SalesDocument} from '../../../domain/orders/records';
import {useApiQuery} from '../../api/useApiQuery';
import {Paragraph} from '../../components/blocks/containers';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {DateField, DecimalField, SelectField} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {WarehouseField} from '../../components/forms/WarehouseField';
import {TotalsBand} from '../../components/frame/TotalsBand';
import {FieldGroup, FieldRow} from '../../components/inputs/FieldGroup';
import {showToast} from '../../components/overlays/dialogs';
import {QueryScreen} from '../../components/states/QueryScreen';
import {formatMoney} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useCaller} from '../../store/MemberContext';
import {InstallmentFields} from '../collections/InstallmentFields';
import {PartyStrip} from './PartyStrip';
import {getPaymentTermsOptions} from './termsOptions';
import {useCloseDealForm} from './useCloseDealForm';

function CloseDealForm({order, onSaved}: {order: SalesDocument; onSaved: () => void}): ReactNode {
  const t = useTranslate();
  const {baseCurrency} = useCaller().company;
  const {commandForm, hasInstallments, hasShipment, ...deal} = useCloseDealForm(order, onSaved);
  const {control} = commandForm;
  const {currency, total} = order;
  const getToggleLabel = (isOn: boolean): string =>
    t(isOn ? 'orders.close.planLater' : 'orders.close.planNow');
  const postponedHelp = <Paragraph>{t('orders.close.postponed')}</Paragraph>;

  return (
    <FormScreen
      title={t('orders.close.title', {number: order.number})}
      submitLabel={t('orders.closeDeal')}
      commandForm={commandForm}
      header={<PartyStrip record={order} />}
      footer={<TotalsBand label={t('orders.grandTotal')} value={formatMoney(total, currency)} />}>
      <FieldGroup>
        <SelectField
          control={control}
          name="paymentTerms"
          label={t('orders.paymentTermsLabel')}
          options={getPaymentTermsOptions()}
          onChange={deal.applyPaymentTerms}
        />
        {currency !== baseCurrency && (
          <DecimalField
            control={control}
            name="exchangeRate"
            label={t('orders.exchangeRate')}
            suffix={t('orders.rateHint', {currency, baseCurrency})}
          />
        )}
      </FieldGroup>
      <SectionHeading
        icon="ferry"
        title={t('shipping.plan')}
        action={{
          label: getToggleLabel(hasShipment),
          onPress: () => deal.toggleShipment(!hasShipment),
        }}
      />
      {hasShipment ? (
        <FieldGroup>
          <FieldRow>
            <DateField
              control={control}
              name="shipment.shipDate"
              label={t('shipping.shipDate')}
              onChange={deal.applyShipDate}
            />
            <WarehouseField control={control} name="shipment.warehouseId" />
          </FieldRow>
        </FieldGroup>
      ) : (
        postponedHelp
      )}
      {isPositive(total) && (
        <>
          <SectionHeading
            icon="cash-check"
            title={t('collections.plan')}
            action={{
              label: getToggleLabel(hasInstallments),
              onPress: () => deal.toggleInstallments(!hasInstallments),
            }}
          />
          {hasInstallments ? (
            <InstallmentFields control={control} total={total} currency={currency} />
          ) : (
            postponedHelp
          )}
        </>
      )}
      <Paragraph>{t('orders.close.help')}</Paragraph>
    </FormScreen>
  );
}

export function CloseDealScreen({navigation, route}: ScreenProps<'CloseDeal'>): ReactNode {
  const t = useTranslate();
  const query = useApiQuery('orders.get', {id: route.params.orderId});

  function showOrder(): void {
    showToast(t('orders.close.done'));
    navigation.goBack();
  }

  return (
    <QueryScreen title={t('orders.closeDeal')} query={query}>
      {({order}) => <CloseDealForm order={order} onSaved={showOrder} />}
    </QueryScreen>
  );
}
