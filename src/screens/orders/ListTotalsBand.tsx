import type {ReactNode} from 'react';
import type {ListTotals} from '../../../domain/core/inputs';
import {TotalsBand} from '../../components/frame/TotalsBand';
import {formatMoney} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';

interface ListTotalsBandProps {
  totals: ListTotals;
  label: string;
  omitsCancelled?: boolean;
}

export function ListTotalsBand({totals, label, omitsCancelled}: ListTotalsBandProps): ReactNode {
  const t = useTranslate();
  const {baseCurrency} = useCaller().company;
  const {count, amount, isCapped} = totals;
  return (
    count > 0 && (
      <TotalsBand
        label={isCapped ? t('core.totalOfLatest', {count}) : label}
        value={formatMoney(amount, baseCurrency)}
        breakdown={[
          {label: t('core.currency'), value: t('orders.list.conversion', {baseCurrency})},
          omitsCancelled && {
            label: t('orders.statuses.cancelled'),
            value: t('orders.list.notAdded'),
          },
        ]}
      />
    )
  );
}
