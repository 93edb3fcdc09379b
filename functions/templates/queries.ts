import {pick} from 'es-toolkit';
import {MAX_TEMPLATES, type Template} from '../../domain/templates/records';
import type {Handler} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';

/** Returns the templates of one `kind` and `entity`, or all of them, sorted by name. */
export async function loadTemplates<Kind extends Template['kind']>(
  store: UnitOfWork,
  kind?: Kind,
  entity?: Template['entity'],
): Promise<(Template & {kind: Kind})[]> {
  const templates = await store.query('templates', {
    filters: [
      ['kind', '==', kind],
      ['entity', '==', entity],
    ],
    limit: MAX_TEMPLATES,
  });
  // The query filters by `kind`.
  return templates.sort((a, b) => a.name.localeCompare(b.name)) as (Template & {kind: Kind})[];
}

export const listEmailOptions: Handler<'templates.listEmailOptions'> = async ({store}, {entity}) =>
  (await loadTemplates(store, 'email', entity)).map(template => pick(template, ['id', 'name']));
