import type {templatesOperations} from '../../domain/templates/operations';
import type {ServerModule} from '../core/serverModule';
import {deleteTemplate, saveColumnTemplate, saveEmailTemplate} from './commands';
import {listEmailOptions, loadTemplates} from './queries';

export const templatesServer: ServerModule<typeof templatesOperations> = {
  handlers: {
    'templates.list': async ({store}, {kind}) =>
      (await loadTemplates(store)).filter(template => !kind || template.kind === kind),
    'templates.get': ({store}, {id}) => store.get('templates', id),
    'templates.listEmailOptions': listEmailOptions,
    'templates.listColumnOptions': ({store}, {kind, entity}) => loadTemplates(store, kind, entity),
    'templates.saveEmail': saveEmailTemplate,
    'templates.saveColumns': saveColumnTemplate,
    'templates.delete': deleteTemplate,
  },
};
