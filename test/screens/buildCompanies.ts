import {loadScreenTargets} from './loadScreenTargets';

/** Runs before the workers start, which would otherwise race to build the same companies. */
export default async function buildCompanies() {
  await loadScreenTargets();
}
