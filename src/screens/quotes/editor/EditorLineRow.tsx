import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {isPositive} from '../../../../domain/core/decimal';
import {VALIDATION_OPTIONS} from '../../../../domain/core/validation';
import type {LastPrice} from '../../../../domain/orders/customerInsight';
import {roundUpToCartons} from '../../../../domain/orders/packing';
import {assignProduct, calculateTypedTotal} from '../../../../domain/quotes/lineInputs';
import {quoteLineSchema, type QuoteLineInput} from '../../../../domain/quotes/operations';
import type {Pricing} from '../../../../domain/quotes/priceList';
import {layout} from '../../../components/base/layout';
import type {PillProps} from '../../../components/base/Pill';
import {Text} from '../../../components/base/Text';
import {Panel} from '../../../components/blocks/containers';
import {ListRow} from '../../../components/blocks/ListRow';
import {Checkbox} from '../../../components/inputs/toggles';
import {spacing} from '../../../constants/theme';
import {formatMoney, formatPrice} from '../../../locales/format';
import {translate, useTranslate} from '../../../locales/i18n';
import {describePricing, getStockPill} from '../../orders/salesText';
import type {EditorControl} from './editorValues';
import type {EditorLines, LineEntry} from './useEditorLines';
import {useLineValues} from './useLineValues';

interface EditorLineRowProps {
  control: EditorControl;
  entry: LineEntry;
  pricing: Pricing;
  lastPrice: LastPrice | undefined;
  onOpen: (lineId: string) => void;
  onMatch: EditorLines['matchLine'];
}

type LineProps = EditorLineRowProps & {line: QuoteLineInput};

function getMatchedPill(
  line: QuoteLineInput,
  {product, isQuantityAssumed, isRepeated}: LineEntry,
): PillProps | undefined {
  if (quoteLineSchema.validate(line, VALIDATION_OPTIONS).error) {
    return {label: translate('quotes.line.invalid'), tone: 'danger'};
  }
  if (!isPositive(line.unitPrice.trim())) {
    return {label: translate('quotes.line.noPrice'), tone: 'danger'};
  }
  if (isQuantityAssumed) {
    return {label: translate('quotes.line.checkQuantity'), tone: 'warning'};
  }
  if (product?.isArchived) {
    return {label: translate('products.statuses.archived'), tone: 'warning'};
  }
  if (isRepeated) {
    return {label: translate('quotes.line.repeated'), tone: 'warning'};
  }
  return product && getStockPill(line.quantity ?? 0, product.available);
}

function MatchedLineRow({line, entry, pricing, lastPrice, onOpen}: LineProps): ReactNode {
  const t = useTranslate();
  const {product} = entry;
  const quantity = line.quantity || 0;
  const minimum = product?.minOrderQuantity ?? 0;
  const cartonQuantity = roundUpToCartons(quantity, product?.carton.unitsPerCarton ?? 1);
  const buyerNumber = line.buyerPartNumber === product?.sku ? '' : line.buyerPartNumber;
  const lastCurrency = lastPrice?.currency === pricing.currency ? undefined : lastPrice?.currency;
  return (
    <ListRow
      title={buyerNumber || (product?.name ?? t('core.loading'))}
      amount={formatMoney(calculateTypedTotal(line), pricing.currency)}
      facts={[
        product?.sku,
        describePricing(line),
        lastPrice && t('quotes.line.last', {price: formatPrice(lastPrice.unitPrice, lastCurrency)}),
        quantity < minimum && t('quotes.line.minimum', {quantity: minimum}),
        quantity < cartonQuantity && t('quotes.line.wholeCartons', {quantity: cartonQuantity}),
      ]}
      pill={getMatchedPill(line, entry)}
      onPress={() => onOpen(entry.id)}
    />
  );
}

function CandidatePanel({line, entry, pricing, onMatch}: LineProps): ReactNode {
  const t = useTranslate();
  return (
    <Panel>
      {entry.candidates.map(product => (
        <View key={product.id} style={[layout.row, styles.candidate]}>
          <View style={layout.fill}>
            <Checkbox
              role="radio"
              label={`${product.sku} ${product.name}`}
              hint={t('quotes.line.availableCount', {quantity: product.available})}
              value={false}
              onChange={() => onMatch(entry, product)}
            />
          </View>
          <Text variant="title">
            {formatPrice(assignProduct(line, product, pricing).unitPrice, pricing.currency)}
          </Text>
        </View>
      ))}
    </Panel>
  );
}

function UnmatchedLineRow(props: LineProps): ReactNode {
  const t = useTranslate();
  const {line, entry, onOpen} = props;
  const hasCandidates = entry.status === 'choose';
  return (
    <ListRow
      title={line.buyerPartNumber}
      facts={[
        line.quantity != null && t('quotes.line.asked', {quantity: line.quantity}),
        hasCandidates && t('quotes.line.candidateCount', {count: entry.candidates.length}),
        !hasCandidates && !entry.isDeclined && t('quotes.line.notInCatalog'),
      ]}
      pill={
        entry.isDeclined
          ? {label: t('quotes.notOffered'), tone: 'neutral'}
          : {
              label: t(`quotes.matchStatuses.${entry.status}`),
              tone: hasCandidates ? 'warning' : 'danger',
            }
      }
      onPress={() => onOpen(entry.id)}
      footer={hasCandidates && <CandidatePanel {...props} />}
    />
  );
}

/** Memoized and subscribed to its own line, so that typing in another line does not render it. */
export const EditorLineRow = memo(function EditorLineRow(props: EditorLineRowProps): ReactNode {
  const line = useLineValues(props.control, props.entry.index);
  return props.entry.status === 'matched' ? (
    <MatchedLineRow {...props} line={line} />
  ) : (
    <UnmatchedLineRow {...props} line={line} />
  );
});

const styles = StyleSheet.create({
  candidate: {marginHorizontal: spacing.md, marginVertical: spacing.xs},
});
