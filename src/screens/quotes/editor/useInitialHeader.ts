import {useState} from 'react';
import {createId} from '../../../../domain/core/ids';
import type {VersionedInput} from '../../../../domain/core/inputs';
import type {SalesDocument} from '../../../../domain/orders/records';
import type {QueryState} from '../../../components/states/QueryView';
import type {EditorParams} from '../../../navigation/screenTable';
import {useCaller} from '../../../store/MemberContext';
import {
  getCopiedHeaderValues,
  getNewHeaderValues,
  getStoredHeaderValues,
  type HeaderValues,
} from './editorValues';
import {useCustomerInsight} from './useCustomerInsight';

export interface SalesEditorParams extends EditorParams {
  customerId?: string;
  /** Starts a new document with the lines and terms of this one. */
  copyOfId?: string;
}

/** Returns the input that loads the document to edit or copy, or null for a blank one. */
export function getSourceInput({id, isNew, copyOfId}: SalesEditorParams): {id: string} | null {
  const sourceId = isNew ? undefined : (id ?? copyOfId);
  return sourceId ? {id: sourceId} : null;
}

/** Resolves the header that the editor starts with. `source` is the query for `getSourceInput(params)`. */
export function useInitialHeader(
  params: SalesEditorParams,
  source: QueryState<SalesDocument>,
): QueryState<HeaderValues & VersionedInput> {
  const {company} = useCaller();
  const [id] = useState(() => params.id ?? createId());
  const {customer, error} = useCustomerInsight(params.customerId);
  if (source.data) {
    return {
      data: params.copyOfId
        ? {...getCopiedHeaderValues(company, source.data), id, version: 0}
        : {...getStoredHeaderValues(source.data), id, version: source.data.version},
    };
  }
  if (getSourceInput(params)) {
    return {...source, data: undefined};
  }
  if (params.customerId && !customer) {
    return {data: undefined, error};
  }
  return {data: {...getNewHeaderValues(company, customer), id, version: 0}};
}
