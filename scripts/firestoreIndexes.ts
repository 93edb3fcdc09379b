import {execFileSync} from 'node:child_process';
import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {differenceWith, isEqual} from 'es-toolkit';
import {PROJECT_ID} from '../dev/emulators/address';
import {COLLECTION_NAMES, getRecordDefinition} from '../domain/registry/records';

const INDEXES_PATH = 'firestore.indexes.json';
const COLLECTIONS_WITH_TTL = ['requests', 'catalogChanges'];

interface IndexFile {
  indexes: object[];
  fieldOverrides: object[];
}

/** Combines the composite indexes that the running emulator's queries needed with the declared exemptions. */
function collectRequiredIndexes(emulatorConfigPath: string): IndexFile {
  const output = execFileSync(
    'fig',
    ['--projectId', PROJECT_ID, '--config', path.resolve(emulatorConfigPath), '--print'],
    {encoding: 'utf8'},
  );
  const {indexes} = JSON.parse(output.slice(output.indexOf('{'))) as IndexFile;
  const exemptions = COLLECTION_NAMES.flatMap(collectionGroup => {
    const {unindexedFields = [], jsonFields = []} = getRecordDefinition(collectionGroup);
    return [...unindexedFields, ...jsonFields].map(fieldPath => ({
      collectionGroup,
      fieldPath,
      indexes: [],
    }));
  });
  const ttlPolicies = COLLECTIONS_WITH_TTL.map(collectionGroup => ({
    collectionGroup,
    fieldPath: 'expiresAt',
    ttl: true,
    indexes: [],
  }));
  return {indexes, fieldOverrides: [...exemptions, ...ttlPolicies]};
}

function formatOnePerLine(entries: object[]): string {
  return `[\n${entries.map(entry => `    ${JSON.stringify(entry)}`).join(',\n')}\n  ]`;
}

export function writeIndexFile(emulatorConfigPath: string): void {
  const {indexes, fieldOverrides} = collectRequiredIndexes(emulatorConfigPath);
  writeFileSync(
    INDEXES_PATH,
    `{\n  "indexes": ${formatOnePerLine(indexes)},\n  "fieldOverrides": ${formatOnePerLine(fieldOverrides)}\n}\n`,
  );
}

/** The emulator runs any query, but production fails one whose index is missing. */
export function assertIndexFileComplete(emulatorConfigPath: string): void {
  const required = collectRequiredIndexes(emulatorConfigPath);
  const declared = JSON.parse(readFileSync(INDEXES_PATH, 'utf8')) as IndexFile;
  const missing = differenceWith(
    [...required.indexes, ...required.fieldOverrides],
    [...declared.indexes, ...declared.fieldOverrides],
    isEqual,
  );
  if (missing.length > 0) {
    throw new Error(`${INDEXES_PATH} lacks ${formatOnePerLine(missing)}\nRun "npm run indexes".`);
  }
}
