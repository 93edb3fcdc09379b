import type {ReactNode} from 'react';
import type {SupplierRow} from '../../../domain/suppliers/operations';
import {ListRow} from '../../components/blocks/ListRow';
import {formatCountry} from '../../locales/format';

interface SupplierListRowProps {
  supplier: SupplierRow;
  onPress: () => void;
}

export function SupplierListRow({supplier, onPress}: SupplierListRowProps): ReactNode {
  return (
    <ListRow
      title={supplier.name}
      facts={[formatCountry(supplier.country), supplier.representative]}
      pill={{label: supplier.currency, tone: 'neutral'}}
      onPress={onPress}
    />
  );
}
