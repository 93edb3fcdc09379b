import type {ReactNode} from 'react';
import type {Control, FieldPath, FieldValues} from 'react-hook-form';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';
import {SelectField} from './fields';

interface WarehouseFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  hint?: string;
}

export function WarehouseField<Values extends FieldValues>(
  props: WarehouseFieldProps<Values>,
): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const options = company.warehouses.map(({id, name}) => ({value: id, label: name}));
  return <SelectField {...props} label={t('core.warehouse')} options={options} />;
}
