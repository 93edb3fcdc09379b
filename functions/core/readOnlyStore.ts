import {CompanyDatabase} from './CompanyDatabase';
import type {ServerEnvironment} from './environment';
import {UnitOfWork} from './UnitOfWork';

export function createReadOnlyStore(environment: ServerEnvironment, companyId: string): UnitOfWork {
  return new UnitOfWork(new CompanyDatabase(environment, companyId), environment.getNow());
}
