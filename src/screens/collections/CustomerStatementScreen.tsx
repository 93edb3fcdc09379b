import {useState, type ReactNode} from 'react';
import {
  ENTRY_SIDES,
  type StatementAccount,
  type StatementEntry,
} from '../../../domain/collections/statement';
import type {Currency} from '../../../domain/core/currencies';
import type {Period} from '../../../domain/core/dates';
import {isPositive, subtractAmounts, sumAmounts} from '../../../domain/core/decimal';
import {useApiQuery} from '../../api/useApiQuery';
import {Figures} from '../../components/blocks/Figures';
import {ListRow} from '../../components/blocks/ListRow';
import {Notice} from '../../components/blocks/Notice';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {Segments} from '../../components/blocks/Segments';
import {ActionBar} from '../../components/frame/ActionBar';
import {PeriodFilter} from '../../components/frame/PeriodFilter';
import {Screen} from '../../components/frame/Screen';
import {Strip, StripItem} from '../../components/frame/Strip';
import {TotalsBand} from '../../components/frame/TotalsBand';
import {RowList} from '../../components/states/RowList';
import {useDisclosure} from '../../hooks/useDisclosure';
import {formatDate, formatMoney, formatReference} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {StatementSheet} from '../documents/StatementSheet';
import {useOrdersLink} from './useOrdersLink';

function EntryRow({kind, date, source, amount, balance, currency}: StatementEntry): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const isCredit = ENTRY_SIDES[kind] === 'credit';
  return (
    <ListRow
      title={t(`collections.statement.entries.${kind}`)}
      amount={formatMoney(isCredit ? subtractAmounts(0, amount) : amount, currency)}
      amountColor={isCredit ? 'green' : undefined}
      facts={[
        formatDate(date),
        formatReference(source.number),
        t('collections.statement.balanceOf', {amount: balance, currency}),
      ]}
      onPress={getOpener(source.collection, source.id)}
    />
  );
}

function AccountSummary({currency, openingBalance, entries, overdue}: StatementAccount): ReactNode {
  const t = useTranslate();
  const formatSideTotal = (side: 'debit' | 'credit'): string =>
    formatMoney(
      sumAmounts(entries.filter(({kind}) => ENTRY_SIDES[kind] === side).map(({amount}) => amount)),
      currency,
    );
  return (
    <>
      {isPositive(overdue) && (
        <Notice tone="danger" title={t('collections.overdueOf', {amount: overdue, currency})} />
      )}
      <Figures
        figures={[
          {
            label: t('collections.statement.openingBalance'),
            value: formatMoney(openingBalance, currency),
          },
          {label: t('collections.statement.charged'), value: formatSideTotal('debit')},
          {
            label: t('collections.statement.credited'),
            value: formatSideTotal('credit'),
            color: 'green',
          },
        ]}
      />
      <SectionHeading
        icon="swap-vertical"
        title={t('collections.statement.transactions')}
        count={entries.length}
      />
    </>
  );
}

export function CustomerStatementScreen({route}: ScreenProps<'CustomerStatement'>): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const ordersLink = useOrdersLink();
  const shareSheet = useDisclosure();
  const [period, setPeriod] = useState<Period>();
  const [currency, setCurrency] = useState<Currency>();
  const input = {id: route.params.customerId, period};
  const {
    data: statement,
    error,
    refetch,
  } = useApiQuery('collections.getStatement', input, {keepsPreviousData: true});
  const accounts = statement?.accounts ?? [];
  const account = accounts.find(candidate => candidate.currency === currency) ?? accounts[0];

  return (
    <Screen title={t('collections.statement.title')}>
      <Strip>
        <StripItem
          icon="account-outline"
          label={statement?.customerName ?? t('core.loading')}
          onPress={getOpener('customers', input.id)}
        />
        <PeriodFilter value={period} onChange={setPeriod} onClear={() => setPeriod(undefined)} />
      </Strip>
      <RowList
        source={{data: statement && (account?.entries ?? []), error, refetch}}
        header={
          account && (
            <>
              {accounts.length > 1 && (
                <Segments
                  options={accounts.map(option => ({
                    value: option.currency,
                    label: option.currency,
                  }))}
                  value={account.currency}
                  onChange={setCurrency}
                />
              )}
              <AccountSummary {...account} />
            </>
          )
        }
        renderRow={entry => <EntryRow {...entry} />}
        empty={{
          icon: 'file-document-outline',
          message: t('collections.statement.empty'),
          action: ordersLink,
        }}
      />
      {account && (
        <>
          <TotalsBand
            label={t('collections.statement.closingBalance')}
            value={formatMoney(account.closingBalance, account.currency)}
          />
          <ActionBar
            actions={[
              {
                label: t('collections.statement.share'),
                icon: 'share-variant',
                onPress: shareSheet.open,
              },
            ]}
          />
        </>
      )}
      {shareSheet.isOpen && <StatementSheet statement={input} onClose={shareSheet.close} />}
    </Screen>
  );
}
