import {existsSync, readFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {PROJECT_ID} from '../../dev/emulators/address';
import {getPorts} from '../../dev/emulators/ports';

test('the test emulators cannot be mistaken for those of `npm run dev` when it saves its data', () => {
  const sharedLocatorPath = path.join(tmpdir(), `hub-${PROJECT_ID}.json`);
  const locator = existsSync(sharedLocatorPath) ? readFileSync(sharedLocatorPath, 'utf8') : '';
  expect(locator).not.toContain(`:${getPorts().hub}`);
});
