import type {ReactNode} from 'react';
import {getEntryName} from '../../../domain/company/directory';
import {usePagedQuery, type RowOf} from '../../api/usePagedQuery';
import {ListRow} from '../../components/blocks/ListRow';
import {PagedSection} from '../../components/states/PagedSection';
import {formatDate, formatMoney, formatReference} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {formatSignedQuantity} from './stockFormat';

function MovementRow({movement}: {movement: RowOf<'stock.listMovements'>}): ReactNode {
  const t = useTranslate();
  const {baseCurrency, warehouses} = useCaller().company;
  const getOpener = useRecordOpener();
  const {source, quantity, totalCost} = movement;
  const isValueOnly = quantity === 0;
  const costText =
    totalCost === undefined || source.kind === 'transfer'
      ? undefined
      : formatMoney(totalCost, baseCurrency);
  // A first cost that is typed on the product has no document.
  const hasDocument = source.collection !== 'products';
  return (
    <ListRow
      title={t(`stock.movementKinds.${source.kind}`)}
      amount={isValueOnly ? costText : formatSignedQuantity(quantity)}
      amountColor={quantity > 0 ? 'green' : undefined}
      facts={[
        formatDate(movement.date),
        hasDocument && formatReference(source.number),
        !isValueOnly && costText,
        !isValueOnly && warehouses.length > 1 && getEntryName(warehouses, movement.warehouseId),
      ]}
      pill={
        !isValueOnly &&
        source.kind !== 'transfer' && {
          label: t('stock.balance', {quantity: movement.onHandAfter}),
          tone: 'neutral',
        }
      }
      onPress={hasDocument ? getOpener(source.collection, source.id) : undefined}
    />
  );
}

/** Makes its own call, so mount it only while its segment is selected. */
export function MovementList({productId}: {productId: string}): ReactNode {
  const t = useTranslate();
  const query = usePagedQuery('stock.listMovements', {id: productId});
  return (
    <PagedSection
      source={query}
      emptyMessage={t('stock.noMovements')}
      renderRow={movement => <MovementRow movement={movement} />}
    />
  );
}
