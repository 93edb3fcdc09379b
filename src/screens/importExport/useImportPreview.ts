import {useMutation} from '@tanstack/react-query';
import type {ImportPreview, PreviewInput} from '../../../domain/importExport/importOperations';
import {useApi} from '../../api/ApiClient';

export interface ImportPreviewState {
  /** Undefined until a file has been chosen. */
  input: PreviewInput | undefined;
  /** Undefined while `input` is being read. */
  preview: ImportPreview | undefined;
  error: unknown;
  loadPreview: (input: PreviewInput) => void;
}

/** A mutation, because a query would keep the whole file in its cache key and upload it again on every refresh. */
export function useImportPreview(): ImportPreviewState {
  const api = useApi();
  const {variables, data, error, mutate} = useMutation({
    mutationFn: (input: PreviewInput) => api.call('importExport.preview', input),
    networkMode: 'always',
    gcTime: 0,
  });
  return {input: variables, preview: data, error, loadPreview: mutate};
}
