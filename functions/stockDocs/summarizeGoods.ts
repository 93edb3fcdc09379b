import {getEntryName} from '../../domain/company/directory';
import type {Company} from '../../domain/company/records';
import {summarizeLines} from '../../domain/core/lineSummary';
import type {ProductLine} from '../../domain/core/productLines';
import type {TaskSummary} from '../../domain/tasks/summary';

/** Builds the inbox card of a document that lists goods. An empty `title` is replaced by the first product. */
export function summarizeGoods(
  company: Company,
  title: string,
  {warehouseId, lines}: {warehouseId: string; lines: readonly ProductLine[]},
): TaskSummary {
  const {lineCount, productName, quantity, unit} = summarizeLines(lines);
  return {
    title: title || productName,
    ...(unit && {quantity, unit}),
    facts: [
      {key: 'stockDocs.lineCount', values: {count: lineCount}},
      {
        key: 'stockDocs.warehouseName',
        values: {name: getEntryName(company.warehouses, warehouseId)},
      },
    ],
  };
}
