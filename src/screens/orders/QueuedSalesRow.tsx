import type {ReactNode} from 'react';
import {sumAmounts} from '../../../domain/core/decimal';
import {calculateTypedTotal} from '../../../domain/quotes/lineInputs';
import type {QueuedInput} from '../../cache/useOutbox';
import {getQueuedPill} from '../../components/base/commonPills';
import {ListRow} from '../../components/blocks/ListRow';
import {formatMoney} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import type {SaveCommandName} from '../quotes/editor/editorValues';

interface QueuedSalesRowProps {
  save: QueuedInput<SaveCommandName>;
  editorScreen: 'QuoteEditor' | 'OrderEditor';
}

/** A quote or order that was saved on this phone and has not reached the server. */
export function QueuedSalesRow({
  save: {input, label, refusal},
  editorScreen,
}: QueuedSalesRowProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={label}
      amount={formatMoney(sumAmounts(input.lines.map(calculateTypedTotal)), input.currency)}
      facts={[t('orders.lineCount', {count: input.lines.length})]}
      pill={getQueuedPill({refusal})}
      onPress={() => navigation.push(editorScreen, {id: input.id, isNew: input.version === 0})}
    />
  );
}
