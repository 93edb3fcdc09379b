import {Fragment, type ComponentProps, type ReactNode} from 'react';
import {useQueuedInputs, type QueuedInput} from '../../cache/useOutbox';
import {RowList} from './RowList';

export type QueuedSaveName = 'leads.save' | 'opportunities.save' | 'quotes.save' | 'orders.save';

type QueuedRowListProps<Name extends QueuedSaveName, Row extends {id: string}> = ComponentProps<
  typeof RowList<Row>
> & {
  command: Name;
  renderQueuedRow: (save: QueuedInput<Name>) => ReactNode;
};

/** A RowList that starts with the unsent saves of `command`. Each replaces the stored row of its record. */
export function QueuedRowList<Name extends QueuedSaveName, Row extends {id: string}>({
  command,
  renderQueuedRow,
  source,
  header,
  empty,
  ...listProps
}: QueuedRowListProps<Name, Row>): ReactNode {
  const saves = useQueuedInputs(command);
  const queuedIds = saves.map(save => save.input.id);
  return (
    <RowList
      {...listProps}
      source={{...source, data: source.data?.filter(row => !queuedIds.includes(row.id))}}
      empty={saves.length > 0 ? null : empty}
      header={
        <>
          {header}
          {saves.map(save => (
            <Fragment key={save.input.id}>{renderQueuedRow(save)}</Fragment>
          ))}
        </>
      }
    />
  );
}
