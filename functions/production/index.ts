import type {productionOperations} from '../../domain/production/operations';
import type {ServerModule} from '../core/serverModule';
import {assignWork, keepPlanForStock, reschedulePlan, savePlan} from './editPlan';
import {cancelPlan, closePlanEarly} from './endPlan';
import {inspectBatch} from './inspectBatch';
import {drawExtra, drawMaterials, returnMaterials, spoilMaterials} from './moveMaterials';
import {getBatch, listOutput, listPendingBatches} from './readBatches';
import {getPlan} from './readPlan';
import {getWorkOrder, listWorkOrders} from './readWorkOrders';
import {releasePlan} from './releasePlan';
import {reportOutput} from './reportOutput';
import {reverseInspection} from './reverseInspection';
import {summarizeBatch, summarizePlan, summarizeWorkOrder} from './summarizers';
import {declineTopUp, topUpPlan} from './topUpPlan';
import {handleOrderChange, handlePlanChange} from './triggers';
import {rejectReport, undoReport} from './undoReport';

export const productionServer: ServerModule<typeof productionOperations> = {
  handlers: {
    'production.get': getPlan,
    'production.save': savePlan,
    'production.release': releasePlan,
    'production.reschedule': reschedulePlan,
    'production.assign': assignWork,
    'production.topUp': topUpPlan,
    'production.declineTopUp': declineTopUp,
    'production.keepForStock': keepPlanForStock,
    'production.cancel': cancelPlan,
    'production.closeEarly': closePlanEarly,
    'production.getWorkOrder': getWorkOrder,
    'production.listWorkOrders': listWorkOrders,
    'production.drawMaterials': drawMaterials,
    'production.drawExtra': drawExtra,
    'production.returnMaterials': returnMaterials,
    'production.spoilMaterials': spoilMaterials,
    'production.reportOutput': reportOutput,
    'production.getBatch': getBatch,
    'production.listPendingBatches': listPendingBatches,
    'production.listOutput': listOutput,
    'production.undoReport': undoReport,
    'production.rejectReport': rejectReport,
    'production.inspectBatch': inspectBatch,
    'production.reverseInspection': reverseInspection,
  },
  triggers: {productionPlans: handlePlanChange, orders: handleOrderChange},
  summarizers: {
    productionPlans: summarizePlan,
    workOrders: summarizeWorkOrder,
    batches: summarizeBatch,
  },
};
