import type {ReactNode} from 'react';
import type {SupplierRow} from '../../../domain/suppliers/operations';
import {usePagedQuery} from '../../api/usePagedQuery';
import {FormSheet} from '../../components/forms/FormScreen';
import {Picker} from '../../components/overlays/Picker';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useNameSearch} from '../../hooks/useNameSearch';
import {useTranslate} from '../../locales/i18n';
import {SupplierFormFields} from './SupplierFormFields';
import {SupplierListRow} from './SupplierListRow';
import {useSupplierForm} from './useSupplierForm';

export type SupplierOption = Pick<SupplierRow, 'id' | 'name' | 'currency'>;

interface SupplierPickerProps {
  /** Runs after `onClose`. */
  onPick: (supplier: SupplierOption) => void;
  onClose: () => void;
}

function NewSupplierSheet({
  name,
  onPick,
  onClose,
}: SupplierPickerProps & {name: string}): ReactNode {
  const t = useTranslate();
  const commandForm = useSupplierForm({name}, onPick);
  return (
    <FormSheet
      title={t('suppliers.new')}
      submitLabel={t('suppliers.add')}
      commandForm={commandForm}
      onClose={onClose}>
      <SupplierFormFields control={commandForm.control} />
    </FormSheet>
  );
}

export function SupplierPicker({onPick, onClose}: SupplierPickerProps): ReactNode {
  const t = useTranslate();
  const newSupplierSheet = useDisclosure();
  const {search, searchText} = useNameSearch('suppliers.name');
  const suppliers = usePagedQuery('suppliers.list', {searchText});

  function pickSupplier(supplier: SupplierOption): void {
    onClose();
    onPick(supplier);
  }

  return (
    <>
      <Picker
        title={t('suppliers.choose')}
        search={search}
        source={suppliers}
        renderRow={supplier => (
          <SupplierListRow supplier={supplier} onPress={() => pickSupplier(supplier)} />
        )}
        createAction={{label: t('suppliers.new'), onPress: newSupplierSheet.open}}
        emptyMessage={t('suppliers.empty')}
        onClose={onClose}
      />
      {newSupplierSheet.isOpen && (
        <NewSupplierSheet
          name={search.text}
          onPick={pickSupplier}
          onClose={newSupplierSheet.close}
        />
      )}
    </>
  );
}
