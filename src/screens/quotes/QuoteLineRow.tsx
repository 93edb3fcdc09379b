import type {ReactNode} from 'react';
import type {Currency} from '../../../domain/core/currencies';
import type {StockedLine} from '../../../domain/orders/currentStock';
import type {NotOfferedLine} from '../../../domain/quotes/records';
import {ListRow} from '../../components/blocks/ListRow';
import {formatUnits} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {SalesLineRow} from '../orders/SalesLineRow';
import {getStockPill} from '../orders/salesText';

interface QuoteLineRowProps {
  line: StockedLine | NotOfferedLine;
  currency: Currency;
  showsStock?: boolean;
}

/** A line that no stock is locked for yet. */
export function QuoteLineRow({line, currency, showsStock}: QuoteLineRowProps): ReactNode {
  const t = useTranslate();
  if (!('productId' in line)) {
    return (
      <ListRow
        title={line.buyerPartNumber}
        facts={[line.quantity !== null && t('quotes.line.asked', {quantity: line.quantity})]}
        pill={{label: t('quotes.notOffered'), tone: 'neutral'}}
      />
    );
  }
  const available = showsStock ? line.available : undefined;
  return (
    <SalesLineRow
      line={line}
      currency={currency}
      pill={available !== undefined && getStockPill(line.quantity, available)}
      details={[
        available !== undefined && {
          label: t('quotes.line.available'),
          value: formatUnits(available, line.unit),
        },
      ]}
    />
  );
}
