import dayjs from 'dayjs';
import {compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import type {SalesInput} from '../../../domain/analysis/operations';
import {CALENDAR_DATE_FORMAT, type Period} from '../../../domain/core/dates';
import {CHANNELS} from '../../../domain/leads/channels';
import type {Reply} from '../../api/callOperation';
import {useApiQuery} from '../../api/useApiQuery';
import {BarRow} from '../../components/blocks/bars';
import {createBarScale} from '../../components/blocks/barScale';
import {formatCardMoney} from '../../components/blocks/cardMoney';
import {Paragraph} from '../../components/blocks/containers';
import {FigureCards} from '../../components/blocks/Figures';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {ScrollBody} from '../../components/frame/ScrollBody';
import {EmptyState} from '../../components/states/EmptyState';
import {QueryView} from '../../components/states/QueryView';
import {useAccess} from '../../hooks/useAccess';
import {formatDate, formatMoney, formatPercent, formatUnits} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import type {ScreenParams} from '../../navigation/types';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {describeChannel} from '../customers/channelOptions';
import {useNoOrdersState} from './useNoOrdersState';

type Sales = Reply<'analysis.getSales'>;

function clipMonthToPeriod(month: string, {from, to}: Period): Period {
  const firstDate = `${month}-01`;
  const lastDate = dayjs(firstDate).endOf('month').format(CALENDAR_DATE_FORMAT);
  return {from: from > firstDate ? from : firstDate, to: to < lastDate ? to : lastDate};
}

/** Returns a row's label, and the order list filters that select its orders. */
function describeRow(
  {dimension, period}: SalesInput,
  {id, name = ''}: Sales['rows'][number],
): {label: string; filters: ScreenParams['OrderList']} {
  switch (dimension) {
    case 'month':
      return {
        label: formatDate(`${id}-01`, 'month'),
        filters: {period: clipMonthToPeriod(id, period)},
      };
    case 'channel': {
      const channel = CHANNELS.find(candidate => candidate === id) ?? 'other';
      return {label: describeChannel(channel), filters: {period, channel}};
    }
    case 'customer':
      return {label: name, filters: {period, customerId: id}};
    case 'product':
      return {label: name, filters: {period, productId: id}};
  }
}

function SalesChart({sales}: {sales: Sales}): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {hasModule} = useAccess();
  const currency = useCaller().company.baseCurrency;
  const {total, rows, refundedAmount, omittedRowCount} = sales;
  const getFraction = createBarScale(rows.map(row => row.amount));
  return (
    <>
      <FigureCards
        cards={[
          {
            label: t('analysis.sales'),
            value: formatCardMoney(total.amount, currency),
            caption: t('analysis.orderCount', {count: total.count}),
          },
          total.margin !== undefined && {
            label: t('analysis.margin'),
            value: formatCardMoney(total.margin, currency),
            caption:
              total.margin === null
                ? t('analysis.costMissing')
                : t('analysis.ofSales', {share: formatPercent(total.marginPercent)}),
          },
        ]}
      />
      <SectionHeading icon="chart-bar" title={t(`analysis.dimensions.${sales.dimension}`)} />
      {rows.map(row => {
        const {label, filters} = describeRow(sales, row);
        return (
          <BarRow
            key={row.id}
            label={label}
            value={formatMoney(row.amount, currency)}
            fraction={getFraction(row.amount)}
            color={Number(row.margin) < 0 ? 'red' : 'navy'}
            detail={compact([
              row.unit
                ? formatUnits(row.count, row.unit)
                : t('analysis.orderCount', {count: row.count}),
              row.margin !== undefined &&
                t('analysis.marginOf', {amount: formatMoney(row.margin, currency)}),
              row.marginPercent && formatPercent(row.marginPercent),
            ]).join(' · ')}
            onPress={
              hasModule('orders')
                ? () => navigation.push('OrderList', {status: 'booked', ...filters})
                : undefined
            }
          />
        );
      })}
      {omittedRowCount > 0 && (
        <Paragraph>{t('analysis.omittedRows', {count: omittedRowCount})}</Paragraph>
      )}
      {Number(refundedAmount) !== 0 && (
        <Paragraph>{t('analysis.refundNote', {amount: refundedAmount, currency})}</Paragraph>
      )}
    </>
  );
}

export function SalesView(input: SalesInput): ReactNode {
  const query = useApiQuery('analysis.getSales', input);
  const emptyState = useNoOrdersState();
  return (
    <ScrollBody onRefresh={query.refetch}>
      <QueryView query={query}>
        {sales =>
          sales.total.count > 0 ? <SalesChart sales={sales} /> : <EmptyState {...emptyState} />
        }
      </QueryView>
    </ScrollBody>
  );
}
