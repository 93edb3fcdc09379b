import {Fragment, type ReactNode} from 'react';
import type {PagedRows} from '../../api/usePagedQuery';
import {useTranslate} from '../../locales/i18n';
import {Button} from '../base/Button';
import {Paragraph} from '../blocks/containers';
import {QueryView} from './QueryView';

interface PagedSectionProps<Row> {
  source: PagedRows<Row>;
  renderRow: (row: Row) => ReactNode;
  emptyMessage: string;
}

/** Paged rows inside a ScrollBody, with a button for the next page. */
export function PagedSection<Row extends {id: string}>({
  source,
  renderRow,
  emptyMessage,
}: PagedSectionProps<Row>): ReactNode {
  const t = useTranslate();
  return (
    <QueryView query={source}>
      {rows => (
        <>
          {rows.map(row => (
            <Fragment key={row.id}>{renderRow(row)}</Fragment>
          ))}
          {rows.length === 0 && <Paragraph>{emptyMessage}</Paragraph>}
          {source.hasNextPage && (
            <Button variant="link" label={t('core.showMore')} onPress={source.loadNextPage} />
          )}
        </>
      )}
    </QueryView>
  );
}
