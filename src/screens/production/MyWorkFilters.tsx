import type {ReactNode} from 'react';
import type {WorkFilter} from '../../../domain/production/workOrderOperations';
import {usePagedQuery} from '../../api/usePagedQuery';
import {StripItem} from '../../components/frame/Strip';
import {useCaller} from '../../store/MemberContext';
import {WorkCenterFilter} from './WorkCenterFilter';

export const DEFAULT_WORK_FILTER: WorkFilter = {queue: 'ready'};

export interface WorkFilterProps {
  filter: WorkFilter;
  onFilterChange: (filter: WorkFilter) => void;
}

export function MyWorkFilters({filter, onFilterChange}: WorkFilterProps): ReactNode {
  const {user} = useCaller();
  // Shares the reply of the list as it opens, so the options cost no call and stay while a filtered list loads.
  const {firstPage} = usePagedQuery('production.listWorkOrders', DEFAULT_WORK_FILTER);
  return (
    <>
      <StripItem icon="account-outline" label={user.name} />
      <WorkCenterFilter
        workCenters={firstPage?.workCenters}
        value={filter.workCenterId}
        onChange={workCenterId => onFilterChange({...filter, workCenterId})}
      />
    </>
  );
}
