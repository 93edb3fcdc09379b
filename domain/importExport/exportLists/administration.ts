import type {Role} from '../../company/records';
import {defineList, defineUnpagedList} from './defineList';

/** A role without a name of its own returns its preset, which the app translates. */
function getRoleNameOrPreset(
  roles: readonly Pick<Role, 'id' | 'name' | 'preset'>[],
  roleId: string,
): string | null {
  const role = roles.find(({id}) => id === roleId);
  return role ? role.name || role.preset : null;
}

export const ADMINISTRATION_LISTS = {
  tasks: defineList(['tasks.list'], ['type', 'reference', 'title', 'assignee', 'dueDate'], row => ({
    title: row.record?.summary.title,
  })),
  users: defineUnpagedList(
    'company.getPeople',
    ['userName', 'email', 'role', 'teamId', 'status'],
    ({users, invitations, roles}) =>
      [
        ...users.map(user => ({...user, status: user.isActive ? 'active' : 'deactivated'})),
        ...invitations.map(invitation => ({
          ...invitation,
          status: invitation.isExpired ? 'expired' : 'invited',
        })),
      ].map(person => ({
        ...person,
        userName: person.name,
        role: getRoleNameOrPreset(roles, person.roleId),
      })),
  ),
  templates: defineUnpagedList(
    'templates.list',
    ['name', 'kind', 'entity', 'headings', 'subject', 'body'],
    templates =>
      templates.map(template =>
        template.kind === 'email'
          ? {...template, headings: null}
          : {
              ...template,
              headings: template.columns.map(column => column.heading).join('\n'),
              subject: null,
              body: null,
            },
      ),
  ),
};
