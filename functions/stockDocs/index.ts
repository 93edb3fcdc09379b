import type {stockDocsOperations} from '../../domain/stockDocs/operations';
import type {ServerModule} from '../core/serverModule';
import {resendStockDoc, withdrawStockDoc} from './corrections';
import {approveStockDoc, rejectStockDoc, reverseStockDoc} from './decisions';
import {getStockDoc, listStockDocs, summarizeStockDoc} from './queries';

export const stockDocsServer: ServerModule<typeof stockDocsOperations> = {
  handlers: {
    'stockDocs.list': listStockDocs,
    'stockDocs.get': getStockDoc,
    'stockDocs.approve': approveStockDoc,
    'stockDocs.reject': rejectStockDoc,
    'stockDocs.reverse': reverseStockDoc,
    'stockDocs.resend': resendStockDoc,
    'stockDocs.withdraw': withdrawStockDoc,
  },
  summarizers: {stockDocs: summarizeStockDoc},
};
