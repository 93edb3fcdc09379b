import type {ReactNode} from 'react';
import type {AfterSaleDetail} from '../../../domain/afterSales/operations';
import type {AfterSale} from '../../../domain/afterSales/records';
import type {MoneyDocRow} from '../../../domain/finance/moneyDocRow';
import {MONEY_DOC_ACTIONS} from '../../../domain/finance/records';
import {isUndecided} from '../../../domain/stockDocs/rules';
import {Notice} from '../../components/blocks/Notice';
import {DecimalField} from '../../components/forms/fields';
import {FormSheet} from '../../components/forms/FormScreen';
import {ActionBar} from '../../components/frame/ActionBar';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {useAccess} from '../../hooks/useAccess';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';

interface ResendPaymentSheetProps {
  afterSale: AfterSale;
  payment: MoneyDocRow;
  onClose: () => void;
}

function ResendPaymentSheet({afterSale, payment, onClose}: ResendPaymentSheetProps): ReactNode {
  const t = useTranslate();
  const {id, version, currency} = afterSale;
  const commandForm = useCommandForm(
    'afterSales.resendPayment',
    {id, version, amount: payment.amount ?? null},
    {onSaved: onClose},
  );
  return (
    <FormSheet
      title={t('stockDocs.correct')}
      submitLabel={t('stockDocs.sendAgain')}
      commandForm={commandForm}
      onClose={onClose}>
      <Notice
        tone="danger"
        title={t('stockDocs.wasRejected', {number: payment.number})}
        detail={payment.reason}
      />
      <FieldGroup>
        <DecimalField
          control={commandForm.control}
          name="amount"
          label={t('core.amount')}
          suffix={currency}
        />
      </FieldGroup>
    </FormSheet>
  );
}

export function AfterSaleActions({
  afterSale,
  notes,
  moneyDocs,
  returnedValue,
  refund,
}: AfterSaleDetail): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {canCall, hasAction} = useAccess();
  const resendSheet = useDisclosure();
  const note = notes.find(isUndecided);
  const payment = moneyDocs.find(isUndecided);
  const isSeller = hasAction('sell');
  return (
    <>
      <ActionBar
        actions={[
          note &&
            (note.status === 'pending' ? canCall('stockDocs.approve') : isSeller) && {
              label:
                note.status === 'pending'
                  ? t('afterSales.review', {number: note.number})
                  : t('afterSales.correctNote', {number: note.number}),
              onPress: () => navigation.push('StockDocDetail', {id: note.id}),
            },
          payment?.status === 'pending' &&
            hasAction(MONEY_DOC_ACTIONS[payment.kind]) && {
              label: t('afterSales.review', {number: payment.number}),
              onPress: () => navigation.push('MoneyDocDetail', {id: payment.id}),
            },
          payment?.status === 'rejected' &&
            isSeller && {label: t('stockDocs.correct'), onPress: resendSheet.open},
          refund && {
            label: t('afterSales.openRefund', {number: refund.number}),
            variant: 'outline',
            onPress: () => navigation.push('AfterSaleDetail', {id: refund.id}),
          },
          returnedValue &&
            canCall('afterSales.open') && {
              label: t('afterSales.refundGoods'),
              variant: 'secondary',
              onPress: () =>
                navigation.push('AfterSaleForm', {
                  orderId: afterSale.orderId,
                  refund: {
                    returnId: afterSale.id,
                    amount: returnedValue,
                    reason: t('afterSales.refundReason', {number: afterSale.number}),
                  },
                }),
            },
        ]}
      />
      {resendSheet.isOpen && payment && (
        <ResendPaymentSheet afterSale={afterSale} payment={payment} onClose={resendSheet.close} />
      )}
    </>
  );
}
