import {useRef, type ReactNode} from 'react';
import {UnsavedWorkGuard} from '../../../components/forms/UnsavedWorkGuard';
import {ActionBar} from '../../../components/frame/ActionBar';
import {Screen} from '../../../components/frame/Screen';
import {useCommandForm} from '../../../hooks/useCommandForm';
import type {FormValues} from '../../../hooks/useSchemaForm';
import {useTranslate} from '../../../locales/i18n';
import {useAppNavigation} from '../../../navigation/useAppNavigation';
import {useOfflineReason} from '../../../store/connectivity';
import {confirmOpenLines, removeUnmatchedLines} from './confirmLines';
import {EditorLineList} from './EditorLineList';
import {EditorOverlays} from './EditorOverlays';
import {EditorStrips} from './EditorStrips';
import {LINKED_FIELDS, type EditorValues, type SaveCommandName} from './editorValues';
import {FastToggle} from './FastToggle';
import {LiveFigures, LiveTotalsBand} from './liveTotals';
import {TermsRow} from './TermsRow';
import {useEditorStart} from './useEditorStart';
import {useEditorState} from './useEditorState';

interface SalesEditorProps {
  command: SaveCommandName;
  title: string;
  values: FormValues<EditorValues>;
  storedCustomerName: string | undefined;
  /** Added as lines once the catalogue is on the phone. */
  inquiryText?: string;
  /** Names the step that follows the save, such as "Send quote". */
  proceedLabel: string;
  onSaved: (id: string, shouldProceed: boolean) => void;
}

/** Edits a quote or a draft order. */
export function SalesEditor({
  command,
  title,
  values,
  storedCustomerName,
  inquiryText,
  proceedLabel,
  onSaved,
}: SalesEditorProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const offlineReason = useOfflineReason();
  const isProceeding = useRef(false);
  const commandForm = useCommandForm(command, values, {
    linkedFields: LINKED_FIELDS,
    getQueueLabel: (): string => `${title} · ${editor.customerName ?? ''}`,
    onSaved: ({id}) => onSaved(id, isProceeding.current),
    onQueued: () => navigation.goBack(),
  });
  const editor = useEditorState(commandForm.form, storedCustomerName);
  useEditorStart(editor, commandForm.draftId, inquiryText);
  const {form, catalog, pricing, isFast, setOverlay} = editor;
  const totalsProps = {control: form.control, catalog, pricing};
  const {isLoading} = commandForm.buttonProps;
  const isQuote = command === 'quotes.save';
  const pasteAction = {
    icon: 'content-paste',
    label: t('quotes.inquiry.paste'),
    onPress: () => setOverlay('inquiry'),
  } as const;

  async function saveDocument(shouldProceed: boolean): Promise<void> {
    const missingInput = editor.findMissingInput();
    if (missingInput) {
      setOverlay(missingInput);
      return;
    }
    if (!isQuote && !(await removeUnmatchedLines(editor))) {
      return;
    }
    if (shouldProceed && !(await confirmOpenLines(editor))) {
      return;
    }
    isProceeding.current = shouldProceed;
    commandForm.submit();
  }

  return (
    <Screen
      title={title}
      actions={[
        {icon: 'plus', label: t('quotes.editor.addLine'), onPress: () => setOverlay('products')},
      ]}
      barColor={isFast ? 'ink' : 'navy'}
      trailing={
        isQuote && <FastToggle value={isFast} onChange={value => form.setValue('isFast', value)} />
      }>
      <EditorStrips editor={editor} />
      <EditorLineList
        control={form.control}
        lines={editor.lines}
        pricing={pricing}
        getLastPrice={editor.getLastPrice}
        onOpenLine={editor.setOpenLineId}
        header={
          <>
            <UnsavedWorkGuard commandForm={commandForm} />
            {editor.customerName !== undefined && (
              <LiveFigures {...totalsProps} balance={editor.balance} />
            )}
          </>
        }
        footer={<TermsRow control={form.control} onPress={() => setOverlay('terms')} />}
        onAddProducts={() => setOverlay('products')}
        onPaste={pasteAction.onPress}
      />
      <LiveTotalsBand {...totalsProps} />
      <ActionBar
        disc={pasteAction}
        errorMessage={commandForm.errorMessage}
        actions={[
          {
            isLoading: isLoading && !isProceeding.current,
            label: t('quotes.editor.saveDraft'),
            variant: 'secondary',
            onPress: () => saveDocument(false),
          },
          {
            label: proceedLabel,
            isLoading: isLoading && isProceeding.current,
            disabledReason: offlineReason,
            onPress: () => saveDocument(true),
          },
        ]}
      />
      <EditorOverlays editor={editor} isQuote={isQuote} />
    </Screen>
  );
}
