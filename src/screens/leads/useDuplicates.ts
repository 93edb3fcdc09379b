import {LIMITS} from '../../../domain/core/limits';
import type {Duplicate} from '../../../domain/leads/operations';
import {useApiQuery} from '../../api/useApiQuery';
import {useAccess} from '../../hooks/useAccess';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';

const CHECK_DELAY_MS = 600;

/** Returns the customers and leads, other than `editedId`, that match what is being typed. */
export function useDuplicates(editedId: string, typedName: string, typedEmail = ''): Duplicate[] {
  const canSearch = useAccess().canCall('leads.findDuplicates');
  const name = useDebouncedValue(typedName.slice(0, LIMITS.nameLength), CHECK_DELAY_MS);
  const email = useDebouncedValue(typedEmail.slice(0, LIMITS.nameLength), CHECK_DELAY_MS);
  const {data: duplicates = []} = useApiQuery(
    'leads.findDuplicates',
    canSearch && (name || email) ? {name, email} : null,
  );
  return duplicates.filter(duplicate => duplicate.id !== editedId);
}
