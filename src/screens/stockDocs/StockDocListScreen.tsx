import {useState, type ReactNode} from 'react';
import {
  STOCK_DOC_KINDS,
  STOCK_DOC_STATUSES,
  type StockDocKind,
  type StockDocStatus,
} from '../../../domain/stockDocs/records';
import {usePagedQuery} from '../../api/usePagedQuery';
import {Screen} from '../../components/frame/Screen';
import {SelectFilter} from '../../components/frame/SelectFilter';
import {StatusFilter} from '../../components/frame/StatusFilter';
import {Strip} from '../../components/frame/Strip';
import {RowList} from '../../components/states/RowList';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useExportMenuItem} from '../importExport/useExportMenuItem';
import {StockDocListRow} from './StockDocListRow';

export function StockDocListScreen({navigation}: ScreenProps<'StockDocList'>): ReactNode {
  const t = useTranslate();
  const {hasModule} = useAccess();
  const [kind, setKind] = useState<StockDocKind>();
  const [status, setStatus] = useState<StockDocStatus>();
  const notes = usePagedQuery('stockDocs.list', {kind, status});
  const exportItem = useExportMenuItem('stockDocs.list', {kind, status});
  return (
    <Screen title={t('stockDocs.title')} menu={[exportItem]}>
      <Strip>
        <SelectFilter<StockDocKind | undefined>
          icon="file-document-outline"
          title={t('stockDocs.kind')}
          options={[
            {value: undefined, label: t('stockDocs.allKinds')},
            ...STOCK_DOC_KINDS.map(value => ({value, label: t(`stockDocs.kinds.${value}`)})),
          ]}
          value={kind}
          onChange={setKind}
        />
        <StatusFilter
          statuses={STOCK_DOC_STATUSES}
          getLabel={value => t(`stockDocs.statuses.${value}`)}
          value={status}
          onChange={setStatus}
        />
      </Strip>
      <RowList
        source={notes}
        renderRow={note => <StockDocListRow note={note} showsParty />}
        empty={{
          icon: 'file-document-outline',
          message: t(kind || status ? 'core.noMatches' : 'stockDocs.empty'),
          action: hasModule('shipping') && {
            label: t('stockDocs.openShipping'),
            onPress: () => navigation.push('ShippingList'),
          },
        }}
      />
    </Screen>
  );
}
