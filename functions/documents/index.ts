import type {documentsOperations} from '../../domain/documents/operations';
import type {ServerModule} from '../core/serverModule';
import {getDocumentOptions, issueDocuments} from './issues';
import {renderDocument, renderStatement} from './render';

export const documentsServer: ServerModule<typeof documentsOperations> = {
  handlers: {
    'documents.getOptions': getDocumentOptions,
    'documents.issue': issueDocuments,
    'documents.render': renderDocument,
    'documents.renderStatement': renderStatement,
  },
};
