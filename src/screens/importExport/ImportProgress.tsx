import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {BarRow} from '../../components/blocks/bars';
import {Figures} from '../../components/blocks/Figures';
import {Notice} from '../../components/blocks/Notice';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {ActionBar} from '../../components/frame/ActionBar';
import {ScrollBody} from '../../components/frame/ScrollBody';
import {spacing} from '../../constants/theme';
import {formatNumber} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import type {ImportReviewProps} from './ImportReview';
import {ImportStages} from './ImportStages';
import {ExcludedRowList} from './PreviewRows';
import type {ImportRun} from './useImportRun';

interface ImportProgressProps extends ImportReviewProps {
  run: ImportRun;
  totalCount: number;
}

function ImportResult({
  input,
  preview,
  loadPreview,
  run,
  totalCount,
}: ImportProgressProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {errorRows, skippedRows, stockMapping} = preview;
  return (
    <>
      <ExcludedRowList
        rows={errorRows}
        kind="errors"
        header={
          <>
            <ImportStages doneCount={3} />
            <Notice
              tone="success"
              title={t(`importExport.finished.${input.mode}`, {count: run.savedCount})}
              detail={input.file.name}
            />
            <Figures
              figures={[
                {label: t('core.saved'), value: formatNumber(run.savedCount), color: 'green'},
                {
                  label: t('importExport.skipped'),
                  value: formatNumber(skippedRows.length + totalCount - run.savedCount),
                },
                {
                  label: t('importExport.withErrors'),
                  value: formatNumber(errorRows.length),
                  color: errorRows.length > 0 ? 'red' : undefined,
                },
              ]}
            />
            {stockMapping && (
              <Notice
                tone="info"
                icon="package-variant-closed"
                title={t('importExport.hasStock')}
                detail={t('importExport.hasStockHelp')}
              />
            )}
            {errorRows.length > 0 && (
              <SectionHeading
                icon="alert-circle-outline"
                title={t('importExport.notImported')}
                count={errorRows.length}
              />
            )}
          </>
        }
      />
      <ActionBar
        actions={[
          {
            label: t('core.done'),
            variant: stockMapping ? 'secondary' : 'commit',
            onPress: () => navigation.goBack(),
          },
          stockMapping && {
            label: t('importExport.continueWithStock'),
            onPress: () =>
              loadPreview({
                ...input,
                entity: 'openingStock',
                mode: 'add',
                templateId: undefined,
                headingRowNumber: preview.headingRowNumber,
                mapping: stockMapping,
              }),
          },
        ]}
      />
    </>
  );
}

export function ImportProgress(props: ImportProgressProps): ReactNode {
  const t = useTranslate();
  const {input, run, totalCount} = props;
  if (run.status === 'done') {
    return <ImportResult {...props} />;
  }
  const isRunning = run.status === 'running';
  return (
    <>
      <ScrollBody>
        <ImportStages doneCount={2} />
        <Notice
          tone={isRunning ? 'info' : 'warning'}
          title={t(isRunning ? 'importExport.keepOpen' : 'importExport.interrupted')}
          detail={isRunning ? undefined : t('importExport.rerunHelp')}
        />
        <View
          role="progressbar"
          aria-label={t('importExport.saving')}
          aria-valuemin={0}
          aria-valuemax={totalCount}
          aria-valuenow={run.sentCount}
          style={styles.progress}>
          <BarRow
            label={input.file.name}
            value={t('importExport.progress', {sentCount: run.sentCount, totalCount})}
            fraction={run.sentCount / totalCount}
            color="green"
          />
        </View>
      </ScrollBody>
      <ActionBar
        actions={[
          {
            label: t(isRunning ? 'importExport.saving' : 'importExport.continue'),
            isLoading: isRunning,
            disabledReason: run.disabledReason,
            onPress: run.start,
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: {marginTop: spacing.md},
});
