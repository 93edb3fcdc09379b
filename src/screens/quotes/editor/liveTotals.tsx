import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import type {CustomerBalance} from '../../../../domain/collections/aging';
import {sumAmounts} from '../../../../domain/core/decimal';
import {calculateTypedTotal} from '../../../../domain/quotes/lineInputs';
import type {QuoteLineInput} from '../../../../domain/quotes/operations';
import type {Pricing} from '../../../../domain/quotes/priceList';
import type {Catalog} from '../../../cache/catalog/useCatalog';
import {useTranslate} from '../../../locales/i18n';
import {SalesTotalsBand, type SalesAmounts} from '../../orders/salesTotals';
import {QuoteFigures} from '../QuoteFigures';
import type {EditorControl} from './editorValues';

interface LiveTotalsProps {
  control: EditorControl;
  catalog: Catalog;
  pricing: Pricing;
}

/** Re-renders the caller at every change of a line, so only the totals may use it. */
function useLiveAmounts({control, catalog, pricing}: LiveTotalsProps): SalesAmounts {
  const lines: QuoteLineInput[] = useWatch({control, name: 'lines'});
  return {
    currency: pricing.currency,
    exchangeRate: pricing.exchangeRate ?? '0',
    total: sumAmounts(lines.map(calculateTypedTotal)),
    lines: lines.flatMap(({productId, quantity}) => {
      const product = productId ? catalog.getProduct(productId) : undefined;
      return productId
        ? {sku: product?.sku ?? '', unitCost: product?.unitCost, quantity: quantity || 0}
        : [];
    }),
  };
}

export function LiveFigures({
  balance,
  ...props
}: LiveTotalsProps & {balance: CustomerBalance | undefined}): ReactNode {
  return <QuoteFigures balance={balance} amounts={useLiveAmounts(props)} />;
}

export function LiveTotalsBand(props: LiveTotalsProps): ReactNode {
  const t = useTranslate();
  const amounts = useLiveAmounts(props);
  return (
    <SalesTotalsBand
      label={t('orders.lineCount', {count: amounts.lines.length})}
      amounts={amounts}
    />
  );
}
