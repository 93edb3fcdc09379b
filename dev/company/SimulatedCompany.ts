import dayjs from 'dayjs';
import {isMatch} from 'es-toolkit/compat';
import type {Redacted} from '../../domain/access/hiddenFields';
import type {CreateCompanyInput} from '../../domain/account/operations';
import type {CalendarDate, Timestamp} from '../../domain/core/dates';
import {createId} from '../../domain/core/ids';
import type {ApiReply, ApiRequest} from '../../domain/core/protocol';
import type {InputOf, OperationName, ResultOf} from '../../domain/registry/operations';
import type {CollectionName, RecordOf} from '../../domain/registry/records';
import type {Identity, ServerEnvironment, Usage} from '../../functions/core/environment';
import {handleRequest} from '../../functions/core/pipeline';
import {createReadOnlyStore} from '../../functions/core/readOnlyStore';
import {getCalendarDate} from '../../functions/core/timeZone';
import {getEmulatorEnvironment} from '../server/environment';
import {
  getStaffEmail,
  SALES_TEAM,
  STAFF,
  TEST_PASSWORD,
  type StaffKey,
  type StaffProfile,
} from './staff';

export interface CompanyOptions extends Partial<CreateCompanyInput> {
  emailDomain?: string;
  startTime?: Timestamp;
}

const DEFAULT_SETTINGS: CreateCompanyInput = {
  name: 'Harbor Brake Works',
  founderName: STAFF.admin.name,
  baseCurrency: 'CNY',
  language: 'en',
  timeZone: 'Asia/Shanghai',
};

/** Drives one company on the emulators through the real operation pipeline, with a clock that can be moved. */
export class SimulatedCompany {
  id = '';
  readonly environment: ServerEnvironment;
  /** Runs in this process by default. The benchmark replaces it with the HTTP callable. */
  sendRequest = (identity: Identity | null, request: ApiRequest): Promise<ApiReply> =>
    handleRequest(this.environment, identity, request);
  private readonly identities = new Map<StaffKey, Promise<Identity>>();
  private readonly usage: Usage = {readCount: 0, writeCount: 0};
  private clockOffsetMs = 0;

  private constructor(
    readonly emailDomain: string,
    private readonly settings: CreateCompanyInput,
  ) {
    this.environment = {
      ...getEmulatorEnvironment(),
      getNow: () => Date.now() + this.clockOffsetMs,
      // Staff accounts are created with a password, so they need no mail.
      sendPasswordSetupMail: (email, language) =>
        email.endsWith(`@${emailDomain}`)
          ? Promise.resolve()
          : getEmulatorEnvironment().sendPasswordSetupMail(email, language),
      onUsage: ({readCount, writeCount}) => {
        this.usage.readCount += readCount;
        this.usage.writeCount += writeCount;
      },
    };
  }

  static async create({
    emailDomain = `${createId()}.test`,
    startTime = Date.now(),
    ...settings
  }: CompanyOptions = {}): Promise<SimulatedCompany> {
    const company = new SimulatedCompany(emailDomain, {...DEFAULT_SETTINGS, ...settings});
    company.setTime(startTime);
    const founder = await company.createAccount('admin');
    company.id = (await company.call(founder, 'account.createCompany', company.settings)).companyId;
    company.identities.set(
      'admin',
      Promise.resolve({...founder, companyId: company.id, roleId: 'admin'}),
    );
    return company;
  }

  /** A staff member is invited and joins on first use. */
  async call<Name extends OperationName>(
    caller: StaffKey | Identity | null,
    name: Name,
    input: InputOf<Name>,
    requestId = createId(),
  ): Promise<Redacted<ResultOf<Name>>> {
    const identity = typeof caller === 'string' ? await this.getIdentity(caller) : caller;
    const {result} = await this.sendRequest(identity, {name, input, requestId});
    return result as Redacted<ResultOf<Name>>;
  }

  getIdentity(key: StaffKey): Promise<Identity> {
    const {name, preset, teamId}: StaffProfile = STAFF[key];
    const identity =
      this.identities.get(key) ?? this.addMember(key, {name, roleId: preset, teamId});
    this.identities.set(key, identity);
    return identity;
  }

  async getUserId(key: StaffKey): Promise<string> {
    return (await this.getIdentity(key)).userId;
  }

  /** Creates a verified account with TEST_PASSWORD that belongs to no company. */
  async createAccount(key: string): Promise<Identity> {
    const email = getStaffEmail(key, this.emailDomain);
    const {uid} = await this.environment.auth.createUser({
      email,
      password: TEST_PASSWORD,
      emailVerified: true,
    });
    return {userId: uid, email, isEmailVerified: true};
  }

  async addMember(
    key: string,
    {name, roleId, teamId}: {name: string; roleId: string; teamId?: string},
  ): Promise<Identity> {
    const account = await this.createAccount(key);
    if (teamId === SALES_TEAM.id) {
      await this.call('admin', 'company.saveTeam', SALES_TEAM);
    }
    const invitation = await this.call('admin', 'company.invite', {
      email: account.email,
      name,
      roleId,
      teamId: teamId ?? null,
    });
    await this.call(account, 'account.acceptInvitation', {
      companyId: this.id,
      invitationId: invitation.id,
    });
    return {...account, companyId: this.id, roleId};
  }

  /** Reads a stored record, bypassing access checks. */
  readRecord<Name extends CollectionName>(collection: Name, id: string): Promise<RecordOf<Name>> {
    return createReadOnlyStore(this.environment, this.id).get(collection, id);
  }

  /** Reads stored records, oldest first, bypassing access checks. Filters in memory, so it needs no index. */
  async readRecords<Name extends CollectionName>(
    collection: Name,
    equalFields: Partial<RecordOf<Name>> = {},
  ): Promise<RecordOf<Name>[]> {
    const records = await createReadOnlyStore(this.environment, this.id).query(collection, {});
    return records
      .filter(record => isMatch(record, equalFields))
      .sort((a, b) => a.createdAt - b.createdAt);
  }

  /** Returns the `id` and current `version` that a versioned command takes. */
  async readVersion(
    collection: CollectionName,
    id: string,
  ): Promise<{id: string; version: number}> {
    return {id, version: (await this.readRecord(collection, id)).version};
  }

  /** The clock keeps running from `time`. */
  setTime(time: Timestamp): void {
    this.clockOffsetMs = time - Date.now();
  }

  /** Sets the clock `dayCount` days before the real time. */
  setDaysAgo(dayCount: number): void {
    this.setTime(dayjs().subtract(dayCount, 'day').valueOf());
  }

  getToday(): CalendarDate {
    return getCalendarDate(this.environment.getNow(), this.settings.timeZone);
  }

  /** Counts the billable reads and writes of `work`. Its callers must have joined already. */
  async measureUsage(work: () => Promise<unknown>): Promise<Usage> {
    const before = {...this.usage};
    await work();
    return {
      readCount: this.usage.readCount - before.readCount,
      writeCount: this.usage.writeCount - before.writeCount,
    };
  }
}
