import type {Company} from '../company/records';
import {emptyInputSchema, type EmptyInput} from '../core/inputs';
import {LANGUAGES} from '../core/languages';
import {defineAccountOperation} from '../core/operation';
import {
  createEnumSchema,
  createObjectSchema,
  currencySchema,
  idSchema,
  nameSchema,
} from '../core/schemas';

export interface CreateCompanyInput extends Pick<
  Company,
  'name' | 'baseCurrency' | 'language' | 'timeZone'
> {
  founderName: string;
}

export interface AcceptInvitationInput {
  companyId: string;
  invitationId: string;
}

export interface InvitationOffer extends AcceptInvitationInput {
  companyName: string;
}

export interface Membership {
  companyId: string;
}

export interface AccountStatus {
  companyId: string | null;
  /** Empty until the email address is verified. */
  invitations: InvitationOffer[];
  /** True when an invitation waits for the mailed link to be opened. */
  needsVerification: boolean;
}

export const accountOperations = {
  'account.ping': defineAccountOperation<EmptyInput, null>(emptyInputSchema),
  /** Also repairs the custom claims, so a founder whose first call was interrupted gets in. */
  'account.getStatus': defineAccountOperation<EmptyInput, AccountStatus>(emptyInputSchema),
  'account.createCompany': defineAccountOperation<CreateCompanyInput, Membership>(
    createObjectSchema({
      name: nameSchema,
      founderName: nameSchema,
      baseCurrency: currencySchema,
      language: createEnumSchema(LANGUAGES),
      timeZone: nameSchema,
    }),
  ),
  'account.acceptInvitation': defineAccountOperation<AcceptInvitationInput, Membership>(
    createObjectSchema({companyId: idSchema, invitationId: idSchema}),
  ),
  'account.listTimeZones': defineAccountOperation<EmptyInput, TimeZoneEntry[]>(emptyInputSchema),
};

export interface TimeZoneEntry {
  /** An IANA name, such as "Asia/Shanghai". */
  id: string;
  names: Record<(typeof LANGUAGES)[number], string>;
}
