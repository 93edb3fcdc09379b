import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {GOODS_TYPES} from '../../../domain/afterSales/cases';
import type {AfterSaleLimits} from '../../../domain/afterSales/operations';
import {AFTER_SALE_TYPES, type AfterSaleType} from '../../../domain/afterSales/records';
import {getSmallerAmount} from '../../../domain/core/decimal';
import {useFreshQuery} from '../../api/useFreshQuery';
import {Paragraph} from '../../components/blocks/containers';
import {Segments} from '../../components/blocks/Segments';
import {TextField} from '../../components/forms/fields';
import {FormScreen} from '../../components/forms/FormScreen';
import {Strip, StripItem} from '../../components/frame/Strip';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {QueryScreen} from '../../components/states/QueryScreen';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {GoodsFields, MoneyFields} from './AfterSaleFields';

interface AfterSaleFormProps {
  limits: AfterSaleLimits;
  refund: ScreenProps<'AfterSaleForm'>['route']['params']['refund'];
}

function AfterSaleForm({limits, refund}: AfterSaleFormProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {order, warehouseId, returnableLines} = limits;
  const commandForm = useCommandForm(
    'afterSales.open',
    {
      id: order.id,
      type: refund ? 'refund' : 'return',
      reason: refund?.reason ?? '',
      warehouseId,
      lines: returnableLines.map(({productId}) => ({productId, quantity: 0})),
      amount: refund ? getSmallerAmount(refund.amount, limits.refundableAmount) : null,
      payer: 'company',
      returnId: refund?.returnId,
    },
    {onSaved: ({id}) => navigation.replace('AfterSaleDetail', {id})},
  );
  const {control, form} = commandForm;
  const type = useWatch({control, name: 'type'});

  function changeType(newType: AfterSaleType): void {
    form.setValue('type', newType);
    form.clearErrors();
  }

  return (
    <FormScreen
      title={t('afterSales.new')}
      submitLabel={t('afterSales.openCase')}
      commandForm={commandForm}
      header={
        <Strip>
          <StripItem icon="account-outline" label={order.customerName} />
          <StripItem icon="cart-outline" label={order.number} />
        </Strip>
      }>
      <Segments
        value={type}
        onChange={changeType}
        options={AFTER_SALE_TYPES.map(value => ({value, label: t(`afterSales.types.${value}`)}))}
      />
      <Paragraph>{t(`afterSales.typeHelp.${type}`)}</Paragraph>
      {GOODS_TYPES.includes(type) ? (
        <GoodsFields control={control} limits={limits} />
      ) : (
        <MoneyFields control={control} limits={limits} />
      )}
      <FieldGroup>
        <TextField control={control} name="reason" label={t('core.reason')} multiline />
      </FieldGroup>
    </FormScreen>
  );
}

export function AfterSaleFormScreen({route}: ScreenProps<'AfterSaleForm'>): ReactNode {
  const t = useTranslate();
  const {orderId, refund} = route.params;
  const query = useFreshQuery('afterSales.getLimits', {id: orderId});
  return (
    <QueryScreen title={t('afterSales.new')} query={query}>
      {limits => <AfterSaleForm limits={limits} refund={refund} />}
    </QueryScreen>
  );
}
