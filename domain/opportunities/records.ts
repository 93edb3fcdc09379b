import type {OwnedRecord, RecordDefinitions} from '../core/records';

export interface Opportunity extends OwnedRecord {
  customerId: string;
  status: 'open' | 'won' | 'lost';
}

export interface OpportunitiesRecords {
  opportunities: Opportunity;
}

export const opportunitiesRecords: RecordDefinitions<OpportunitiesRecords> = {
  opportunities: {modules: ['opportunities'], isScoped: true},
};
