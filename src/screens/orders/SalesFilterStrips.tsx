import type {ReactNode} from 'react';
import type {SalesListInput} from '../../../domain/orders/salesList';
import {OwnerFilter, useOwnersInScope} from '../../components/frame/OwnerFilter';
import {PeriodFilter} from '../../components/frame/PeriodFilter';
import {Strip} from '../../components/frame/Strip';
import {useAccess} from '../../hooks/useAccess';
import {CustomerFilter} from '../customers/CustomerFilter';

interface SalesFilterStripsProps {
  module: 'quotes' | 'orders';
  filters: SalesListInput;
  onChange: (changes: SalesListInput) => void;
  statusFilter: ReactNode;
  /** Replaces the customer filter. */
  subjectFilter?: ReactNode;
}

/** The owner and the customer exclude each other, which halves the indexes of the quote list. */
export function SalesFilterStrips({
  module,
  filters,
  onChange,
  statusFilter,
  subjectFilter,
}: SalesFilterStripsProps): ReactNode {
  const hasOwnerFilter = useOwnersInScope(module).length > 1;
  const customerFilter = useAccess().hasModule('customers') && (
    <CustomerFilter
      value={filters.customerId}
      onChange={customerId => onChange({customerId, ownerId: undefined})}
    />
  );
  return (
    <>
      <Strip>
        {statusFilter}
        <PeriodFilter
          value={filters.period}
          onChange={period => onChange({period})}
          onClear={() => onChange({period: undefined})}
        />
      </Strip>
      {(subjectFilter || customerFilter || hasOwnerFilter) && (
        <Strip>
          {subjectFilter || customerFilter}
          <OwnerFilter
            module={module}
            value={filters.ownerId}
            onChange={ownerId => onChange({ownerId, customerId: undefined})}
          />
        </Strip>
      )}
    </>
  );
}
