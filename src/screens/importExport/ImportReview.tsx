import {isEqual} from 'es-toolkit';
import {useMemo, useState, type ReactNode} from 'react';
import type {ImportPreview, PreviewInput} from '../../../domain/importExport/importOperations';
import type {ButtonProps} from '../../components/base/Button';
import {Segments} from '../../components/blocks/Segments';
import {ActionBar} from '../../components/frame/ActionBar';
import {useTranslate} from '../../locales/i18n';
import {ColumnMapping} from './ColumnMapping';
import {ImportProgress} from './ImportProgress';
import {ImportStrip} from './ImportStrip';
import {NumberQuestionView} from './NumberQuestionView';
import {AcceptedRowList, ExcludedRowList} from './PreviewRows';
import {useImportRun} from './useImportRun';

export interface ImportReviewProps {
  input: PreviewInput;
  preview: ImportPreview;
  loadPreview: (input: PreviewInput) => void;
  onChooseFile: () => void;
}

type Segment = 'ready' | 'errors' | 'skipped' | 'columns';

const ROW_SEGMENTS = ['ready', 'errors', 'skipped'] as const;

/** Mounted anew for each preview. */
export function ImportReview(props: ImportReviewProps): ReactNode {
  const t = useTranslate();
  const {input, preview, loadPreview} = props;
  const acceptedRows = useMemo(() => preview.batches.flat(), [preview]);
  const counts = {
    ready: acceptedRows.length,
    errors: preview.errorRows.length,
    skipped: preview.skippedRows.length,
  };
  const firstFilledSegment = ROW_SEGMENTS.find(value => counts[value] > 0);
  const [segment, setSegment] = useState<Segment>(firstFilledSegment ?? 'columns');
  const [mapping, setMapping] = useState(preview.mapping);
  const run = useImportRun(input, preview.batches, () => loadPreview(input));
  const [question] = preview.numberQuestions;

  if (run.status !== 'unconfirmed') {
    return <ImportProgress {...props} run={run} totalCount={counts.ready} />;
  }
  if (question && preview.missingFields.length === 0) {
    return <NumberQuestionView {...props} question={question} />;
  }

  const showColumns = (): void => setSegment('columns');

  function getMainAction(): ButtonProps {
    if (!firstFilledSegment || !isEqual(mapping, preview.mapping)) {
      return {
        label: t('importExport.checkRows'),
        variant: 'primary',
        onPress: () => loadPreview({...input, mapping}),
      };
    }
    if (counts.ready > 0) {
      return {
        label: t(`importExport.confirm.${input.mode}`, {count: counts.ready}),
        disabledReason: run.disabledReason,
        onPress: run.start,
      };
    }
    const hasOnlyKnownProducts =
      input.entity === 'products' && input.mode === 'add' && counts.skipped > 0;
    return hasOnlyKnownProducts
      ? {
          label: t('importExport.modes.update'),
          variant: 'primary',
          onPress: () => loadPreview({...input, mode: 'update'}),
        }
      : {label: t('importExport.otherFile'), variant: 'primary', onPress: props.onChooseFile};
  }

  return (
    <>
      <ImportStrip {...props} />
      {firstFilledSegment && (
        <Segments
          options={[
            ...ROW_SEGMENTS.map(value => ({
              value,
              label: t(`importExport.segments.${value}`, {rowCount: counts[value]}),
            })),
            {value: 'columns', label: t('importExport.columns')},
          ]}
          value={segment}
          onChange={setSegment}
        />
      )}
      {segment === 'ready' && (
        <AcceptedRowList
          entity={input.entity}
          preview={preview}
          rows={acceptedRows}
          onShowColumns={showColumns}
          onShowErrors={() => setSegment('errors')}
        />
      )}
      {segment === 'errors' && <ExcludedRowList rows={preview.errorRows} kind="errors" />}
      {segment === 'skipped' && <ExcludedRowList rows={preview.skippedRows} kind="skipped" />}
      {segment === 'columns' && (
        <ColumnMapping {...props} mapping={mapping} onChange={setMapping} />
      )}
      <ActionBar
        actions={[
          firstFilledSegment === 'errors' &&
            segment !== 'columns' && {
              label: t('importExport.matchColumns'),
              variant: 'secondary',
              onPress: showColumns,
            },
          getMainAction(),
        ]}
      />
    </>
  );
}
