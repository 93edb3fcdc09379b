import {useState, type ReactNode} from 'react';
import type {CollectionItemDetail} from '../../../domain/collections/operations';
import {getListedAmount, getShortAmount} from '../../../domain/collections/records';
import {getEntryName} from '../../../domain/company/directory';
import {isPositive} from '../../../domain/core/decimal';
import {useApiQuery} from '../../api/useApiQuery';
import {AmountHeader} from '../../components/blocks/AmountHeader';
import {Paragraph} from '../../components/blocks/containers';
import {DetailList} from '../../components/blocks/DetailList';
import {Notice} from '../../components/blocks/Notice';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {Segments} from '../../components/blocks/Segments';
import {Screen} from '../../components/frame/Screen';
import {ScrollBody} from '../../components/frame/ScrollBody';
import {RecordPhotos} from '../../components/photos/RecordPhotos';
import {HistoryList} from '../../components/records/HistoryList';
import {NextSteps} from '../../components/records/NextSteps';
import {OrderStrip} from '../../components/records/OrderStrip';
import {QueryScreen} from '../../components/states/QueryScreen';
import {formatDate, formatMoney} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {CollectionItemActions} from './CollectionItemActions';
import {describeItem, getItemPill} from './itemText';
import {OrderBalanceFigures} from './OrderBalanceFigures';
import {OrderCollections} from './OrderCollections';

function ItemDetails({item, items}: Pick<CollectionItemDetail, 'item' | 'items'>): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const getOpener = useRecordOpener();
  const {currency, paidAmount, paidDate, bankFee, status} = item;
  const linkedItems = items.filter(
    other => other.id === item.previousItemId || other.previousItemId === item.id,
  );
  const isEnded = status === 'reversed' || status === 'cancelled';
  return (
    <>
      {paidAmount ? (
        <>
          <SectionHeading icon="image-outline" title={t('collections.proof')} />
          {item.photos.length === 0 && isEnded && <Paragraph>{t('collections.noProof')}</Paragraph>}
          <RecordPhotos
            collection="collectionItems"
            id={item.id}
            photos={item.photos}
            isReadOnly={isEnded}
          />
        </>
      ) : null}
      <SectionHeading icon="cash-check" title={t('collections.details')} />
      <DetailList
        details={[
          {label: t('core.dueDate'), value: formatDate(item.dueDate, 'full')},
          paidDate && {
            label: t(paidAmount ? 'collections.paidDate' : 'core.date'),
            value: formatDate(paidDate, 'full'),
          },
          paidAmount && {
            label: t('collections.paidAmount'),
            value: formatMoney(paidAmount, currency),
          },
          isPositive(bankFee) && {
            label: t('collections.bankFee'),
            value: formatMoney(bankFee, currency),
          },
          {label: t('collections.noteLabel'), value: item.note},
          {
            label: t('collections.submittedBy'),
            value: getEntryName(company.members, item.submittedById),
          },
          {label: t('core.owner'), value: getEntryName(company.members, item.ownerId)},
          ...linkedItems.map(other => ({
            label: t(
              other.id === item.previousItemId
                ? 'collections.previousItem'
                : 'collections.nextItem',
            ),
            value: `${describeItem(other)} · ${other.number}`,
            onPress: getOpener('collectionItems', other.id),
          })),
        ]}
      />
    </>
  );
}

function ItemSummary({item}: Pick<CollectionItemDetail, 'item'>): ReactNode {
  const t = useTranslate();
  const {currency, status, reason} = item;
  const shortAmount = getShortAmount(item);
  return (
    <>
      <AmountHeader
        label={describeItem(item)}
        amount={formatMoney(getListedAmount(item), currency)}
        pill={getItemPill(item)}
      />
      {reason ? <Notice tone={status === 'rejected' ? 'danger' : 'info'} title={reason} /> : null}
      <NextSteps steps={item.pendingSteps} />
      {status === 'submitted' && isPositive(shortAmount) && (
        <Notice
          tone="info"
          title={t('collections.shortBy', {amount: shortAmount, currency})}
          detail={t('collections.shortConfirmHelp')}
        />
      )}
    </>
  );
}

export function CollectionItemDetailScreen({
  route,
}: ScreenProps<'CollectionItemDetail'>): ReactNode {
  const t = useTranslate();
  const query = useApiQuery('collections.get', {id: route.params.id});
  const [segment, setSegment] = useState<'payment' | 'plan' | 'history'>('payment');
  return (
    <QueryScreen title={t('collections.payment')} query={query}>
      {({item, order, items}) => (
        <Screen title={t('collections.itemTitle', {number: item.number})}>
          <OrderStrip order={order} />
          <ScrollBody onRefresh={query.refetch}>
            <ItemSummary item={item} />
            <OrderBalanceFigures order={order} />
            <Segments
              options={[
                {value: 'payment', label: t('collections.payment')},
                {value: 'plan', label: t('collections.plan')},
                {value: 'history', label: t('core.historyTitle')},
              ]}
              value={segment}
              onChange={setSegment}
            />
            {segment === 'payment' && <ItemDetails item={item} items={items} />}
            {segment === 'plan' && <OrderCollections order={order} items={items} />}
            {segment === 'history' && <HistoryList collection="collectionItems" id={item.id} />}
          </ScrollBody>
          <CollectionItemActions item={item} order={order} items={items} />
        </Screen>
      )}
    </QueryScreen>
  );
}
