import type {ReactNode} from 'react';
import type {Redacted} from '../../../domain/access/hiddenFields';
import type {StockDocLine} from '../../../domain/stockDocs/records';
import {useFreshQuery} from '../../api/useFreshQuery';
import {Sheet} from '../../components/overlays/Sheet';
import {QueryFallback} from '../../components/states/QueryView';
import {useTranslate} from '../../locales/i18n';
import {RevaluationSheet} from '../stock/RevaluationSheet';

interface UndoRevaluationSheetProps {
  line: Redacted<StockDocLine>;
  onClose: () => void;
}

/** Revalues the product of a revaluation's `line` again, proposing the unit cost from before it. */
export function UndoRevaluationSheet({line, onClose}: UndoRevaluationSheetProps): ReactNode {
  const t = useTranslate();
  const {data: product, error, refetch} = useFreshQuery('products.get', {id: line.productId});
  return product ? (
    <RevaluationSheet
      product={product}
      proposedUnitCost={line.unitCostChange?.from}
      onClose={onClose}
    />
  ) : (
    <Sheet title={t('stock.revaluation.title')} onClose={onClose}>
      <QueryFallback error={error} refetch={refetch} />
    </Sheet>
  );
}
