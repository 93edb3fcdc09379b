import {ACTIONS, type Action} from '../access/permissions';
import {idKeys, type IdInput} from '../core/inputs';
import {defineCommand, defineQuery} from '../core/operation';
import type {SavedRecord} from '../core/records';
import {
  createEnumSchema,
  createObjectSchema,
  emailSchema,
  idSchema,
  nameSchema,
} from '../core/schemas';
import type {Invitation, Member, NamedEntry} from './records';

/** `roleId` may name a preset, which becomes a role of the company on first use. */
export type InviteInput = Pick<Invitation, 'email' | 'name' | 'roleId' | 'teamId'>;

export interface ListMembersInput {
  action?: Action;
}

export const companyOperations = {
  'company.invite': defineCommand<InviteInput, SavedRecord>({
    input: createObjectSchema({
      email: emailSchema,
      name: nameSchema,
      roleId: idSchema,
      teamId: idSchema.allow(null),
    }),
    access: {actions: ['administer']},
  }),
  'company.saveTeam': defineCommand<NamedEntry, IdInput>({
    input: createObjectSchema({...idKeys, name: nameSchema}),
    access: {actions: ['administer']},
  }),
  /** Lists active members, optionally only the holders of `action`. */
  'company.listMembers': defineQuery<ListMembersInput, Member[]>({
    input: createObjectSchema({action: createEnumSchema(ACTIONS).optional()}),
    access: {},
  }),
};
