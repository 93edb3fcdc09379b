import type {ReactNode} from 'react';
import type {AgeBucket, AgedCustomer} from '../../../domain/collections/aging';
import {
  calculatePercent,
  convertToCents,
  isPositive,
  type Decimal,
} from '../../../domain/core/decimal';
import type {Reply} from '../../api/callOperation';
import {useApiQuery} from '../../api/useApiQuery';
import {BarRow, ProgressBar} from '../../components/blocks/bars';
import {FigureCards} from '../../components/blocks/Figures';
import {ListRow} from '../../components/blocks/ListRow';
import {Notice} from '../../components/blocks/Notice';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {Screen} from '../../components/frame/Screen';
import {Strip, StripItem} from '../../components/frame/Strip';
import {RowList} from '../../components/states/RowList';
import type {ColorName} from '../../constants/theme';
import {useAccess} from '../../hooks/useAccess';
import {formatDate, formatMoney} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {getToday} from '../../store/companyClock';
import {useCaller} from '../../store/MemberContext';
import {useExportMenuItem} from '../importExport/useExportMenuItem';
import {useOrdersLink} from './useOrdersLink';

const BUCKET_COLORS: Record<AgeBucket, ColorName> = {
  notDue: 'navy',
  upTo30: 'accent',
  upTo60: 'amber',
  upTo90: 'red',
  over90: 'ink',
};

function AgingSummary({
  totals,
  customers,
  isCapped,
}: Reply<'collections.getAgedReceivables'>): ReactNode {
  const t = useTranslate();
  const {baseCurrency} = useCaller().company;
  return (
    <>
      {isCapped && <Notice title={t('collections.aging.capped')} />}
      <FigureCards
        cards={[
          {
            label: t('collections.outstanding'),
            value: formatMoney(totals.outstanding, baseCurrency),
            caption: t('collections.aging.customerCount', {count: customers.length}),
          },
          {
            label: t('collections.overdue'),
            value: formatMoney(totals.overdue, baseCurrency),
            caption: t('collections.aging.share', {
              percent: calculatePercent(totals.overdue, totals.outstanding),
            }),
          },
        ]}
      />
      <SectionHeading icon="clock-alert-outline" title={t('collections.aging.byAge')} />
      {totals.buckets.map(({bucket, amount}) => (
        <BarRow
          key={bucket}
          label={t(`collections.aging.buckets.${bucket}`)}
          value={formatMoney(amount, baseCurrency)}
          fraction={convertToCents(amount) / convertToCents(totals.outstanding)}
          color={BUCKET_COLORS[bucket]}
        />
      ))}
      <SectionHeading
        icon="account-group-outline"
        title={t('collections.aging.byCustomer')}
        count={customers.length}
      />
    </>
  );
}

interface AgedCustomerRowProps {
  customer: AgedCustomer;
  totalOutstanding: Decimal;
}

function AgedCustomerRow({
  customer: {id, name, outstanding, overdue, buckets},
  totalOutstanding,
}: AgedCustomerRowProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canOpen = useAccess().hasModule('customers');
  const currency = useCaller().company.baseCurrency;
  const oldestBucket = buckets.filter(({amount}) => isPositive(amount)).pop()?.bucket ?? 'notDue';
  return (
    <ListRow
      title={name}
      amount={formatMoney(outstanding, currency)}
      facts={[
        isPositive(overdue)
          ? t('collections.overdueOf', {amount: overdue, currency})
          : t('collections.aging.share', {
              percent: calculatePercent(outstanding, totalOutstanding),
            }),
      ]}
      pill={{
        label: t(`collections.aging.buckets.${oldestBucket}`),
        tone: isPositive(overdue) ? 'danger' : 'success',
      }}
      onPress={canOpen ? () => navigation.push('CustomerStatement', {customerId: id}) : undefined}>
      <ProgressBar
        total={convertToCents(outstanding)}
        segments={buckets.map(({bucket, amount}) => ({
          value: convertToCents(amount),
          color: BUCKET_COLORS[bucket],
        }))}
      />
    </ListRow>
  );
}

export function AgedReceivablesScreen(): ReactNode {
  const t = useTranslate();
  const ordersLink = useOrdersLink();
  const {baseCurrency} = useCaller().company;
  const {data: report, error, refetch} = useApiQuery('collections.getAgedReceivables', {});
  const exportItem = useExportMenuItem('collections.getAgedReceivables', {});
  return (
    <Screen title={t('collections.aging.title')} menu={[exportItem]}>
      <Strip>
        <StripItem icon="calendar" label={formatDate(getToday(), 'full')} />
        <StripItem
          icon="cash-multiple"
          label={t('collections.aging.inCurrency', {currency: baseCurrency})}
        />
      </Strip>
      <RowList
        source={{data: report?.customers, error, refetch}}
        header={report && report.customers.length > 0 && <AgingSummary {...report} />}
        renderRow={customer => (
          <AgedCustomerRow
            customer={customer}
            totalOutstanding={report?.totals.outstanding ?? customer.outstanding}
          />
        )}
        empty={{
          icon: 'clock-check-outline',
          message: t('collections.aging.empty'),
          action: ordersLink,
        }}
      />
    </Screen>
  );
}
