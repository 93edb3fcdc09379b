import Joi from 'joi';
import {HIDEABLE_FIELDS} from '../access/hiddenFields';
import {ACTIONS, MODULES, SCOPES, type Action, type Permissions} from '../access/permissions';
import {PRESET_NAMES} from '../access/presets';
import {
  emptyInputSchema,
  idInputSchema,
  idKeys,
  versionedInputSchema,
  versionedKeys,
  type EmptyInput,
  type IdInput,
  type VersionedInput,
} from '../core/inputs';
import {LIMITS} from '../core/limits';
import {defineCommand, defineQuery, type AccessRule} from '../core/operation';
import type {SavedRecord} from '../core/records';
import {
  createArraySchema,
  createEnumSchema,
  createObjectSchema,
  emailSchema,
  idSchema,
  nameSchema,
} from '../core/schemas';
import type {Invitation, Member, NamedEntry, Role, User} from './records';

/** `roleId` may name a preset, which becomes a role of the company on first use. */
export type MemberFields = Pick<User, 'name' | 'roleId' | 'teamId'>;

export type InviteInput = MemberFields & Pick<Invitation, 'email'>;

export type SaveRoleInput = VersionedInput & Permissions & Pick<Role, 'name'>;

export interface SaveTeamInput extends NamedEntry {
  /** Replaces the team's members, who leave any other team. When omitted they are unchanged. */
  memberIds?: string[];
}

export interface ListMembersInput {
  action?: Action;
}

export interface HandOverInput extends IdInput {
  successorId: string;
}

export interface People {
  users: User[];
  /** The pending ones, including those that have expired. */
  invitations: (Invitation & {isExpired: boolean})[];
  roles: Role[];
}

export interface MemberDetail {
  user: User;
  roles: Role[];
  /** The records that the user owns or shares, and the open tasks addressed to them by name. */
  recordCount: number;
  taskCount: number;
}

const memberKeys = {name: nameSchema, roleId: idSchema, teamId: idSchema.allow(null)};

const ADMIN_ACCESS: AccessRule = {actions: ['administer']};
const USER_ACCESS: AccessRule = {
  ...ADMIN_ACCESS,
  target: {collection: 'users', relation: 'viewer'},
};

export const peopleOperations = {
  'company.getPeople': defineQuery<EmptyInput, People>({
    input: emptyInputSchema,
    access: ADMIN_ACCESS,
  }),
  /** Lists active members, optionally only the holders of `action`. */
  'company.listMembers': defineQuery<ListMembersInput, Member[]>({
    input: createObjectSchema({action: createEnumSchema(ACTIONS).optional()}),
    access: {},
  }),
  'company.invite': defineCommand<InviteInput, SavedRecord>({
    input: createObjectSchema({...memberKeys, email: emailSchema}),
    access: ADMIN_ACCESS,
  }),
  'company.withdrawInvitation': defineCommand<VersionedInput, SavedRecord>({
    input: versionedInputSchema,
    access: {...ADMIN_ACCESS, target: {collection: 'invitations', relation: 'viewer'}},
  }),
  'company.getMember': defineQuery<IdInput, MemberDetail>({
    input: idInputSchema,
    access: USER_ACCESS,
  }),
  'company.saveMember': defineCommand<VersionedInput & MemberFields, SavedRecord>({
    input: createObjectSchema({...versionedKeys, ...memberKeys}),
    access: USER_ACCESS,
  }),
  'company.deactivateMember': defineCommand<VersionedInput, SavedRecord>({
    input: versionedInputSchema,
    access: USER_ACCESS,
  }),
  'company.reactivateMember': defineCommand<VersionedInput, SavedRecord>({
    input: versionedInputSchema,
    access: USER_ACCESS,
  }),
  /** Moves one batch of the user's records and tasks. Repeat it until `isComplete`. */
  'company.handOver': defineCommand<HandOverInput, {isComplete: boolean}>({
    input: createObjectSchema({...idKeys, successorId: idSchema}),
    access: USER_ACCESS,
  }),
  'company.saveTeam': defineCommand<SaveTeamInput, IdInput>({
    input: createObjectSchema({
      ...idKeys,
      name: nameSchema,
      memberIds: createArraySchema(idSchema, LIMITS.teamMembers).unique().optional(),
    }),
    access: ADMIN_ACCESS,
  }),
  'company.deleteTeam': defineCommand<IdInput, null>({input: idInputSchema, access: ADMIN_ACCESS}),
  /** With a preset's name as `id`, an empty `name` keeps the preset's translated name. */
  'company.saveRole': defineCommand<SaveRoleInput, SavedRecord>({
    input: createObjectSchema({
      ...versionedKeys,
      name: nameSchema.when('id', {is: createEnumSchema(PRESET_NAMES), then: Joi.allow('')}),
      modules: Joi.object().pattern(createEnumSchema(MODULES), createEnumSchema(SCOPES).optional()),
      actions: createArraySchema(createEnumSchema(ACTIONS), ACTIONS.length).unique(),
      hiddenFields: createArraySchema(
        createEnumSchema(HIDEABLE_FIELDS),
        HIDEABLE_FIELDS.length,
      ).unique(),
    }),
    access: {
      ...ADMIN_ACCESS,
      target: {collection: 'roles', relation: 'viewer', allowsCreate: true},
    },
  }),
  'company.deleteRole': defineCommand<VersionedInput, null>({
    input: versionedInputSchema,
    access: {...ADMIN_ACCESS, target: {collection: 'roles', relation: 'viewer'}},
  }),
};
