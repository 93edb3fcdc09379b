import {mkdirSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {mapValues} from 'es-toolkit';
import {Timestamp, type DocumentSnapshot} from 'firebase-admin/firestore';
import {SimulatedCompany} from '../../dev/company/SimulatedCompany';
import {STAFF, STAFF_KEYS, type StaffKey} from '../../dev/company/staff';
import {getCompanyReference} from '../support/storedDocuments';

const FIXTURES_DIRECTORY = 'test/formats/fixtures';

interface Manifest {
  savedAt: number;
  companyId: string;
  users: {key: StaffKey; id: string}[];
}

/** The phone's key-value storage. */
type PhoneEntries = Record<string, string>;

export function listFixtureVersions() {
  return readdirSync(FIXTURES_DIRECTORY);
}

function serializeDocument(snapshot: DocumentSnapshot) {
  const fields = mapValues(snapshot.data() ?? {}, value =>
    value instanceof Timestamp ? {$date: value.toMillis()} : value,
  );
  return `${JSON.stringify({path: snapshot.ref.path, fields})}\n`;
}

function parseDocument(line: string): {path: string; fields: object} {
  return JSON.parse(line, (_key, value) => (value?.$date ? new Date(value.$date) : value));
}

async function readCompanyDocuments(company: SimulatedCompany) {
  const reference = getCompanyReference(company);
  const collections = await reference.listCollections();
  const snapshots = await Promise.all(collections.map(collection => collection.get()));
  return [await reference.get(), ...snapshots.flatMap(snapshot => snapshot.docs)];
}

export async function writeFixture(
  version: string,
  company: SimulatedCompany,
  phoneEntries: Record<string, string | null>,
) {
  const {members} = await company.readRecord('company', company.id);
  const manifest: Manifest = {
    savedAt: company.environment.getNow(),
    companyId: company.id,
    users: members.map(({id, name}) => ({
      key: STAFF_KEYS.find(key => STAFF[key].name === name)!,
      id,
    })),
  };
  const files = {
    'manifest.json': `${JSON.stringify(manifest, null, 2)}\n`,
    'phone.json': `${JSON.stringify(phoneEntries, null, 2)}\n`,
    'company.ndjson': (await readCompanyDocuments(company)).map(serializeDocument).join(''),
  };
  mkdirSync(path.join(FIXTURES_DIRECTORY, version), {recursive: true});
  for (const [fileName, text] of Object.entries(files)) {
    writeFileSync(path.join(FIXTURES_DIRECTORY, version, fileName), text);
  }
}

/** Replaces the data of a new company with the fixture's. Only the company id and the user ids change. */
export async function openFixture(version: string) {
  const readText = (fileName: string) =>
    readFileSync(path.join(FIXTURES_DIRECTORY, version, fileName), 'utf8');
  const manifest: Manifest = JSON.parse(readText('manifest.json'));
  const company = await SimulatedCompany.create({startTime: manifest.savedAt});
  const idPairs = [[manifest.companyId, company.id]];
  for (const {key, id} of manifest.users) {
    idPairs.push([id, await company.getUserId(key)]);
  }
  const readWithNewIds = (fileName: string) =>
    idPairs.reduce((text, [savedId, newId]) => text.replaceAll(savedId, newId), readText(fileName));

  const {firestore} = company.environment;
  await firestore.recursiveDelete(getCompanyReference(company));
  const batch = firestore.batch();
  for (const document of readWithNewIds('company.ndjson').trim().split('\n').map(parseDocument)) {
    batch.set(firestore.doc(document.path), document.fields);
  }
  await batch.commit();

  const phoneEntries: PhoneEntries = JSON.parse(readWithNewIds('phone.json'));
  return {company, phoneEntries};
}
