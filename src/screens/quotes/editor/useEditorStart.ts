import {useEffect, useEffectEvent} from 'react';
import {includeOtherRows, matchInquiry} from '../../../../domain/quotes/inquiry/matchInquiry';
import {showError} from '../../../components/overlays/dialogs';
import {useLocalData} from '../../../store/MemberContext';
import {createProductFinder} from './useEditorLines';
import type {EditorState} from './useEditorState';

/** Opens the first picker of a new document, and adds the lines of `inquiryText` once the catalogue is on the phone. */
export function useEditorStart(
  editor: EditorState,
  draftId: string | undefined,
  inquiryText: string | undefined,
): void {
  const {drafts} = useLocalData();
  const {products, refetch} = editor.catalog;
  const hasCatalog = products !== undefined;

  const promptForInput = useEffectEvent(() => {
    // A picker would cover the offer to resume an unsaved draft.
    if (!drafts.state.getState().drafts.some(draft => draft.id === draftId && draft.json)) {
      editor.promptForMissingInput();
    }
  });
  useEffect(() => promptForInput(), []);

  const addInquiry = useEffectEvent((text: string) => {
    try {
      const inquiry = matchInquiry(text, createProductFinder(editor.catalog));
      // Every row of a stored inquiry is a request, even one that names no part number.
      editor.lines.addInquiryLines(
        includeOtherRows(
          inquiry,
          inquiry.otherRows.map(row => row.text),
        ),
      );
    } catch (error) {
      showError(error);
    }
  });
  useEffect(() => {
    if (hasCatalog && inquiryText) {
      // The phone's copy may lack recent products. The refresh also settles when it fails.
      void refetch().then(() => addInquiry(inquiryText));
    }
  }, [hasCatalog, inquiryText, refetch]);
}
