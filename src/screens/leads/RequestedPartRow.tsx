import type {ReactNode} from 'react';
import {useStore} from 'zustand';
import type {RequestedPart} from '../../../domain/leads/records';
import {useCatalogStore} from '../../cache/catalog/useCatalogStore';
import {ListRow} from '../../components/blocks/ListRow';
import {formatList, formatNumber} from '../../locales/format';

/** A line of a lead's inquiry, with the names of the products that have its number. */
export function RequestedPartRow({part: {text, quantity}}: {part: RequestedPart}): ReactNode {
  const store = useCatalogStore();
  const productNames = useStore(store.state, () =>
    formatList(store.index.findByNumber(text).map(product => product.name)),
  );
  return <ListRow title={text} amount={formatNumber(quantity)} facts={[productNames]} />;
}
