import type {ReactNode} from 'react';
import type {SalesDocument} from '../../../domain/orders/records';
import {Strip, StripItem} from '../../components/frame/Strip';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {describeIncoterm} from './salesText';

export function PartyStrip({record}: {record: SalesDocument}): ReactNode {
  const getOpener = useRecordOpener();
  return (
    <Strip>
      <StripItem
        icon="account-outline"
        label={record.customerName}
        onPress={getOpener('customers', record.customerId)}
      />
      <StripItem icon="ferry" label={describeIncoterm(record)} />
    </Strip>
  );
}
