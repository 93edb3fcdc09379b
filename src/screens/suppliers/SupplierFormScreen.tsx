import type {ReactNode} from 'react';
import type {SupplierRow} from '../../../domain/suppliers/operations';
import {useApiQuery} from '../../api/useApiQuery';
import {FormScreen} from '../../components/forms/FormScreen';
import {QueryScreen} from '../../components/states/QueryScreen';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {SupplierFormFields} from './SupplierFormFields';
import {useSupplierForm} from './useSupplierForm';

function SupplierForm({supplier}: {supplier?: SupplierRow}): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const commandForm = useSupplierForm(supplier ?? {}, ({id}) =>
    supplier ? navigation.goBack() : navigation.replace('SupplierDetail', {id}),
  );
  return (
    <FormScreen title={t(supplier ? 'suppliers.edit' : 'suppliers.new')} commandForm={commandForm}>
      <SupplierFormFields control={commandForm.control} />
    </FormScreen>
  );
}

export function SupplierFormScreen({route}: ScreenProps<'SupplierForm'>): ReactNode {
  const t = useTranslate();
  const {id} = route.params;
  const query = useApiQuery('suppliers.get', id ? {id} : null);
  if (!id) {
    return <SupplierForm />;
  }
  return (
    <QueryScreen title={t('suppliers.edit')} query={query}>
      {({supplier}) => <SupplierForm supplier={supplier} />}
    </QueryScreen>
  );
}
