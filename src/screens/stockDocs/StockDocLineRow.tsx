import {sumBy} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import type {Redacted} from '../../../domain/access/hiddenFields';
import type {StockDocKind, StockDocLine} from '../../../domain/stockDocs/records';
import {Panel} from '../../components/blocks/containers';
import {DetailList} from '../../components/blocks/DetailList';
import {ListRow} from '../../components/blocks/ListRow';
import {useAccess} from '../../hooks/useAccess';
import {formatMoney, formatUnits} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation, useRecordOpener} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';

const SIGNED_KINDS: readonly StockDocKind[] = ['count', 'adjustment', 'reversal'];

interface StockDocLineRowProps {
  kind: StockDocKind;
  line: Redacted<StockDocLine>;
}

/** A line that opens to its product and its lots. */
export function StockDocLineRow({kind, line}: StockDocLineRowProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const getOpener = useRecordOpener();
  const {company} = useCaller();
  const {canCall} = useAccess();
  const [isExpanded, setIsExpanded] = useState(false);
  const {productId, sku, quantity, unit, totalCost, lots, lotCount, scrappedQuantity = 0} = line;
  const sign = SIGNED_KINDS.includes(kind) && quantity > 0 ? '+' : '';
  const openProduct = getOpener('products', productId);
  const lotDetails = lots.map(({lotId, lotNumber, quantity: lotQuantity}) => ({
    label: t('stockDocs.lot', {number: lotNumber}),
    value: formatUnits(lotQuantity, unit),
    onPress: canCall('quality.traceLot')
      ? () => navigation.push('LotTrace', {productId, lotId})
      : undefined,
  }));
  return (
    <ListRow
      title={line.name}
      amount={`${sign}${formatUnits(quantity, unit)}`}
      amountColor={quantity < 0 ? 'red' : undefined}
      facts={[
        sku,
        line.countedQuantity !== undefined &&
          t('stockDocs.counted', {quantity: line.countedQuantity}),
        lotCount > 0 && t('stockDocs.lotCount', {count: lotCount}),
        totalCost && formatMoney(totalCost, company.baseCurrency),
      ]}
      pill={
        scrappedQuantity > 0 && {
          label: t('stockDocs.scrapped', {quantity: scrappedQuantity}),
          tone: 'danger',
        }
      }
      onPress={lotCount > 0 ? () => setIsExpanded(!isExpanded) : openProduct}
      footer={
        isExpanded && (
          <Panel>
            <DetailList
              details={[
                {label: t('stockDocs.product'), value: sku, onPress: openProduct},
                ...lotDetails,
                lotCount > lots.length && {
                  label: t('stockDocs.moreLots', {count: lotCount - lots.length}),
                  value: formatUnits(Math.abs(quantity) - sumBy(lots, lot => lot.quantity), unit),
                },
              ]}
            />
          </Panel>
        )
      }
    />
  );
}
