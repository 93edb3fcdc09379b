import {useState, type ReactNode} from 'react';
import {useApiQuery} from '../../api/useApiQuery';
import {useStoredProduct} from '../../cache/catalog/useCatalogStore';
import {Figures} from '../../components/blocks/Figures';
import {Notice} from '../../components/blocks/Notice';
import {Segments} from '../../components/blocks/Segments';
import {ActionBar} from '../../components/frame/ActionBar';
import {Screen} from '../../components/frame/Screen';
import {ScrollBody} from '../../components/frame/ScrollBody';
import {ProductStrip} from '../../components/frame/Strip';
import {HistoryList} from '../../components/records/HistoryList';
import {QueryScreen} from '../../components/states/QueryScreen';
import {useAccess} from '../../hooks/useAccess';
import {useDisclosure} from '../../hooks/useDisclosure';
import {formatNumber} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useExportMenuItem} from '../importExport/useExportMenuItem';
import {MovementList} from '../stock/MovementList';
import {ProductStockView} from '../stock/ProductStockView';
import {RevaluationSheet} from '../stock/RevaluationSheet';
import {ProductDetailsView} from './ProductDetailsView';
import type {ShownProduct} from './shownProduct';
import {useProductActions} from './useProductActions';

type Segment = 'stock' | 'details' | 'movements' | 'history';

interface ProductPageProps {
  product: ShownProduct;
  onRefresh: () => Promise<unknown>;
}

function ProductPage({product, onRefresh}: ProductPageProps): ReactNode {
  const t = useTranslate();
  const {canCall} = useAccess();
  const [segment, setSegment] = useState<Segment>('stock');
  const revaluationSheet = useDisclosure();
  const {editAction, menu, buttons} = useProductActions(product, revaluationSheet.open);
  const exportItem = useExportMenuItem('stock.listMovements', {id: product.id});
  const segments: Segment[] = canCall('stock.listMovements')
    ? ['stock', 'details', 'movements', 'history']
    : ['stock', 'details', 'history'];
  const openCostEditor = canCall('stock.postRevaluation')
    ? revaluationSheet.open
    : editAction?.onPress;

  return (
    <Screen
      title={t('products.product')}
      actions={[editAction]}
      menu={[...menu, segment === 'movements' && exportItem]}>
      <ProductStrip sku={product.sku} name={product.name} />
      <ScrollBody onRefresh={onRefresh}>
        {product.isArchived && (
          <Notice
            tone="info"
            icon="archive-outline"
            title={t('products.statuses.archived')}
            detail={t('products.archivedHelp')}
          />
        )}
        {product.unitCost === null && product.onHand > 0 && (
          <Notice
            title={t('stock.unknownCostTitle')}
            detail={t('stock.unknownCostHelp')}
            onPress={openCostEditor}
          />
        )}
        <Figures
          figures={[
            {label: t('stock.onHand'), value: formatNumber(product.onHand)},
            {label: t('stock.locked'), value: formatNumber(product.locked)},
            {
              label: t('stock.available'),
              value: formatNumber(product.available),
              color: product.available > 0 ? 'green' : 'red',
            },
            {label: t('stock.incoming'), value: formatNumber(product.incoming)},
          ]}
        />
        <Segments
          options={segments.map(value => ({value, label: t(`products.segments.${value}`)}))}
          value={segment}
          onChange={setSegment}
        />
        {segment === 'stock' && <ProductStockView product={product} lots={product.lots ?? []} />}
        {segment === 'details' && <ProductDetailsView product={product} />}
        {segment === 'movements' && <MovementList productId={product.id} />}
        {segment === 'history' && <HistoryList collection="products" id={product.id} />}
      </ScrollBody>
      <ActionBar actions={buttons} />
      {revaluationSheet.isOpen && (
        <RevaluationSheet product={product} onClose={revaluationSheet.close} />
      )}
    </Screen>
  );
}

export function ProductDetailScreen({route}: ScreenProps<'ProductDetail'>): ReactNode {
  const t = useTranslate();
  const {id} = route.params;
  const {data, error, refetch} = useApiQuery('products.get', {id});
  const storedProduct = useStoredProduct(id);
  return (
    <QueryScreen<ShownProduct>
      title={t('products.product')}
      query={{data: data ?? storedProduct, error, refetch}}>
      {product => <ProductPage product={product} onRefresh={refetch} />}
    </QueryScreen>
  );
}
