import type {ReactNode} from 'react';
import {SOURCE_DEFINITIONS, type DocumentSource} from '../../../domain/documents/kinds';
import type {MissingDetail} from '../../../domain/documents/missingDetails';
import type {DocumentOptions} from '../../../domain/documents/operations';
import {useCommand} from '../../api/useCommand';
import {Paragraph} from '../../components/blocks/containers';
import {Notice} from '../../components/blocks/Notice';
import {confirmAction} from '../../components/overlays/dialogs';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';

export function MissingDetailsNotice({
  missingDetails,
}: {
  missingDetails: MissingDetail[];
}): ReactNode {
  const t = useTranslate();
  const lines = missingDetails.map(({name, skus}) =>
    t(`documents.missing.${name}`, {
      products:
        skus.length > 1
          ? t('documents.skuAndMore', {sku: skus[0], otherCount: skus.length - 1})
          : skus[0],
    }),
  );
  return (
    lines.length > 0 && <Notice title={t('documents.missingTitle')} detail={lines.join('\n')} />
  );
}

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
