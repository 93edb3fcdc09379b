import {differenceBy, pick} from 'es-toolkit';
import {AppError} from '../../domain/core/errors';
import {toSavedRecord} from '../../domain/core/records';
import {WORKSHOP_ID, type WorkCenter} from '../../domain/routes/records';
import type {VersionedWorkshop} from '../../domain/routes/schemas';
import {getDefaultWorkshopSettings} from '../../domain/routes/workshopDefaults';
import type {CompanyContext} from '../core/context';
import type {Handler} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';

/** Returns the defaults, with `version` 0, until the settings are first saved. */
export async function loadWorkshop({store, company}: CompanyContext): Promise<VersionedWorkshop> {
  const workshop = await store.find('workshops', WORKSHOP_ID);
  return workshop
    ? pick(workshop, ['id', 'version', 'workCenters', 'workingWeekdays', 'defectReasons'])
    : {id: WORKSHOP_ID, version: 0, ...getDefaultWorkshopSettings(company.language)};
}

async function assertWorkCenterUnused(store: UnitOfWork, {id, name}: WorkCenter): Promise<void> {
  const [route] = await store.query('routes', {
    filters: [['workCenterIds', 'array-contains', id]],
    limit: 1,
  });
  if (route) {
    throw new AppError('routes.workCenterInUse', {name, sku: route.sku});
  }
}

export const saveWorkshop: Handler<'routes.saveWorkshop'> = async (
  context,
  {id, version, ...settings},
) => {
  const {store} = context;
  const {workCenters} = await loadWorkshop(context);
  const removedCenters = differenceBy(workCenters, settings.workCenters, center => center.id);
  await Promise.all(removedCenters.map(center => assertWorkCenterUnused(store, center)));
  return toSavedRecord(
    version === 0
      ? store.create('workshops', {id, ...settings})
      : store.update('workshops', id, settings),
  );
};
