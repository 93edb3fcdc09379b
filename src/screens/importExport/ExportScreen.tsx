import {useState, type ReactNode} from 'react';
import {AppError} from '../../../domain/core/errors';
import type {Cursor} from '../../../domain/core/inputs';
import type {ExportValues} from '../../../domain/importExport/exportFields';
import {EXPORT_LISTS} from '../../../domain/importExport/exportLists';
import {
  EXPORT_ROWS_PER_CALL,
  FILE_FORMATS,
  type FileFormat,
  type ListRequest,
} from '../../../domain/importExport/exportOperations';
import {FILE_LIMITS} from '../../../domain/importExport/limits';
import {useApi, type ApiClient} from '../../api/ApiClient';
import {useApiQuery} from '../../api/useApiQuery';
import {Paragraph} from '../../components/blocks/containers';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {ActionBar} from '../../components/frame/ActionBar';
import {Screen} from '../../components/frame/Screen';
import {ScrollBody} from '../../components/frame/ScrollBody';
import {Strip, StripItem} from '../../components/frame/Strip';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {SelectInput} from '../../components/inputs/SelectInput';
import {Checkbox} from '../../components/inputs/toggles';
import {QueryView} from '../../components/states/QueryView';
import {useAccess} from '../../hooks/useAccess';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {getToday} from '../../store/companyClock';
import {useCaller} from '../../store/MemberContext';
import {ENTITY_ICONS} from './entityIcons';
import {buildDefaultColumns, buildExportSheet} from './sheetContent';
import {SheetPreview} from './SheetPreview';
import {useShareSpreadsheet} from './useShareSpreadsheet';

const PREVIEW_ROW_COUNT = 6;

async function loadAllRecords(
  api: ApiClient,
  list: ListRequest,
  onProgress: (rowCount: number) => void,
): Promise<ExportValues[]> {
  const records: ExportValues[] = [];
  let cursor: Cursor | undefined;
  do {
    const part = await api.call('importExport.readList', {
      ...list,
      cursor,
      minRowCount: EXPORT_ROWS_PER_CALL,
    });
    records.push(...part.records);
    if (records.length > FILE_LIMITS.rows) {
      throw new AppError('importExport.listTooLong', {limit: FILE_LIMITS.rows});
    }
    onProgress(records.length);
    cursor = part.cursor ?? undefined;
  } while (cursor);
  return records;
}

export function ExportScreen({navigation, route}: ScreenProps<'Export'>): ReactNode {
  const t = useTranslate();
  const api = useApi();
  const caller = useCaller();
  const {canCall} = useAccess();
  const {entity, ...list} = route.params;
  const {data: templates = []} = useApiQuery('templates.listColumnOptions', {
    kind: 'export',
    entity,
  });
  const firstPage = useApiQuery('importExport.readList', {...list, minRowCount: 1});
  const [format, setFormat] = useState<FileFormat>('xlsx');
  const [chosenTemplateId, setChosenTemplateId] = useState<string | null>();
  const [loadedCount, setLoadedCount] = useState(0);
  const template = templates.find(
    ({id}) => chosenTemplateId === undefined || id === chosenTemplateId,
  );
  const columns = template?.columns ?? buildDefaultColumns(EXPORT_LISTS[entity].fields);
  const entityName = t(`importExport.entities.${entity}`);
  const isFiltered = Object.values(list.filters).some(Boolean);
  const shareButton = useShareSpreadsheet(async () => {
    setLoadedCount(0);
    const records = await loadAllRecords(api, list, setLoadedCount);
    return {
      baseName: `${entityName} ${getToday()}`,
      format,
      ...buildExportSheet(caller, entity, columns, records),
    };
  });
  const isCounting = shareButton.isLoading && loadedCount > 0;

  return (
    <Screen title={t('importExport.export')}>
      <Strip>
        <StripItem icon={ENTITY_ICONS[entity]} label={entityName} />
        <StripItem
          icon="filter-variant"
          label={t(isFiltered ? 'importExport.filtered' : 'importExport.unfiltered')}
        />
      </Strip>
      <ScrollBody>
        <FieldGroup>
          <SelectInput<string | null>
            label={t('importExport.template')}
            options={[
              ...templates.map(({id, name}) => ({value: id, label: name})),
              {value: null, label: t('importExport.allColumns')},
            ]}
            value={template?.id ?? null}
            onChange={setChosenTemplateId}
          />
          {FILE_FORMATS.map(option => (
            <Checkbox
              key={option}
              role="radio"
              label={t(`importExport.formats.${option}`)}
              hint={t(`importExport.formatHints.${option}`)}
              value={option === format}
              onChange={() => setFormat(option)}
            />
          ))}
        </FieldGroup>
        <SectionHeading
          icon="table-eye"
          title={t('importExport.preview')}
          action={
            canCall('templates.saveColumns') && {
              label: t('importExport.chooseColumns'),
              onPress: () =>
                navigation.push(
                  'TemplateEditor',
                  template ? {id: template.id} : {kind: 'export', entity},
                ),
            }
          }
        />
        <QueryView query={firstPage}>
          {({records}) => (
            <>
              <SheetPreview
                {...buildExportSheet(caller, entity, columns, records.slice(0, PREVIEW_ROW_COUNT))}
                rowCount={PREVIEW_ROW_COUNT}
              />
              <Paragraph>
                {t(records.length > 0 ? 'importExport.previewHelp' : 'importExport.emptyList')}
              </Paragraph>
            </>
          )}
        </QueryView>
      </ScrollBody>
      <ActionBar
        actions={[
          {
            ...shareButton,
            icon: 'share-variant',
            label: isCounting
              ? t('importExport.rowCount', {count: loadedCount})
              : t('importExport.exportAndShare'),
          },
        ]}
      />
    </Screen>
  );
}
