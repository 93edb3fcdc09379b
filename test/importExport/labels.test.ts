import Papa from 'papaparse';
import {COUNTRY_CODES} from '../../domain/core/countries';
import {LANGUAGES} from '../../domain/core/languages';
import {UNITS} from '../../domain/core/units';
import {getImportFields, IMPORT_ENTITIES} from '../../domain/importExport/importEntities';
import {CHANNELS} from '../../domain/leads/channels';
import {PAYMENT_TERMS} from '../../domain/orders/terms';
import {readCell} from '../../functions/importExport/reading/readCell';
import {i18n} from '../../src/locales/i18n';
import {describeImportValue} from '../../src/screens/importExport/importLabels';
import {buildDefaultColumns, buildExampleSheet} from '../../src/screens/importExport/sheetContent';
import {readValues} from './readFile';

describe.each(LANGUAGES)('what the app writes in the language %s', language => {
  beforeAll(() => i18n.changeLanguage(language));

  test.each(IMPORT_ENTITIES)('the example of %s imports with every field', async entity => {
    const {columns, rows} = buildExampleSheet(entity, buildDefaultColumns(getImportFields(entity)));
    const [values = {}] = await readValues(
      Papa.unparse([columns.map(column => column.heading), ...rows]),
      {entity},
    );
    expect(Object.keys(values)).toEqual(getImportFields(entity));
  });

  test.each([
    ['unit', UNITS],
    ['channel', CHANNELS],
    ['paymentTerms', PAYMENT_TERMS],
    ['country', COUNTRY_CODES],
  ] as const)('the name of every %s reads back as its value', (field, values) => {
    const names = values.map(value => describeImportValue(field, value, 'CNY'));
    expect(names.map(name => readCell(name, {field, columnIndex: 0}))).toEqual(values);
  });
});
