import type {ReactNode} from 'react';
import {hasErrorCode} from '../../../domain/core/errors';
import {canImport} from '../../../domain/importExport/importEntities';
import {ENCODINGS, type PreviewInput} from '../../../domain/importExport/importOperations';
import {FILE_LIMITS} from '../../../domain/importExport/limits';
import {isTransientError} from '../../api/callOperation';
import {ActionBar} from '../../components/frame/ActionBar';
import {Screen} from '../../components/frame/Screen';
import {Strip, StripItem} from '../../components/frame/Strip';
import {showError} from '../../components/overlays/dialogs';
import {OptionPicker} from '../../components/overlays/OptionPicker';
import {EmptyState, LoadingState} from '../../components/states/EmptyState';
import {useDisclosure} from '../../hooks/useDisclosure';
import {describeError} from '../../locales/describe';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useServices} from '../../services/ServicesContext';
import {useCaller} from '../../store/MemberContext';
import {ImportReview} from './ImportReview';
import {ImportStart} from './ImportStart';
import {getEncodingOptions} from './importLabels';
import {useImportPreview} from './useImportPreview';

interface UnreadFileProps {
  input: PreviewInput;
  /** Null while the file is being read. */
  error: unknown;
  loadPreview: (input: PreviewInput) => void;
  onChooseFile: () => void;
}

function UnreadFile({input, error, loadPreview, onChooseFile}: UnreadFileProps): ReactNode {
  const t = useTranslate();
  const encodingPicker = useDisclosure();
  return (
    <>
      <Strip>
        <StripItem icon="file-table-outline" label={input.file.name} />
      </Strip>
      {error ? (
        <EmptyState
          icon="file-alert-outline"
          title={t('importExport.unreadTitle')}
          message={describeError(error)}
        />
      ) : (
        <LoadingState />
      )}
      <ActionBar
        actions={[
          Boolean(error) && {
            label: t('importExport.otherFile'),
            variant: 'secondary',
            onPress: onChooseFile,
          },
          Boolean(error) &&
            isTransientError(error) && {label: t('core.retry'), onPress: () => loadPreview(input)},
          hasErrorCode(error, 'importExport.wrongEncoding') && {
            label: t('importExport.chooseEncoding'),
            onPress: encodingPicker.open,
          },
        ]}
      />
      {encodingPicker.isOpen && (
        <OptionPicker
          title={t('importExport.encoding')}
          options={getEncodingOptions()}
          value={input.encoding ?? ENCODINGS[0]}
          onChange={encoding => loadPreview({...input, encoding})}
          onClose={encodingPicker.close}
        />
      )}
    </>
  );
}

export function ImportScreen({route}: ScreenProps<'Import'>): ReactNode {
  const t = useTranslate();
  const services = useServices();
  const {role} = useCaller();
  const {input, preview, error, loadPreview} = useImportPreview();
  // A product file continues as opening stock on the same screen.
  const entity = input?.entity ?? route.params.entity;

  function chooseFile(templateId: string | undefined): void {
    services
      .pickSpreadsheet(FILE_LIMITS.bytes)
      .then(
        file =>
          file &&
          loadPreview({
            entity,
            mode: input?.mode ?? 'add',
            warehouseId: input?.warehouseId,
            templateId,
            file,
          }),
      )
      .catch(showError);
  }

  function renderStep(): ReactNode {
    if (!canImport(role, entity)) {
      return <EmptyState icon="lock-outline" message={t('importExport.notAllowed')} />;
    }
    if (!input) {
      return <ImportStart entity={entity} onChooseFile={chooseFile} />;
    }
    const stepProps = {input, loadPreview, onChooseFile: () => chooseFile(input.templateId)};
    return preview ? (
      <ImportReview {...stepProps} preview={preview} />
    ) : (
      <UnreadFile {...stepProps} error={error} />
    );
  }

  return <Screen title={t(`importExport.titles.${entity}`)}>{renderStep()}</Screen>;
}
