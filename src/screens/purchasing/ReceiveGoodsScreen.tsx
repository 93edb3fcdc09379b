import type {ReactNode} from 'react';
import type {Redacted} from '../../../domain/access/hiddenFields';
import {getEntryName} from '../../../domain/company/directory';
import {getReceivableLines} from '../../../domain/purchasing/progress';
import type {PurchaseOrder} from '../../../domain/purchasing/records';
import {useFreshQuery} from '../../api/useFreshQuery';
import {Paragraph} from '../../components/blocks/containers';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {FormScreen} from '../../components/forms/FormScreen';
import {QuantityRow} from '../../components/forms/QuantityRow';
import {Strip, StripItem} from '../../components/frame/Strip';
import {QueryScreen} from '../../components/states/QueryScreen';
import {useCommandForm} from '../../hooks/useCommandForm';
import {formatUnits} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';

function ReceiveGoodsForm({order}: {order: Redacted<PurchaseOrder>}): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {company} = useCaller();
  const lines = getReceivableLines(order.lines);
  const commandForm = useCommandForm(
    'purchasing.receive',
    {
      id: order.id,
      lines: lines.map(({productId, quantity}) => ({productId, quantity})),
    },
    {onSaved: ({id}) => navigation.replace('StockDocDetail', {id})},
  );
  return (
    <FormScreen
      title={t('purchasing.receiveOrder', {number: order.number})}
      submitLabel={t('purchasing.createInbound')}
      commandForm={commandForm}
      header={
        <Strip>
          <StripItem icon="handshake-outline" label={order.supplierName} />
          <StripItem icon="warehouse" label={getEntryName(company.warehouses, order.warehouseId)} />
        </Strip>
      }>
      <SectionHeading icon="cube-outline" title={t('stockDocs.lines')} count={lines.length} />
      {lines.map((line, index) => (
        <QuantityRow
          key={line.productId}
          control={commandForm.control}
          name={`lines.${index}.quantity`}
          product={line}
          label={t('purchasing.receivedNow')}
          limitText={t('purchasing.toCome', {
            units: formatUnits(line.quantity, line.unit),
          })}
        />
      ))}
      <Paragraph>{t('purchasing.receiveHelp')}</Paragraph>
    </FormScreen>
  );
}

export function ReceiveGoodsScreen({route}: ScreenProps<'ReceiveGoods'>): ReactNode {
  const t = useTranslate();
  const query = useFreshQuery('purchasing.getOrder', {id: route.params.orderId});
  return (
    <QueryScreen title={t('purchasing.receiveGoods')} query={query}>
      {({order}) => <ReceiveGoodsForm order={order} />}
    </QueryScreen>
  );
}
