import {useState, type ReactNode} from 'react';
import {getEntryName} from '../../../domain/company/directory';
import {multiplyAmount} from '../../../domain/core/decimal';
import type {MoneyDocDetail} from '../../../domain/finance/operations';
import {useApiQuery} from '../../api/useApiQuery';
import {AmountHeader} from '../../components/blocks/AmountHeader';
import {DetailList} from '../../components/blocks/DetailList';
import {Notice} from '../../components/blocks/Notice';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {Segments} from '../../components/blocks/Segments';
import {Screen} from '../../components/frame/Screen';
import {ScrollBody} from '../../components/frame/ScrollBody';
import {Strip, StripItem} from '../../components/frame/Strip';
import {HistoryList} from '../../components/records/HistoryList';
import {NextSteps} from '../../components/records/NextSteps';
import {QueryScreen} from '../../components/states/QueryScreen';
import {formatDate, formatMoney} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {MoneyDocActions} from './MoneyDocActions';
import {formatMoneyDocAmount, getMoneyDocPill} from './MoneyDocListRow';

function MoneyDocDetails({moneyDoc}: {moneyDoc: MoneyDocDetail}): ReactNode {
  const t = useTranslate();
  const {baseCurrency, members} = useCaller().company;
  const {kind, currency, exchangeRate, approvedDate} = moneyDoc;
  const amount = moneyDoc.amount ?? moneyDoc.purchaseAmount;
  return (
    <>
      <SectionHeading icon="bank-transfer" title={t('collections.details')} />
      <DetailList
        details={[
          {label: t(`finance.parties.${kind}`), value: moneyDoc.partyName},
          {label: t('suppliers.bankDetails'), value: moneyDoc.bankDetails},
          amount &&
            currency !== baseCurrency && {
              label: t('finance.baseAmount', {currency: baseCurrency, rate: exchangeRate}),
              value: formatMoney(multiplyAmount(amount, exchangeRate), baseCurrency),
            },
          {label: t('finance.requestedOn'), value: formatDate(moneyDoc.date, 'full')},
          approvedDate && {
            label: t(`finance.approved.${kind}`),
            value: formatDate(approvedDate, 'full'),
          },
          {label: t('core.owner'), value: getEntryName(members, moneyDoc.ownerId)},
        ]}
      />
    </>
  );
}

export function MoneyDocDetailScreen({route}: ScreenProps<'MoneyDocDetail'>): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const query = useApiQuery('finance.get', {id: route.params.id});
  const [segment, setSegment] = useState<'details' | 'history'>('details');
  return (
    <QueryScreen title={t('finance.moneyDoc')} query={query}>
      {moneyDoc => {
        const {id, kind, status, source, supplierId, reason} = moneyDoc;
        return (
          <Screen title={`${t(`finance.kinds.${kind}`)} ${moneyDoc.number}`}>
            <Strip>
              <StripItem
                icon={supplierId ? 'handshake-outline' : 'account-outline'}
                label={moneyDoc.partyName}
                onPress={
                  getOpener('suppliers', supplierId) ?? getOpener('customers', moneyDoc.customerId)
                }
              />
              <StripItem
                icon="file-document-outline"
                label={source.number}
                onPress={getOpener(source.collection, source.id)}
              />
            </Strip>
            <ScrollBody onRefresh={query.refetch}>
              <AmountHeader
                label={t(`finance.purposes.${moneyDoc.purpose}`)}
                amount={formatMoneyDocAmount(moneyDoc)}
                pill={getMoneyDocPill(moneyDoc)}
              />
              {status === 'rejected' && (
                <Notice tone="danger" title={t('core.history.rejected', {reason})} />
              )}
              {status === 'reversed' && (
                <Notice tone="info" title={t('finance.history.reversed', {reason})} />
              )}
              <NextSteps steps={moneyDoc.pendingSteps} />
              <Segments
                options={[
                  {value: 'details', label: t(`finance.kinds.${kind}`)},
                  {value: 'history', label: t('core.historyTitle')},
                ]}
                value={segment}
                onChange={setSegment}
              />
              {segment === 'details' ? (
                <MoneyDocDetails moneyDoc={moneyDoc} />
              ) : (
                <HistoryList collection="moneyDocs" id={id} />
              )}
            </ScrollBody>
            <MoneyDocActions moneyDoc={moneyDoc} />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
