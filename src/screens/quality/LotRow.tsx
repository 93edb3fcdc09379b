import type {ReactNode} from 'react';
import type {ProductLot} from '../../../domain/quality/trace';
import {ListRow, type ListRowProps} from '../../components/blocks/ListRow';
import {formatUnits} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';

interface LotRowProps extends Partial<
  Pick<ListRowProps, 'title' | 'facts' | 'leading' | 'onPress'>
> {
  lot: ProductLot;
}

/** A quantity of one lot. By default it is titled with the product and opens the lot's trace. */
export function LotRow({lot, facts = [], ...overrides}: LotRowProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={lot.name}
      amount={formatUnits(lot.quantity, lot.unit)}
      facts={[lot.sku, t('quality.lot', {number: lot.lotNumber}), ...facts]}
      onPress={() => navigation.push('LotTrace', {productId: lot.productId, lotId: lot.lotId})}
      {...overrides}
    />
  );
}
