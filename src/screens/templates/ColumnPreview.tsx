import type {ReactNode} from 'react';
import {EXPORT_ENTITIES, type ExportEntity} from '../../../domain/importExport/exportEntities';
import {IMPORT_ENTITIES} from '../../../domain/importExport/importEntities';
import type {ColumnTemplate, TemplateColumn} from '../../../domain/templates/records';
import {useApiQuery} from '../../api/useApiQuery';
import {useAccess} from '../../hooks/useAccess';
import {useCaller} from '../../store/MemberContext';
import {findUnfilteredList} from '../importExport/findUnfilteredList';
import {buildExampleSheet, buildExportSheet} from '../importExport/sheetContent';
import {SheetPreview} from '../importExport/SheetPreview';

const ROW_COUNT = 2;

function ExportPreview({
  entity,
  columns,
}: {
  entity: ExportEntity;
  columns: TemplateColumn[];
}): ReactNode {
  const caller = useCaller();
  const list = useAccess().canCall('importExport.readList')
    ? findUnfilteredList(caller.role, entity)
    : null;
  const {data} = useApiQuery('importExport.readList', list && {...list, minRowCount: 1});
  return (
    <SheetPreview
      {...buildExportSheet(caller, entity, columns, data?.records.slice(0, ROW_COUNT) ?? [])}
      rowCount={ROW_COUNT}
    />
  );
}

/** An export template shows the company's own first rows, and an import template an example. */
export function ColumnPreview({
  kind,
  entity,
  columns,
}: Pick<ColumnTemplate, 'kind' | 'entity' | 'columns'>): ReactNode {
  if (kind === 'export') {
    const exportEntity = EXPORT_ENTITIES.find(candidate => candidate === entity);
    return exportEntity && <ExportPreview entity={exportEntity} columns={columns} />;
  }
  const importEntity = IMPORT_ENTITIES.find(candidate => candidate === entity);
  return (
    importEntity && (
      <SheetPreview {...buildExampleSheet(importEntity, columns)} rowCount={ROW_COUNT} />
    )
  );
}
