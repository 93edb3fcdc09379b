import {pick} from 'es-toolkit';
import {MAX_TEMPLATES, type Template} from '../../domain/templates/records';
import type {Handler} from '../core/serverModule';
import type {UnitOfWork} from '../core/UnitOfWork';

/** Returns the templates of `kind`, optionally of one `entity`, sorted by name. */
export async function loadTemplates<Kind extends Template['kind']>(
  store: UnitOfWork,
  kind: Kind,
  entity?: string,
): Promise<Extract<Template, {kind: Kind}>[]> {
  const templates = await store.query('templates', {
    filters: [
      ['kind', '==', kind],
      ['entity', '==', entity],
    ],
    limit: MAX_TEMPLATES,
  });
  // The query filters by `kind`.
  return templates.sort((a, b) => a.name.localeCompare(b.name)) as Extract<
    Template,
    {kind: Kind}
  >[];
}

export const listEmailOptions: Handler<'templates.listEmailOptions'> = async ({store}, {entity}) =>
  (await loadTemplates(store, 'email', entity)).map(template => pick(template, ['id', 'name']));
