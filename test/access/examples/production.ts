import {buildRouteInput} from '../../../dev/scenarios/routes';
import {WORKSHOP_ID} from '../../../domain/routes/records';
import type {Fixture} from '../support/fixture';
import {DEFECT_REASON, WORK_CENTER} from '../support/fixtureRecords';
import {
  defineExample,
  IN_MAIN_WAREHOUSE,
  NEW_RECORD,
  PLAN_VIEWERS,
  PLANNERS,
  PRODUCTION_STAFF,
  WITH_REASON,
  WORKERS,
} from './example';

function buildPlanFields({assembly, today}: Fixture) {
  return {...IN_MAIN_WAREHOUSE, productId: assembly.id, quantity: 20, dueDate: today};
}

function buildMaterialsInput({workOrder, materialId}: Fixture) {
  return {...WITH_REASON, id: workOrder.id, lines: [{materialId, quantity: 1}]};
}

const ROUTE_EXAMPLES = [
  defineExample('routes.list', PRODUCTION_STAFF, () => ({})),
  defineExample('routes.get', PRODUCTION_STAFF, ({assembly}) => ({id: assembly.id})),
  defineExample('routes.save', PLANNERS, ({part, component}) =>
    buildRouteInput(part.id, {
      steps: [
        {
          workCenterId: WORK_CENTER.id,
          checks: [
            {id: 'width', name: 'Width', kind: 'measure', min: '9', max: '11', unitLabel: 'mm'},
          ],
        },
      ],
      bom: [{productId: component.id, quantityPerUnit: 2}],
    }),
  ),
  defineExample('routes.remove', PLANNERS, ({unusedRoute}) => unusedRoute),
  defineExample('routes.getWorkshop', PRODUCTION_STAFF, () => ({})),
  defineExample('routes.saveWorkshop', PLANNERS, () => ({
    id: WORKSHOP_ID,
    version: 1,
    workCenters: [WORK_CENTER],
    workingWeekdays: [1],
    defectReasons: [DEFECT_REASON],
  })),
];

const PLANNING_EXAMPLES = [
  defineExample('planning.getBoard', PRODUCTION_STAFF, () => ({})),
  defineExample('planning.listPlans', PRODUCTION_STAFF, () => ({})),
  defineExample('planning.listDemand', PLANNERS, () => ({})),
  defineExample('planning.planDemand', PLANNERS, ({shortShipment, unplannedAssembly}) => ({
    shippingPlanId: shortShipment.id,
    productId: unplannedAssembly.id,
  })),
  defineExample('planning.getRequirements', PLAN_VIEWERS, ({draftPlan}) => ({id: draftPlan.id})),
  defineExample('planning.coverShortages', PLANNERS, ({draftPlan}) => ({id: draftPlan.id})),
];

const PLAN_EXAMPLES = [
  defineExample('production.get', PLAN_VIEWERS, ({planWithScrap}) => ({id: planWithScrap.id})),
  defineExample(
    'production.save',
    PLANNERS,
    fixture => ({...NEW_RECORD, ...buildPlanFields(fixture)}),
    'new',
  ),
  defineExample('production.save', ['planner'], fixture => ({
    ...fixture.draftPlan,
    ...buildPlanFields(fixture),
  })),
  defineExample('production.release', PLANNERS, ({draftPlan}) => draftPlan),
  defineExample('production.reschedule', ['planner'], ({runningPlan, today}) => ({
    ...runningPlan,
    dueDate: today,
  })),
  defineExample('production.assign', PLANNERS, ({runningPlan, members}) => ({
    id: runningPlan.id,
    stepIndex: 0,
    assigneeId: members.admin.userId,
  })),
  defineExample('production.topUp', PLANNERS, ({planWithScrap}) => planWithScrap),
  defineExample('production.declineTopUp', PLANNERS, ({planWithScrap}) => ({
    ...planWithScrap,
    ...WITH_REASON,
  })),
  defineExample('production.keepForStock', PLANNERS, ({unneededPlan}) => unneededPlan),
  defineExample('production.cancel', PLANNERS, ({draftPlan}) => ({...draftPlan, ...WITH_REASON})),
  defineExample('production.closeEarly', PLANNERS, ({runningPlan}) => ({
    ...runningPlan,
    ...WITH_REASON,
    leftovers: 'return',
  })),
];

const WORK_EXAMPLES = [
  defineExample('production.getWorkOrder', PRODUCTION_STAFF, ({workOrder}) => ({id: workOrder.id})),
  defineExample('production.listWorkOrders', PRODUCTION_STAFF, () => ({queue: 'ready'})),
  defineExample('production.drawMaterials', WORKERS, ({workOrder}) => ({
    id: workOrder.id,
    quantity: 1,
  })),
  defineExample('production.drawExtra', WORKERS, buildMaterialsInput),
  defineExample('production.spoilMaterials', WORKERS, buildMaterialsInput),
  defineExample('production.returnMaterials', WORKERS, buildMaterialsInput),
  defineExample('production.reportOutput', WORKERS, ({workOrder}) => ({
    id: workOrder.id,
    quantity: 1,
    isRework: false,
  })),
  defineExample('production.getBatch', PRODUCTION_STAFF, ({pendingBatch}) => ({
    id: pendingBatch.id,
  })),
  defineExample('production.listPendingBatches', PRODUCTION_STAFF, () => ({})),
  defineExample('production.listOutput', PRODUCTION_STAFF, ({period}) => ({period})),
  defineExample('production.undoReport', ['worker'], ({pendingBatch}) => pendingBatch),
  defineExample('production.inspectBatch', ['admin', 'inspector'], ({pendingBatch}) => ({
    ...pendingBatch,
    passedQuantity: 1,
    failedQuantity: 1,
    defects: [{reason: DEFECT_REASON, quantity: 1, disposition: 'rework'}],
    checkResults: [],
    isFullyChecked: true,
  })),
  defineExample('production.rejectReport', ['admin', 'planner', 'inspector'], ({pendingBatch}) => ({
    ...pendingBatch,
    ...WITH_REASON,
  })),
  defineExample('production.reverseInspection', ['admin', 'inspector'], ({receivedBatch}) => ({
    ...receivedBatch,
    ...WITH_REASON,
  })),
];

const QUALITY_EXAMPLES = [
  defineExample('quality.getReport', PRODUCTION_STAFF, ({period}) => ({period})),
  defineExample('quality.listInspections', PRODUCTION_STAFF, ({period}) => ({period})),
  defineExample('quality.getShopFloorReport', PRODUCTION_STAFF, ({period}) => ({period})),
  defineExample('quality.listFinishedPlans', PRODUCTION_STAFF, ({assembly}) => ({id: assembly.id})),
  defineExample('quality.getPlanLots', PLAN_VIEWERS, ({planWithScrap}) => ({id: planWithScrap.id})),
  defineExample(
    'quality.traceLot',
    [...PRODUCTION_STAFF, 'warehouseClerk', 'buyer'],
    ({assembly, producedLot}) => ({productId: assembly.id, lotId: producedLot.id}),
  ),
];

export const PRODUCTION_EXAMPLES = [
  ...ROUTE_EXAMPLES,
  ...PLANNING_EXAMPLES,
  ...PLAN_EXAMPLES,
  ...WORK_EXAMPLES,
  ...QUALITY_EXAMPLES,
];
