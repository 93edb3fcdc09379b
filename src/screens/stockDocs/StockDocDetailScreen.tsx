import {compact} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import type {Redacted} from '../../../domain/access/hiddenFields';
import {getEntryName} from '../../../domain/company/directory';
import {summarizeLines} from '../../../domain/core/lineSummary';
import type {StockDocDetail} from '../../../domain/stockDocs/operations';
import {isReversible, isUndecided} from '../../../domain/stockDocs/rules';
import {CORRECTION_ACTIONS} from '../../../domain/stockDocs/steps';
import {useApiQuery} from '../../api/useApiQuery';
import {Segments} from '../../components/blocks/Segments';
import {ReasonSheet} from '../../components/forms/ReasonSheet';
import {Screen} from '../../components/frame/Screen';
import {Strip, StripItem} from '../../components/frame/Strip';
import {TotalsBand} from '../../components/frame/TotalsBand';
import {HistoryList} from '../../components/records/HistoryList';
import {QueryScreen} from '../../components/states/QueryScreen';
import {RowList} from '../../components/states/RowList';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useCaller} from '../../store/MemberContext';
import {formatLineSummary} from './formatLineSummary';
import {StockDocActions} from './StockDocActions';
import {StockDocLineRow} from './StockDocLineRow';
import {StockDocSummary} from './StockDocSummary';

interface StockDocViewProps {
  detail: Redacted<StockDocDetail>;
  refetch: () => Promise<unknown>;
}

function StockDocView({detail, refetch}: StockDocViewProps): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const {canCall, hasAction} = useAccess();
  const [segment, setSegment] = useState<'lines' | 'history'>('lines');
  const [reasonAction, setReasonAction] = useState<'reverse' | 'withdraw' | null>(null);
  const {note} = detail;
  const correctionAction = CORRECTION_ACTIONS[note.kind];
  const warehouseNames = compact([note.warehouseId, note.toWarehouseId]).map(id =>
    getEntryName(company.warehouses, id),
  );
  const rows = note.lines.map((line, index) => ({id: String(index), line}));

  return (
    <Screen
      title={`${t(`stockDocs.kinds.${note.kind}`)} ${note.number}`}
      menu={[
        isUndecided(note) &&
          correctionAction &&
          hasAction(correctionAction) && {
            icon: 'close-circle-outline',
            label: t('stockDocs.withdraw.label'),
            isDestructive: true,
            onPress: () => setReasonAction('withdraw'),
          },
        isReversible(note) &&
          canCall('stockDocs.reverse') && {
            icon: 'undo-variant',
            label: t('stockDocs.reverse.label'),
            isDestructive: true,
            onPress: () => setReasonAction('reverse'),
          },
      ]}>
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
      {reasonAction && (
        <ReasonSheet
          operation={`stockDocs.${reasonAction}`}
          record={note}
          label={t(`stockDocs.${reasonAction}.label`)}
          message={t(`stockDocs.${reasonAction}.help`)}
          onClose={() => setReasonAction(null)}
        />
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
