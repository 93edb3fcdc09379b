import {useCallback, useState, type ReactNode} from 'react';
import type {CatalogProduct} from '../../../domain/products/catalog';
import {useCatalogSearch} from '../../cache/catalog/useCatalogSearch';
import {ActionBar} from '../../components/frame/ActionBar';
import {SelectionCheckbox} from '../../components/inputs/SelectionCheckbox';
import {Picker} from '../../components/overlays/Picker';
import {useAccess} from '../../hooks/useAccess';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslate} from '../../locales/i18n';
import {NewProductSheet} from './NewProductSheet';
import {ProductRow} from './ProductRow';

type ProductPickerProps = {
  title?: string;
  /** Archived products are always left out. */
  filter?: (product: CatalogProduct) => boolean;
  /** Narrows the list further until a search is typed. */
  initialFilter?: (product: CatalogProduct) => boolean;
  /** Offers to create a product. Defaults to false with a `filter`, which a new product may not pass. */
  allowsCreate?: boolean;
  /** Also called just before `onPick` or `onPickMany`. */
  onClose: () => void;
} & (
  | {onPick: (product: CatalogProduct) => void; onPickMany?: undefined}
  | {onPickMany: (products: CatalogProduct[]) => void; onPick?: undefined}
);

/** Searches the catalogue on the phone, so it works offline. */
export function ProductPicker({
  title,
  filter,
  initialFilter,
  allowsCreate = !filter,
  onClose,
  onPick,
  onPickMany,
}: ProductPickerProps): ReactNode {
  const t = useTranslate();
  const canCreate = useAccess().canCall('products.save') && allowsCreate;
  const newProductSheet = useDisclosure();
  const [searchText, setSearchText] = useState('');
  const [selection, setSelection] = useState<CatalogProduct[]>([]);
  const extraFilter = searchText === '' ? initialFilter : undefined;
  const isOffered = useCallback(
    (product: CatalogProduct) =>
      !product.isArchived && (filter?.(product) ?? true) && (extraFilter?.(product) ?? true),
    [filter, extraFilter],
  );
  const source = useCatalogSearch(searchText, isOffered);
  const isSelected = ({id}: CatalogProduct): boolean => selection.some(other => other.id === id);

  function pickProduct(product: CatalogProduct): void {
    if (onPick) {
      onClose();
      onPick(product);
    } else {
      setSelection(
        isSelected(product)
          ? selection.filter(other => other.id !== product.id)
          : [...selection, product],
      );
    }
  }

  function confirmSelection(): void {
    onClose();
    onPickMany?.(selection);
  }

  return (
    <>
      <Picker
        title={title ?? t(onPick ? 'products.pickOne' : 'products.pickMany')}
        search={{
          text: searchText,
          onChange: setSearchText,
          placeholder: t('products.searchPlaceholder'),
        }}
        source={source}
        createAction={canCreate && {label: t('products.newProduct'), onPress: newProductSheet.open}}
        emptyMessage={t(canCreate ? 'products.emptyHelp' : 'products.noneToPick')}
        onClose={onClose}
        renderRow={product => (
          <ProductRow
            product={product}
            searchText={searchText}
            onPress={() => pickProduct(product)}
            leading={
              onPickMany && (
                <SelectionCheckbox
                  name={product.sku}
                  value={isSelected(product)}
                  onChange={() => pickProduct(product)}
                />
              )
            }
          />
        )}
        footer={
          <ActionBar
            actions={[
              selection.length > 0 && {
                label: t('products.addSelected', {count: selection.length}),
                onPress: confirmSelection,
              },
            ]}
          />
        }
      />
      {newProductSheet.isOpen && (
        <NewProductSheet
          initialSku={searchText}
          onSaved={setSearchText}
          onClose={newProductSheet.close}
        />
      )}
    </>
  );
}
