import Big from 'big.js';
import {compact} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {GOODS_TYPES, isWithdrawn} from '../../../domain/afterSales/cases';
import type {AfterSaleDetail} from '../../../domain/afterSales/operations';
import type {AfterSale, CaseDocument} from '../../../domain/afterSales/records';
import {isPositive} from '../../../domain/core/decimal';
import {useApiQuery} from '../../api/useApiQuery';
import {DetailList} from '../../components/blocks/DetailList';
import {ListRow} from '../../components/blocks/ListRow';
import {Notice} from '../../components/blocks/Notice';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {Segments} from '../../components/blocks/Segments';
import {StageBar, type Stage} from '../../components/blocks/StageBar';
import {ReasonSheet} from '../../components/forms/ReasonSheet';
import {Screen} from '../../components/frame/Screen';
import {ScrollBody} from '../../components/frame/ScrollBody';
import {HistoryList} from '../../components/records/HistoryList';
import {NextSteps} from '../../components/records/NextSteps';
import {OrderStrip} from '../../components/records/OrderStrip';
import {QueryScreen} from '../../components/states/QueryScreen';
import {useAccess} from '../../hooks/useAccess';
import {useDisclosure} from '../../hooks/useDisclosure';
import {formatDate, formatUnits} from '../../locales/format';
import {translate, useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {MoneyDocListRow} from '../finance/MoneyDocListRow';
import {DocumentSteps} from '../stockDocs/DocumentSteps';
import {StockDocListRow} from '../stockDocs/StockDocListRow';
import {AfterSaleActions} from './AfterSaleActions';

function getStages({type, status, documents}: AfterSale): Stage[] {
  const isApproved = (...kinds: CaseDocument['kind'][]): boolean =>
    documents.some(
      ({kind, status: documentStatus}) => kinds.includes(kind) && documentStatus === 'approved',
    );
  const isClosed = status === 'closed';
  const stages = compact([
    {label: translate('afterSales.stages.opened'), isDone: true},
    GOODS_TYPES.includes(type)
      ? {label: translate('afterSales.stages.goodsBack'), isDone: isApproved('returnIn')}
      : {
          label: translate('afterSales.stages.finance'),
          isDone: isApproved('payable', 'receivable'),
        },
    type === 'exchange' && {
      label: translate('afterSales.stages.replacement'),
      isDone: isApproved('exchangeOut'),
    },
    {label: translate('afterSales.statuses.closed'), isDone: isClosed},
  ]);
  // A closed exchange whose replacement was withdrawn skipped that stage.
  return stages.filter(stage => stage.isDone || !isClosed);
}

function CaseOverview({afterSale, notes, moneyDocs}: AfterSaleDetail): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const {lines, amount, currency, customerName} = afterSale;
  return (
    <>
      <SectionHeading
        icon="file-document-outline"
        title={t('afterSales.documents')}
        count={notes.length + moneyDocs.length}
      />
      {notes.map(note => (
        <StockDocListRow key={note.id} note={note} />
      ))}
      {moneyDocs.map(moneyDoc => (
        <MoneyDocListRow key={moneyDoc.id} moneyDoc={moneyDoc} />
      ))}
      {lines.length > 0 && (
        <SectionHeading icon="cube-outline" title={t('afterSales.goods')} count={lines.length} />
      )}
      {lines.map(({productId, sku, name, quantity, unit}) => (
        <ListRow
          key={productId}
          title={name}
          amount={formatUnits(quantity, unit)}
          facts={[sku]}
          onPress={getOpener('products', productId)}
        />
      ))}
      <SectionHeading icon="information-outline" title={t('stockDocs.details')} />
      <DetailList
        details={[
          amount && {
            label: t('core.amount'),
            value: t(`afterSales.pays.${isPositive(amount) ? 'customer' : 'company'}`, {
              name: customerName,
              amount: Big(amount).abs().toFixed(),
              currency,
            }),
          },
          {label: t('core.date'), value: formatDate(afterSale.date, 'full')},
          {label: t('core.reason'), value: afterSale.reason},
        ]}
      />
    </>
  );
}

interface AfterSaleViewProps {
  detail: AfterSaleDetail;
  refetch: () => Promise<unknown>;
}

function AfterSaleView({detail, refetch}: AfterSaleViewProps): ReactNode {
  const t = useTranslate();
  const {canCall} = useAccess();
  const withdrawSheet = useDisclosure();
  const [segment, setSegment] = useState<'overview' | 'history'>('overview');
  const {afterSale, notes, moneyDocs} = detail;
  return (
    <Screen
      title={`${t(`afterSales.types.${afterSale.type}`)} ${afterSale.number}`}
      menu={[
        afterSale.status !== 'closed' &&
          canCall('afterSales.withdraw') && {
            icon: 'close-circle-outline',
            label: t('afterSales.withdraw'),
            isDestructive: true,
            onPress: withdrawSheet.open,
          },
      ]}>
      <OrderStrip order={{...afterSale, id: afterSale.orderId, number: afterSale.orderNumber}} />
      <ScrollBody onRefresh={refetch}>
        {isWithdrawn(afterSale) ? (
          <Notice
            tone="info"
            title={t('stockDocs.statuses.withdrawn')}
            detail={t('afterSales.nothingMoved')}
          />
        ) : (
          <StageBar stages={getStages(afterSale)} />
        )}
        <DocumentSteps notes={notes} moneyDocs={moneyDocs} />
        <NextSteps steps={afterSale.pendingSteps} />
        <Segments
          value={segment}
          onChange={setSegment}
          options={[
            {value: 'overview', label: t('afterSales.overview')},
            {value: 'history', label: t('core.historyTitle')},
          ]}
        />
        {segment === 'overview' ? (
          <CaseOverview {...detail} />
        ) : (
          <HistoryList collection="afterSales" id={afterSale.id} />
        )}
      </ScrollBody>
      <AfterSaleActions {...detail} />
      {withdrawSheet.isOpen && (
        <ReasonSheet
          operation="afterSales.withdraw"
          record={afterSale}
          label={t('afterSales.withdraw')}
          message={t('afterSales.withdrawHelp')}
          onClose={withdrawSheet.close}
        />
      )}
    </Screen>
  );
}

export function AfterSaleDetailScreen({route}: ScreenProps<'AfterSaleDetail'>): ReactNode {
  const t = useTranslate();
  const query = useApiQuery('afterSales.get', {id: route.params.id});
  return (
    <QueryScreen title={t('afterSales.title')} query={query}>
      {detail => <AfterSaleView detail={detail} refetch={query.refetch} />}
    </QueryScreen>
  );
}
