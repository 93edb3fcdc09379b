import {useState, type ReactNode} from 'react';
import {usePagedQuery} from '../../api/usePagedQuery';
import type {CatalogProduct} from '../../cache/catalog/useCatalog';
import {useCatalogSearch} from '../../cache/catalog/useCatalogSearch';
import {Screen} from '../../components/frame/Screen';
import {ProductStrip} from '../../components/frame/Strip';
import {RowList} from '../../components/states/RowList';
import {useAccess} from '../../hooks/useAccess';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useExportMenuItem} from '../importExport/useExportMenuItem';
import {ProductPicker} from '../products/ProductPicker';
import {ProductRow} from '../products/ProductRow';
import {RouteListRow} from './RouteListRow';

function hasRoute(product: CatalogProduct): boolean {
  return product.hasRoute;
}

function SearchResults({searchText}: {searchText: string}): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <RowList
      source={useCatalogSearch(searchText, hasRoute)}
      empty={{icon: 'magnify', message: t('core.noMatches')}}
      renderRow={product => (
        <ProductRow
          product={product}
          searchText={searchText}
          onPress={() => navigation.push('RouteDetail', {id: product.id})}
        />
      )}
    />
  );
}

export function RouteListScreen({navigation, route}: ScreenProps<'RouteList'>): ReactNode {
  const t = useTranslate();
  const component = route.params?.component;
  const input = {componentId: component?.productId};
  const routes = usePagedQuery('routes.list', input);
  const exportItem = useExportMenuItem('routes.list', input);
  const [searchText, setSearchText] = useState('');
  const picker = useDisclosure();
  const createAction = useAccess().canCall('routes.save') && {
    label: t('routes.newRoute'),
    onPress: picker.open,
  };
  const search = {
    text: searchText,
    onChange: setSearchText,
    placeholder: t('products.searchPlaceholder'),
  };
  return (
    <Screen
      title={t(component ? 'routes.usedIn' : 'routes.listTitle')}
      search={component ? undefined : search}
      actions={[createAction && {...createAction, icon: 'plus'}]}
      menu={[exportItem]}>
      {component && <ProductStrip sku={component.sku} name={component.name} />}
      {searchText ? (
        <SearchResults searchText={searchText} />
      ) : (
        <RowList
          source={routes}
          renderRow={row => <RouteListRow row={row} />}
          empty={{icon: 'source-commit', message: t('routes.listHelp'), action: createAction}}
        />
      )}
      {picker.isOpen && (
        <ProductPicker
          title={t('routes.chooseProduct')}
          onPick={({id}) => navigation.push('RouteEditor', {id})}
          onClose={picker.close}
        />
      )}
    </Screen>
  );
}
