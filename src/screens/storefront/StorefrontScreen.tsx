import {difference, xor} from 'es-toolkit';
import {useMemo, useState, type ReactNode} from 'react';
import {isActiveProduct, useCatalog, type CatalogProduct} from '../../cache/catalog/useCatalog';
import {useCatalogSearch} from '../../cache/catalog/useCatalogSearch';
import {ActionBar} from '../../components/frame/ActionBar';
import {Screen} from '../../components/frame/Screen';
import {SelectFilter} from '../../components/frame/SelectFilter';
import {Strip, StripItem} from '../../components/frame/Strip';
import {TotalsBand} from '../../components/frame/TotalsBand';
import {RowList} from '../../components/states/RowList';
import {useAccess} from '../../hooks/useAccess';
import {formatNumber} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {TruncatedSearchNote} from '../products/TruncatedSearchNote';
import {BulkActionBar} from './BulkActionBar';
import {ListingRow} from './ListingRow';
import {SiteStatus} from './SiteStatus';
import {useSiteLink} from './useSiteLink';

const FILTER_NAMES = ['all', 'published', 'unpublished'] as const;

type FilterName = (typeof FILTER_NAMES)[number];

const FILTERS: Record<FilterName, (product: CatalogProduct) => boolean> = {
  all: isActiveProduct,
  published: product => isActiveProduct(product) && product.isPublished,
  unpublished: product => isActiveProduct(product) && !product.isPublished,
};

interface FooterProps {
  selectedIds: ReadonlySet<string>;
  onProcessed: (productIds: string[]) => void;
}

function Footer({selectedIds, onProcessed}: FooterProps): ReactNode {
  const t = useTranslate();
  const {products = []} = useCatalog();
  const siteLink = useSiteLink();
  if (selectedIds.size > 0) {
    return (
      <>
        <TotalsBand label={t('storefront.selected')} value={formatNumber(selectedIds.size)} />
        <BulkActionBar
          products={products.filter(({id}) => selectedIds.has(id))}
          onProcessed={onProcessed}
        />
      </>
    );
  }
  return (
    <>
      <TotalsBand
        label={t('storefront.publishedProducts')}
        value={formatNumber(products.filter(FILTERS.published).length)}
      />
      <ActionBar
        actions={[
          siteLink && {
            label: t('storefront.openSite'),
            variant: 'secondary',
            onPress: siteLink.openLink,
          },
          siteLink && {label: t('storefront.shareLink'), onPress: siteLink.shareLink},
        ]}
      />
    </>
  );
}

export function StorefrontScreen(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {canCall} = useAccess();
  const [searchText, setSearchText] = useState('');
  const [filterName, setFilterName] = useState<FilterName>('all');
  const [selection, setSelection] = useState<string[]>([]);
  const selectedIds = useMemo(() => new Set(selection), [selection]);
  const source = useCatalogSearch(searchText, FILTERS[filterName]);
  const canManage = canCall('storefront.saveSettings');
  const openSettings = canManage ? () => navigation.push('StorefrontSite') : undefined;
  const hasSelection = selection.length > 0;
  const hasProducts = source.data !== undefined && !source.isCatalogEmpty;

  return (
    <Screen
      title={t('storefront.title')}
      search={{
        text: searchText,
        onChange: setSearchText,
        placeholder: t('products.searchPlaceholder'),
      }}
      actions={[
        openSettings && {
          icon: 'cog-outline',
          label: t('storefront.siteSettings'),
          onPress: openSettings,
        },
      ]}>
      <Strip>
        <SelectFilter
          title={t('products.show')}
          options={FILTER_NAMES.map(value => ({value, label: t(`storefront.filters.${value}`)}))}
          value={filterName}
          onChange={setFilterName}
        />
        {canManage && hasProducts && (
          <StripItem
            icon={
              hasSelection ? 'checkbox-multiple-blank-outline' : 'checkbox-multiple-marked-outline'
            }
            trailingIcon={null}
            label={t(hasSelection ? 'core.selectNone' : 'core.selectAll')}
            onPress={() => setSelection(hasSelection ? [] : (source.data ?? []).map(({id}) => id))}
          />
        )}
      </Strip>
      <RowList
        source={source}
        header={searchText === '' && <SiteStatus onPress={openSettings} />}
        footer={source.isTruncated && <TruncatedSearchNote />}
        empty={
          source.isCatalogEmpty
            ? {
                icon: 'storefront-outline',
                message: t('storefront.noProducts'),
                action: canCall('products.save') && {
                  label: t('products.newProduct'),
                  onPress: () => navigation.push('ProductForm', {}),
                },
              }
            : {icon: 'magnify', message: t('core.noMatches')}
        }
        renderRow={product => (
          <ListingRow
            product={product}
            isSelected={selectedIds.has(product.id)}
            onToggle={canManage ? () => setSelection(ids => xor(ids, [product.id])) : undefined}
            onPress={() =>
              navigation.push(canManage ? 'StorefrontListing' : 'ProductDetail', {id: product.id})
            }
          />
        )}
      />
      {hasProducts && (
        <Footer
          selectedIds={selectedIds}
          onProcessed={processedIds => setSelection(ids => difference(ids, processedIds))}
        />
      )}
    </Screen>
  );
}
