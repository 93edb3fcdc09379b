import {compact} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import type {Redacted} from '../../../domain/access/hiddenFields';
import {getEntryName} from '../../../domain/company/directory';
import {summarizeLines} from '../../../domain/core/lineSummary';
import type {StockDocDetail} from '../../../domain/stockDocs/operations';
import {useApiQuery} from '../../api/useApiQuery';
import {Segments} from '../../components/blocks/Segments';
import {ReasonSheet} from '../../components/forms/ReasonSheet';
import {Screen} from '../../components/frame/Screen';
import {Strip, StripItem} from '../../components/frame/Strip';
import {TotalsBand} from '../../components/frame/TotalsBand';
import {HistoryList} from '../../components/records/HistoryList';
import {QueryScreen} from '../../components/states/QueryScreen';
import {RowList} from '../../components/states/RowList';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useCaller} from '../../store/MemberContext';
import {formatLineSummary} from './formatLineSummary';
import {StockDocActions} from './StockDocActions';
import {StockDocLineRow} from './StockDocLineRow';
import {StockDocSummary} from './StockDocSummary';
import {UndoRevaluationSheet} from './UndoRevaluationSheet';
import {useStockDocMenu, type StockDocSheet} from './useStockDocMenu';

interface StockDocViewProps {
  detail: Redacted<StockDocDetail>;
  refetch: () => Promise<unknown>;
}

function StockDocView({detail, refetch}: StockDocViewProps): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const [segment, setSegment] = useState<'lines' | 'history'>('lines');
  const [sheet, setSheet] = useState<StockDocSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const {note} = detail;
  const menu = useStockDocMenu(note, setSheet);
  const warehouseNames = compact([note.warehouseId, note.toWarehouseId]).map(id =>
    getEntryName(company.warehouses, id),
  );
  const rows = note.lines.map((line, index) => ({id: String(index), line}));

  return (
    <Screen title={`${t(`stockDocs.kinds.${note.kind}`)} ${note.number}`} menu={menu}>
      <Strip>
        {note.partyName !== '' && <StripItem icon="account-outline" label={note.partyName} />}
        <StripItem icon="warehouse" label={warehouseNames.join(' → ')} />
      </Strip>
      <RowList
        source={{data: segment === 'lines' ? rows : [], refetch}}
        renderRow={({line}) => <StockDocLineRow kind={note.kind} line={line} />}
        empty={null}
        header={
          <>
            <StockDocSummary {...detail} />
            <Segments
              value={segment}
              onChange={setSegment}
              options={[
                {value: 'lines', label: t('stockDocs.lines')},
                {value: 'history', label: t('core.historyTitle')},
              ]}
            />
          </>
        }
        footer={segment === 'history' && <HistoryList collection="stockDocs" id={note.id} />}
      />
      <TotalsBand
        label={t('stockDocs.total')}
        value={formatLineSummary(summarizeLines(note.lines))}
      />
      <StockDocActions note={note} />
      {(sheet === 'withdraw' || sheet === 'reverse') && (
        <ReasonSheet
          operation={`stockDocs.${sheet}`}
          record={note}
          label={t(`stockDocs.${sheet}.label`)}
          message={t(`stockDocs.${sheet}.help`)}
          onClose={closeSheet}
        />
      )}
      {sheet === 'revalue' && note.lines[0] && (
        <UndoRevaluationSheet line={note.lines[0]} onClose={closeSheet} />
      )}
    </Screen>
  );
}

export function StockDocDetailScreen({route}: ScreenProps<'StockDocDetail'>): ReactNode {
  const t = useTranslate();
  const query = useApiQuery('stockDocs.get', {id: route.params.id});
  return (
    <QueryScreen title={t('stockDocs.note')} query={query}>
      {detail => <StockDocView detail={detail} refetch={query.refetch} />}
    </QueryScreen>
  );
}
