import {compact, groupBy, uniqBy} from 'es-toolkit';
import {AppError} from '../../../domain/core/errors';
import {createId} from '../../../domain/core/ids';
import type {Language} from '../../../domain/core/languages';
import {normalizeSearchText} from '../../../domain/core/searchText';
import type {ImportValues} from '../../../domain/importExport/importValues';
import {getSkuKey} from '../../../domain/products/productFields';
import {ROUTE_LIMITS} from '../../../domain/routes/limits';
import type {RouteStepInput} from '../../../domain/routes/schemas';
import type {Context} from '../../core/context';
import {findProductIdsBySku} from '../../products/skuIndex';
import {saveRoute} from '../../routes/saveRoute';
import {toProblem} from '../problems';
import type {Importer, RowOutcome} from './importer';

type BomValues = ImportValues['bomLines'];

interface ResolvedLine extends BomValues {
  assemblyId: string;
  productId: string;
}

const DEFAULT_STEP_NAMES: Record<Language, string> = {en: 'Assembly', zh: '装配'};

function findStep(steps: readonly RouteStepInput[], stepName: string | undefined): RouteStepInput {
  const step = steps.find(
    ({name}) =>
      stepName === undefined || normalizeSearchText(name) === normalizeSearchText(stepName),
  );
  if (!step) {
    throw new AppError('importExport.unknownStep', {
      name: stepName ?? '',
      names: steps.map(({name}) => name).join(', '),
    });
  }
  return step;
}

/** Throws when the row names an unknown product or step, or a line that the route already has. */
async function resolveLine({store}: Context, row: BomValues): Promise<ResolvedLine> {
  const [assemblyId, productId] = await findProductIdsBySku(store, [
    row.assemblySku,
    row.componentSku,
  ]);
  if (!assemblyId || !productId) {
    throw new AppError('importExport.unknownSku', {
      sku: assemblyId ? row.componentSku : row.assemblySku,
    });
  }
  const route = await store.find('routes', assemblyId);
  const stepId = route && findStep(route.steps, row.stepName).id;
  if (
    route?.bom.some(
      line => line.productId === productId && (!row.stepName || line.stepId === stepId),
    )
  ) {
    throw new AppError('importExport.alreadyExists');
  }
  return {...row, assemblyId, productId};
}

/** A product without a route gets the steps that its rows name, in their order. */
function buildSteps(lines: readonly ResolvedLine[], language: Language): RouteStepInput[] {
  const names = uniqBy(compact(lines.map(line => line.stepName)), normalizeSearchText);
  return (names.length > 0 ? names : [DEFAULT_STEP_NAMES[language]]).map(name => ({
    id: createId(),
    name,
    workCenterId: null,
    minutesPerUnit: '0',
    instructions: '',
    needsInspection: true,
    aql: null,
    checks: [],
  }));
}

async function addLinesToRoute(
  context: Context,
  id: string,
  lines: readonly ResolvedLine[],
): Promise<null> {
  const route = await context.store.find('routes', id);
  const steps = route?.steps ?? buildSteps(lines, context.company.language);
  const bom = [
    ...(route?.bom ?? []),
    ...lines.map(({productId, quantityPerUnit, stepName}) => ({
      id: createId(),
      productId,
      quantityPerUnit,
      stepId: findStep(steps, stepName).id,
    })),
  ];
  if (bom.length > ROUTE_LIMITS.bomLines || steps.length > ROUTE_LIMITS.steps) {
    throw new AppError('importExport.routeTooLarge', {
      lineLimit: ROUTE_LIMITS.bomLines,
      stepLimit: ROUTE_LIMITS.steps,
    });
  }
  await saveRoute(context, {id, version: route?.version ?? 0, steps, bom});
  return null;
}

/** Returns a function that saves an assembly once, after its components, so that it sees any cycle through them. */
function createAssemblySaver(
  context: Context,
  lines: readonly ResolvedLine[],
): (id: string) => Promise<RowOutcome> {
  const linesByAssembly = new Map(Object.entries(groupBy(lines, line => line.assemblyId)));
  const outcomes = new Map<string, Promise<RowOutcome>>();

  return async function saveAssembly(id): Promise<RowOutcome> {
    const assemblyLines = linesByAssembly.get(id);
    if (assemblyLines) {
      // Deleting the entry ends the recursion in a cycle.
      linesByAssembly.delete(id);
      const components = Promise.all(assemblyLines.map(line => saveAssembly(line.productId)));
      outcomes.set(
        id,
        components.then(() => addLinesToRoute(context, id, assemblyLines)).catch(toProblem),
      );
    }
    return outcomes.get(id) ?? null;
  };
}

export const bomLineImporter: Importer<BomValues> = {
  getKey: ({assemblySku, componentSku, stepName = ''}) =>
    JSON.stringify([
      getSkuKey(assemblySku),
      getSkuKey(componentSku),
      normalizeSearchText(stepName),
    ]),

  getGroupKey: ({assemblySku}) => getSkuKey(assemblySku),

  async writeRows(context, rows) {
    const results = await Promise.all(rows.map(row => resolveLine(context, row).catch(toProblem)));
    const saveAssembly = createAssemblySaver(
      context,
      results.filter(result => 'assemblyId' in result),
    );
    return Promise.all(
      results.map(result => ('assemblyId' in result ? saveAssembly(result.assemblyId) : result)),
    );
  },
};
