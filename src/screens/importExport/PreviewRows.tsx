import {useMemo, type ReactNode} from 'react';
import {getImportDefinition, getImportFields} from '../../../domain/importExport/importEntities';
import type {
  AcceptedRow,
  ExcludedRow,
  ImportPreview,
} from '../../../domain/importExport/importOperations';
import type {ImportEntity, ImportField} from '../../../domain/importExport/importValues';
import {Button} from '../../components/base/Button';
import {Text} from '../../components/base/Text';
import {ListRow} from '../../components/blocks/ListRow';
import {Notice} from '../../components/blocks/Notice';
import {RowList} from '../../components/states/RowList';
import {formatList} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';
import {describeImportValue, describeProblem} from './importLabels';
import {buildTextSheet} from './sheetContent';
import {useShareSpreadsheet} from './useShareSpreadsheet';

/** The figure at the right of a row. */
const AMOUNT_FIELDS: readonly ImportField[] = ['listPrice', 'quantity', 'quantityPerUnit'];

function useRowsWithIds<Row extends {rowNumber: number}>(
  rows: readonly Row[],
): (Row & {id: string})[] {
  return useMemo(() => rows.map(row => ({...row, id: String(row.rowNumber)})), [rows]);
}

function AcceptedListRow({
  entity,
  row: {rowNumber, values},
}: {
  entity: ImportEntity;
  row: AcceptedRow;
}): ReactNode {
  const t = useTranslate();
  const {baseCurrency} = useCaller().company;
  const describe = (field: ImportField): string =>
    describeImportValue(field, values[field], baseCurrency);
  const fields = getImportFields(entity).filter(field => values[field] !== undefined);
  const amountField = fields.find(field => AMOUNT_FIELDS.includes(field));
  const titleField = values.name ? 'name' : getImportDefinition(entity).requiredFields[0];
  return (
    <ListRow
      title={describe(titleField)}
      amount={amountField && describe(amountField)}
      facts={[
        t('importExport.row', {rowNumber}),
        ...fields
          .filter(field => field !== titleField && field !== amountField)
          .map(field =>
            t('importExport.fieldValue', {
              field: t(`importExport.fields.${field}`),
              value: describe(field),
            }),
          ),
      ]}
    />
  );
}

interface AcceptedRowListProps {
  entity: ImportEntity;
  preview: ImportPreview;
  rows: readonly AcceptedRow[];
  onShowErrors: () => void;
  onShowColumns: () => void;
}

/** The headings of the filled columns that neither this import nor the following stock import reads. */
function listUnusedHeadings({columns, mapping, stockMapping}: ImportPreview): string[] {
  const usedIndexes = [...mapping, ...(stockMapping ?? [])].map(column => column.columnIndex);
  return columns
    .filter(({sample}, index) => sample !== '' && !usedIndexes.includes(index))
    .map(column => column.heading);
}

export function AcceptedRowList({
  entity,
  preview,
  rows,
  onShowErrors,
  onShowColumns,
}: AcceptedRowListProps): ReactNode {
  const t = useTranslate();
  const {baseCurrency} = useCaller().company;
  const errorCount = preview.errorRows.length;
  const unusedHeadings = listUnusedHeadings(preview);
  return (
    <RowList
      source={{data: useRowsWithIds(rows)}}
      empty={{icon: 'table-off', message: t('importExport.empty.ready')}}
      renderRow={row => <AcceptedListRow entity={entity} row={row} />}
      header={
        <>
          {errorCount > 0 && (
            <Notice
              tone="danger"
              title={t('importExport.errorsLeftOut', {count: errorCount})}
              onPress={onShowErrors}
            />
          )}
          {unusedHeadings.length > 0 && (
            <Notice
              tone="info"
              icon="table-column-remove"
              title={t('importExport.unusedColumns', {count: unusedHeadings.length})}
              detail={formatList(unusedHeadings)}
              onPress={onShowColumns}
            />
          )}
          {preview.foreignColumns.map((column, index) => (
            <Notice
              key={index}
              title={t('importExport.foreignColumn', column)}
              detail={t('importExport.foreignColumnHelp', {baseCurrency})}
            />
          ))}
        </>
      }
    />
  );
}

interface ExcludedRowListProps {
  rows: readonly ExcludedRow[];
  kind: 'errors' | 'skipped';
  /** Replaces the empty state. */
  header?: ReactNode;
}

export function ExcludedRowList({rows, kind, header}: ExcludedRowListProps): ReactNode {
  const t = useTranslate();
  const shareButton = useShareSpreadsheet(() => ({
    baseName: t('importExport.notImported'),
    format: 'xlsx',
    ...buildTextSheet(
      [t('importExport.rowHeading'), t('core.name'), t('core.reason')],
      rows.map(row => [
        String(row.rowNumber),
        row.label,
        row.problems.map(describeProblem).join('\n'),
      ]),
    ),
  }));
  return (
    <RowList
      source={{data: useRowsWithIds(rows)}}
      empty={
        header ? null : {icon: 'check-circle-outline', message: t(`importExport.empty.${kind}`)}
      }
      header={
        <>
          {header}
          {rows.length > 0 && (
            <Button
              {...shareButton}
              variant="link"
              icon="share-variant"
              label={t('importExport.shareList')}
            />
          )}
        </>
      }
      renderRow={({rowNumber, label, problems}) => (
        <ListRow
          title={t(label ? 'importExport.labelledRow' : 'importExport.row', {rowNumber, label})}>
          {problems.map((problem, index) => (
            <Text key={index} variant="meta" color={kind === 'errors' ? 'red' : 'muted'}>
              {describeProblem(problem)}
            </Text>
          ))}
        </ListRow>
      )}
    />
  );
}
