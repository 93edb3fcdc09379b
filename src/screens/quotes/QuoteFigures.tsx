import type {ReactNode} from 'react';
import type {CustomerBalance} from '../../../domain/collections/aging';
import {isPositive} from '../../../domain/core/decimal';
import {formatMoney} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';
import {FiguresWithMargin, type SalesAmounts} from '../orders/salesTotals';

interface QuoteFiguresProps {
  balance: CustomerBalance | null | undefined;
  amounts: SalesAmounts;
}

/** What the customer owes on earlier orders, and the margin of this offer. */
export function QuoteFigures({balance, amounts}: QuoteFiguresProps): ReactNode {
  const t = useTranslate();
  const {baseCurrency} = useCaller().company;
  return (
    <FiguresWithMargin
      amounts={amounts}
      figures={[
        balance && {
          label: t('quotes.customerOwes'),
          value: formatMoney(balance.outstanding, baseCurrency),
        },
        balance && {
          label: t('quotes.overdue'),
          value: formatMoney(balance.overdue, baseCurrency),
          color: isPositive(balance.overdue) ? 'red' : undefined,
        },
      ]}
    />
  );
}
