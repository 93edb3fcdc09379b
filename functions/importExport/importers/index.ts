import type {
  ImportEntity,
  ImportValues,
  RowValues,
} from '../../../domain/importExport/importValues';
import {bomLineImporter} from './bomLines';
import type {Importer} from './importer';
import {openingStockImporter} from './openingStock';
import {customerImporter, leadImporter, supplierImporter} from './parties';
import {productImporter} from './products';

const IMPORTERS: {[Entity in ImportEntity]: Importer<ImportValues[Entity]>} = {
  products: productImporter,
  openingStock: openingStockImporter,
  bomLines: bomLineImporter,
  customers: customerImporter,
  suppliers: supplierImporter,
  leads: leadImporter,
};

/** The importer takes only rows that have passed the schemas and required fields of `entity`. */
export function getImporter(entity: ImportEntity): Importer<RowValues> {
  return IMPORTERS[entity];
}
