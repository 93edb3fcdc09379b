import {pick} from 'es-toolkit';
import {useState} from 'react';
import {createId} from '../../../domain/core/ids';
import type {SaveSupplierInput, SupplierRow} from '../../../domain/suppliers/operations';
import {useCommandForm, type CommandForm} from '../../hooks/useCommandForm';
import {useCaller} from '../../store/MemberContext';

const FORM_FIELDS = [
  'id',
  'version',
  'name',
  'country',
  'representative',
  'email',
  'phone',
  'address',
  'currency',
  'bankDetails',
  'note',
] as const;

/** Edits `supplier`, or creates one when it has no `id`. */
export function useSupplierForm(
  supplier: Partial<SupplierRow>,
  onSaved: (input: SaveSupplierInput) => void,
): CommandForm<SaveSupplierInput> {
  const {company} = useCaller();
  const [newId] = useState(createId);
  const values = {
    id: newId,
    version: 0,
    name: '',
    country: null,
    representative: '',
    email: '',
    phone: '',
    address: '',
    currency: company.baseCurrency,
    bankDetails: '',
    note: '',
    ...supplier,
  };
  return useCommandForm('suppliers.save', pick(values, FORM_FIELDS), {
    onSaved: (_saved, input) => onSaved(input),
  });
}
