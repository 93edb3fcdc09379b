import {useWatch} from 'react-hook-form';
import type {QuoteLineInput} from '../../../../domain/quotes/operations';
import type {EditorControl} from './editorValues';

/** Re-renders the caller only when the line at `index` changes. */
export function useLineValues(control: EditorControl, index: number): QuoteLineInput {
  // Subscriptions match by prefix, so without `compute` typing in lines.10 would also render lines.1.
  return useWatch({
    control,
    name: `lines.${index}`,
    compute: (line: QuoteLineInput) => ({...line}),
  });
}
