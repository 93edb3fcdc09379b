import type {StaffKey} from '../../../dev/company/staff';
import {createId} from '../../../domain/core/ids';
import type {OwnedRecord, StoredRecord} from '../../../domain/core/records';
import type {CommandName, InputOf} from '../../../domain/registry/operations';
import type {CollectionName, RecordOf} from '../../../domain/registry/records';
import type {CompanyModel} from './CompanyModel';

export interface Command {
  caller: StaffKey;
  name: CommandName;
  input: InputOf<CommandName>;
  requestId: string;
}

export interface CommandGenerator {
  /** The relative frequency among the generators that are applicable. */
  weight: number;
  isApplicable: (model: CompanyModel) => boolean;
  generateCommand: (model: CompanyModel) => Command;
}

interface GeneratorOptions<Name extends CommandName, Collection extends CollectionName> {
  weight: number;
  /** 'owner' is the owner of the picked record. */
  caller: StaffKey | 'owner';
  /** The command is built for a random record of this collection that passes `filter`. */
  from: Collection;
  filter?: (record: RecordOf<Collection>, model: CompanyModel) => boolean;
  buildInput: (record: RecordOf<Collection>, model: CompanyModel) => InputOf<Name>;
}

export function defineGenerator<Name extends CommandName, Collection extends CollectionName>(
  name: Name,
  {weight, caller, from, filter = () => true, buildInput}: GeneratorOptions<Name, Collection>,
): CommandGenerator {
  const listCandidates = (model: CompanyModel) =>
    model.listRecords(from).filter(record => filter(record, model));
  return {
    weight,
    isApplicable: model => listCandidates(model).length > 0,
    generateCommand(model) {
      const record = model.random.pickItem(listCandidates(model));
      return {
        caller: caller === 'owner' ? model.getOwner(record as OwnedRecord) : caller,
        name,
        input: buildInput(record, model),
        requestId: createId(),
      };
    },
  };
}

export const REASON = 'Model test';

export const buildNewInput = () => ({id: createId(), version: 0});
export const toIdInput = ({id}: StoredRecord) => ({id});
export const toVersionedInput = ({id, version}: StoredRecord) => ({id, version});
export const toReasonInput = ({id, version}: StoredRecord) => ({id, version, reason: REASON});
