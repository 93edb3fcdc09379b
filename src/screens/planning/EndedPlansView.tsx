import type {ReactNode} from 'react';
import type {ListPlansInput} from '../../../domain/planning/operations';
import {usePagedQuery} from '../../api/usePagedQuery';
import {RowList} from '../../components/states/RowList';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useTranslate} from '../../locales/i18n';
import {PlanListRow} from './PlanListRow';

/** "mp31" and "31" both become "MP-0031". */
function parsePlanNumber(searchText: string): string | undefined {
  return searchText === '' ? undefined : `MP-${searchText.replace(/\D/g, '').padStart(4, '0')}`;
}

export function EndedPlansView({
  input,
  searchText,
}: {
  input: ListPlansInput;
  searchText: string;
}): ReactNode {
  const t = useTranslate();
  const number = parsePlanNumber(useDebouncedValue(searchText));
  const isFiltered = Boolean(number ?? input.productId ?? input.period);
  return (
    <RowList
      source={usePagedQuery('planning.listPlans', {...input, number})}
      renderRow={plan => <PlanListRow plan={plan} />}
      empty={{icon: 'factory', message: t(isFiltered ? 'core.noMatches' : 'planning.noEndedPlans')}}
    />
  );
}
