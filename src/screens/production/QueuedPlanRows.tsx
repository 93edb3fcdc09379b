import type {ReactNode} from 'react';
import {useQueuedInputs} from '../../cache/useOutbox';
import {getQueuedPill} from '../../components/base/commonPills';
import {ListRow} from '../../components/blocks/ListRow';
import {formatNumber} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';

/** The draft plans that are saved on this phone and not yet sent. */
export function QueuedPlanRows(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return useQueuedInputs('production.save').map(entry => {
    const {id, version, quantity, dueDate} = entry.input;
    return (
      <ListRow
        key={id}
        title={entry.label}
        amount={formatNumber(quantity)}
        facts={[t('core.dueOn', {date: dueDate})]}
        pill={getQueuedPill(entry)}
        onPress={() => navigation.push('ProductionPlanForm', {id, isNew: version === 0})}
      />
    );
  });
}
