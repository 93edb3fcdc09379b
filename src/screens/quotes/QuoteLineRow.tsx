import type {ReactNode} from 'react';
import type {Currency} from '../../../domain/core/currencies';
import type {SalesLine} from '../../../domain/orders/records';
import type {NotOfferedLine} from '../../../domain/quotes/records';
import type {Catalog} from '../../cache/catalog/useCatalog';
import {ListRow} from '../../components/blocks/ListRow';
import {formatUnits} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {SalesLineRow} from '../orders/SalesLineRow';
import {getStockPill} from '../orders/salesText';

interface QuoteLineRowProps {
  line: SalesLine | NotOfferedLine;
  currency: Currency;
  /** Shows today's stock on the line. */
  catalog?: Catalog;
}

/** A line that no stock is locked for yet. */
export function QuoteLineRow({line, currency, catalog}: QuoteLineRowProps): ReactNode {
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
  const product = catalog?.getProduct(line.productId);
  return (
    <SalesLineRow
      line={line}
      currency={currency}
      pill={product && getStockPill(line.quantity, product.available)}
      details={[
        product && {
          label: t('quotes.line.available'),
          value: formatUnits(product.available, line.unit),
        },
      ]}
    />
  );
}
