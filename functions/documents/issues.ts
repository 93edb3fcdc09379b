import {isEqual} from 'es-toolkit';
import {hasAction} from '../../domain/access/permissions';
import {AppError} from '../../domain/core/errors';
import type {Language} from '../../domain/core/languages';
import {SOURCE_DEFINITIONS, type DocumentSource} from '../../domain/documents/kinds';
import {findMissingDetails} from '../../domain/documents/missingDetails';
import type {DocumentIssue, MasterData, SourceContent} from '../../domain/documents/records';
import {addHistory} from '../activity/history';
import type {Context} from '../core/context';
import type {Handler} from '../core/serverModule';
import {loadMasterData, omitHiddenContact} from './masterData';
import {loadSource, type LoadedSource} from './sources';

function getIssueId({collection, id}: DocumentSource): string {
  return `${id}_${collection}`;
}

export async function loadSourceWithIssue(
  context: Context,
  source: DocumentSource,
): Promise<LoadedSource & {latestIssue: DocumentIssue | undefined}> {
  const [loadedSource, latestIssue] = await Promise.all([
    loadSource(context, source),
    context.store.find('documentIssues', getIssueId(source)),
  ]);
  return {...loadedSource, latestIssue};
}

function proposeLanguage(
  {company}: Context,
  {party}: SourceContent,
  {counterparty}: MasterData,
): Language {
  if (counterparty.country === null && party.collection === 'suppliers') {
    return company.language;
  }
  return counterparty.country === 'CN' ? 'zh' : 'en';
}

export const getDocumentOptions: Handler<'documents.getOptions'> = async (context, source) => {
  const {content, allowedKinds, latestIssue} = await loadSourceWithIssue(context, source);
  const currentData = await loadMasterData(context, content);
  const issue = latestIssue && isEqual(latestIssue.content, content) ? latestIssue : null;
  const masterData = issue?.masterData ?? currentData;
  return {
    documents: allowedKinds.map(kind => ({
      kind,
      missingDetails: findMissingDetails(kind, {content, masterData}),
    })),
    party: content.party,
    language: proposeLanguage(context, content, currentData),
    recipient:
      omitHiddenContact(context, content.party, currentData.counterparty).contact?.email ?? '',
    issue: issue && {
      issueNumber: issue.issueNumber,
      issueDate: issue.issueDate,
      isOutdated: !isEqual(masterData, currentData),
    },
  };
};

async function copyLogo({store}: Context, key: string): Promise<void> {
  const [copy, blob] = await Promise.all([
    store.find('documentLogos', key),
    store.find('mediaBlobs', key),
  ]);
  // A MediaStore that keeps its files on the phone has no blob.
  if (blob && !copy) {
    store.create('documentLogos', {id: key, contentType: blob.contentType, base64: blob.base64});
  }
}

export const issueDocuments: Handler<'documents.issue'> = async (
  context,
  {isReissue, ...source},
) => {
  if (
    isReissue &&
    !hasAction(context.role, ...SOURCE_DEFINITIONS[source.collection].reissueActions)
  ) {
    throw new AppError('core.forbidden');
  }
  const {content, latestIssue} = await loadSourceWithIssue(context, source);
  if (latestIssue && !isReissue && isEqual(latestIssue.content, content)) {
    return {issueNumber: latestIssue.issueNumber};
  }

  const masterData = await loadMasterData(context, content);
  if (masterData.issuer.logoKey) {
    await copyLogo(context, masterData.issuer.logoKey);
  }
  const issueNumber = (latestIssue?.issueNumber ?? 0) + 1;
  context.store.create('documentIssues', {
    id: getIssueId(source),
    issueNumber,
    issueDate: context.today,
    content,
    masterData,
  });
  addHistory(context, source.collection, source.id, 'documents.issued', {issueNumber});
  return {issueNumber};
};
