import type {ReactNode} from 'react';
import type {StockDocStatus} from '../../../domain/stockDocs/records';
import type {StockDocRow} from '../../../domain/stockDocs/rows';
import type {PillProps} from '../../components/base/Pill';
import {ListRow} from '../../components/blocks/ListRow';
import type {Tone} from '../../constants/theme';
import {formatDate, formatReference} from '../../locales/format';
import {translate, useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {describeProducts, formatLineSummary} from './formatLineSummary';

const STATUS_TONES: Record<StockDocStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
};

function getStockDocPill({status, reversal}: Pick<StockDocRow, 'status' | 'reversal'>): PillProps {
  return reversal
    ? {label: translate('stockDocs.reversed'), tone: 'neutral'}
    : {label: translate(`stockDocs.statuses.${status}`), tone: STATUS_TONES[status]};
}

interface StockDocListRowProps {
  note: StockDocRow;
  /** Titles the row with the customer, supplier or products, for lists that span them. */
  showsParty?: boolean;
}

export function StockDocListRow({note, showsParty}: StockDocListRowProps): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const kindLabel = t(`stockDocs.kinds.${note.kind}`);
  return (
    <ListRow
      title={showsParty ? note.partyName || describeProducts(note) : kindLabel}
      amount={formatLineSummary(note)}
      facts={[showsParty && kindLabel, formatReference(note.number), formatDate(note.date)]}
      pill={getStockDocPill(note)}
      onPress={getOpener('stockDocs', note.id)}
    />
  );
}
