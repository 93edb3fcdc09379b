import type {ReactNode} from 'react';
import {getEntryName} from '../../../domain/company/directory';
import type {RecordLink} from '../../../domain/registry/records';
import {usePagedQuery} from '../../api/usePagedQuery';
import {describeHistoryEntry} from '../../locales/describe';
import {formatDateTime} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';
import {Button} from '../base/Button';
import {Paragraph} from '../blocks/containers';
import {ListRow} from '../blocks/ListRow';
import {QueryView} from '../states/QueryView';

/** Who did what to a record. Makes its own call, so mount it only while its segment is selected. */
export function HistoryList({collection, id}: RecordLink): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const history = usePagedQuery('activity.listHistory', {collection, id});
  return (
    <QueryView query={history}>
      {entries => (
        <>
          {entries.map(entry => (
            <ListRow
              key={entry.id}
              title={describeHistoryEntry(entry)}
              facts={[formatDateTime(entry.createdAt), getEntryName(company.members, entry.byId)]}
            />
          ))}
          {entries.length === 0 && <Paragraph>{t('core.noHistory')}</Paragraph>}
          {history.hasNextPage && (
            <Button variant="link" label={t('core.showMore')} onPress={history.loadNextPage} />
          )}
        </>
      )}
    </QueryView>
  );
}
