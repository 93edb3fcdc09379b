import {execFileSync} from 'node:child_process';
import {closeSync, openSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {differenceWith, isEqual} from 'es-toolkit';
import {PROJECT_ID} from '../dev/emulators/address';
import {COLLECTION_NAMES, getRecordDefinition} from '../domain/registry/records';
import {JSON_FIELD} from '../functions/core/recordEncoding';

const INDEXES_PATH = 'firestore.indexes.json';
const COLLECTIONS_WITH_TTL = ['requests', 'catalogChanges'];

interface IndexFile {
  indexes: object[];
  fieldOverrides: object[];
}

function readEmulatorReport(emulatorConfigPath: string): IndexFile {
  const reportPath = path.join(path.dirname(emulatorConfigPath), 'index-report.txt');
  // fig exits straight after printing, which can truncate a pipe but not a file.
  const reportFile = openSync(reportPath, 'w');
  execFileSync(
    'fig',
    ['--projectId', PROJECT_ID, '--config', path.resolve(emulatorConfigPath), '--print'],
    {stdio: ['ignore', reportFile, 'inherit']},
  );
  closeSync(reportFile);
  const output = readFileSync(reportPath, 'utf8');
  return JSON.parse(output.slice(output.indexOf('{'))) as IndexFile;
}

/** Combines the composite indexes that the running emulator's queries needed with the declared exemptions. */
function collectRequiredIndexes(emulatorConfigPath: string): IndexFile {
  const {indexes, fieldOverrides} = readEmulatorReport(emulatorConfigPath);
  const exemptions = COLLECTION_NAMES.flatMap(collectionGroup => {
    const {unindexedFields = [], jsonFields} = getRecordDefinition(collectionGroup);
    return (jsonFields ? [...unindexedFields, JSON_FIELD] : unindexedFields).map(fieldPath => ({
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
  return {indexes, fieldOverrides: [...fieldOverrides, ...exemptions, ...ttlPolicies]};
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
