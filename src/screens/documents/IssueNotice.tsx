import type {ReactNode} from 'react';
import {SOURCE_DEFINITIONS, type DocumentSource} from '../../../domain/documents/kinds';
import type {DocumentOptions} from '../../../domain/documents/operations';
import {useCommand} from '../../api/useCommand';
import {Paragraph} from '../../components/blocks/containers';
import {Notice} from '../../components/blocks/Notice';
import {confirmAction} from '../../components/overlays/dialogs';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';

interface IssueNoticeProps extends Pick<DocumentOptions, 'issue'> {
  source: DocumentSource;
}

/** Says which issue will be shared, and offers a new one when its master data was edited. */
export function IssueNotice({source, issue}: IssueNoticeProps): ReactNode {
  const t = useTranslate();
  const {hasAction} = useAccess();
  const issueCommand = useCommand('documents.issue');

  async function reissueDocuments(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('documents.reissueTitle'),
      message: t('documents.reissueHelp'),
      confirmLabel: t('documents.reissue'),
    });
    if (isConfirmed) {
      await issueCommand.run({...source, isReissue: true});
    }
  }

  if (issue?.isOutdated && SOURCE_DEFINITIONS[source.collection].reissueActions.some(hasAction)) {
    return (
      <Notice
        tone="info"
        icon="file-restore-outline"
        title={t('documents.issuedOn', issue)}
        detail={t('documents.outdated')}
        onPress={reissueDocuments}
      />
    );
  }
  return <Paragraph>{issue ? t('documents.issuedOn', issue) : t('documents.notIssued')}</Paragraph>;
}
