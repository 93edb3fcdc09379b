import type {ReactNode} from 'react';
import {isPositive} from '../../../../domain/core/decimal';
import type {VisibleOrderDetail} from '../../../../domain/orders/orderDetail';
import {getOutstanding} from '../../../../domain/orders/progress';
import type {OptionalItems} from '../../../components/base/optionalItems';
import type {Figure} from '../../../components/blocks/Figures';
import {formatMoney} from '../../../locales/format';
import {useTranslate} from '../../../locales/i18n';
import {FiguresWithMargin} from '../salesTotals';

/** The parts of a closed order's total, followed by its margin. */
export function OrderFigures({order}: Pick<VisibleOrderDetail, 'order'>): ReactNode {
  const t = useTranslate();
  const {currency, collected, bankFees, writtenOff} = order;
  const figures: OptionalItems<Figure> = [
    {label: t('orders.collected'), value: formatMoney(collected, currency), color: 'green'},
    isPositive(bankFees) && {label: t('orders.bankFees'), value: formatMoney(bankFees, currency)},
    isPositive(writtenOff) && {
      label: t('orders.writtenOff'),
      value: formatMoney(writtenOff, currency),
    },
    {label: t('orders.outstanding'), value: formatMoney(getOutstanding(order), currency)},
  ];
  return <FiguresWithMargin amounts={order} figures={order.closedDate ? figures : []} />;
}
