import {useState, type ReactNode} from 'react';
import {canImport} from '../../../domain/importExport/importEntities';
import {isActiveProduct, type CatalogProduct} from '../../cache/catalog/useCatalog';
import {useCatalogSearch} from '../../cache/catalog/useCatalogSearch';
import {ActionBar} from '../../components/frame/ActionBar';
import {Screen} from '../../components/frame/Screen';
import {SearchStrip} from '../../components/frame/SearchStrip';
import {SelectFilter} from '../../components/frame/SelectFilter';
import {Strip} from '../../components/frame/Strip';
import {TotalsBand} from '../../components/frame/TotalsBand';
import {EmptyState} from '../../components/states/EmptyState';
import {RowList} from '../../components/states/RowList';
import {useAccess} from '../../hooks/useAccess';
import {formatNumber} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {useExportMenuItem} from '../importExport/useExportMenuItem';
import {ProductRow} from './ProductRow';
import {TruncatedSearchNote} from './TruncatedSearchNote';

const FILTER_NAMES = ['active', 'available', 'manufactured', 'archived'] as const;

type FilterName = (typeof FILTER_NAMES)[number];

const FILTERS: Record<FilterName, (product: CatalogProduct) => boolean> = {
  active: isActiveProduct,
  available: product => isActiveProduct(product) && product.available > 0,
  manufactured: product => isActiveProduct(product) && product.hasRoute,
  archived: product => product.isArchived,
};

export function ProductListScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {canCall} = useAccess();
  const {role} = useCaller();
  const [searchText, setSearchText] = useState('');
  const [filterName, setFilterName] = useState<FilterName>('active');
  const source = useCatalogSearch(searchText, FILTERS[filterName]);
  const exportItem = useExportMenuItem('products.list', {});
  const canEdit = canCall('products.save');
  const createAction = canEdit && {
    icon: 'plus' as const,
    label: t('products.newProduct'),
    onPress: () => navigation.push('ProductForm', {}),
  };
  const importAction = canImport(role, 'products') && {
    icon: 'tray-arrow-down' as const,
    label: t('products.importProducts'),
    onPress: () => navigation.push('Import', {entity: 'products'}),
  };

  if (source.isCatalogEmpty) {
    return (
      <Screen title={t('products.title')}>
        <EmptyState
          icon="car-cog"
          title={t('products.emptyTitle')}
          message={t(canEdit ? 'products.emptyHelp' : 'products.emptyReadOnly')}
          action={createAction}
        />
        <ActionBar actions={[importAction && {...importAction, variant: 'outline'}]} />
      </Screen>
    );
  }
  return (
    <Screen title={t('products.title')} actions={[createAction]} menu={[importAction, exportItem]}>
      <SearchStrip
        text={searchText}
        onChange={setSearchText}
        placeholder={t('products.searchPlaceholder')}
      />
      <Strip>
        <SelectFilter
          title={t('products.show')}
          options={FILTER_NAMES.map(value => ({value, label: t(`products.filters.${value}`)}))}
          value={filterName}
          onChange={setFilterName}
        />
      </Strip>
      <RowList
        source={source}
        empty={{icon: 'magnify', message: t('core.noMatches')}}
        footer={source.isTruncated && <TruncatedSearchNote />}
        renderRow={product => (
          <ProductRow
            product={product}
            searchText={searchText}
            onPress={() => navigation.push('ProductDetail', {id: product.id})}
          />
        )}
      />
      {source.data && (
        <TotalsBand label={t('products.listedCount')} value={formatNumber(source.data.length)} />
      )}
    </Screen>
  );
}
