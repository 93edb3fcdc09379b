import type {ReactNode} from 'react';
import {sumAmounts} from '../../../domain/core/decimal';
import {calculateTypedTotal} from '../../../domain/quotes/lineInputs';
import {useQueuedInputs} from '../../cache/useOutbox';
import {getQueuedPill} from '../../components/base/commonPills';
import {ListRow} from '../../components/blocks/ListRow';
import {formatMoney} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import type {SaveCommandName} from '../quotes/editor/editorValues';

const EDITOR_SCREENS = {'quotes.save': 'QuoteEditor', 'orders.save': 'OrderEditor'} as const;

/** The quotes or orders that were saved on this phone and have not reached the server. */
export function QueuedSalesRows({command}: {command: SaveCommandName}): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return useQueuedInputs(command).map(({input, label, refusal}) => (
    <ListRow
      key={input.id}
      title={label}
      amount={formatMoney(sumAmounts(input.lines.map(calculateTypedTotal)), input.currency)}
      facts={[t('orders.lineCount', {count: input.lines.length})]}
      pill={getQueuedPill({refusal})}
      onPress={() =>
        navigation.push(EDITOR_SCREENS[command], {id: input.id, isNew: input.version === 0})
      }
    />
  ));
}
