import {useState, type ReactNode} from 'react';
import {usePagedQuery} from '../../api/usePagedQuery';
import {PeriodFilter} from '../../components/frame/PeriodFilter';
import {Screen} from '../../components/frame/Screen';
import {ProductStrip, Strip, StripItem} from '../../components/frame/Strip';
import {RowList} from '../../components/states/RowList';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {useExportMenuItem} from '../importExport/useExportMenuItem';
import {InspectionListRow} from './InspectionListRow';

export function InspectionListScreen({route}: ScreenProps<'InspectionList'>): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const {product, defectReason} = route.params;
  const [period, setPeriod] = useState(route.params.period);
  const input = {period, productId: product?.productId, defectReason};
  const inspections = usePagedQuery('quality.listInspections', input);
  const exportItem = useExportMenuItem('quality.listInspections', input);
  return (
    <Screen title={t('quality.trace.inspections')} menu={[exportItem]}>
      {product && (
        <ProductStrip
          sku={product.sku}
          name={product.name}
          onPress={getOpener('routes', product.productId)}
        />
      )}
      <Strip>
        <PeriodFilter value={period} onChange={setPeriod} />
        {defectReason !== undefined && (
          <StripItem icon="alert-circle-outline" label={defectReason || t('production.noReason')} />
        )}
      </Strip>
      <RowList
        source={inspections}
        renderRow={inspection => <InspectionListRow inspection={inspection} />}
        empty={{icon: 'check-decagram-outline', message: t('quality.empty')}}
      />
    </Screen>
  );
}
