import {debounce} from 'es-toolkit';
import {useEffect, useMemo, useState, type ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useStore} from 'zustand';
import type {CommandForm} from '../../hooks/useCommandForm';
import {useUnsavedGuard} from '../../hooks/useUnsavedGuard';
import {formatDateTime} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useLocalData} from '../../store/MemberContext';
import {Notice} from '../blocks/Notice';

const DRAFT_SAVE_DELAY_MS = 1500;

/** Asks before an edited form is left. Keeps a queueable form as a draft, and offers an earlier draft. */
export function UnsavedWorkGuard<Values extends FieldValues>({
  commandForm,
}: {
  commandForm: CommandForm<Values>;
}): ReactNode {
  const t = useTranslate();
  const {form, draftId, hasUnsavedChanges, isSaved} = commandForm;
  const {drafts} = useLocalData();
  const [openedAt] = useState(Date.now);
  const earlierDraft = useStore(drafts.state, state =>
    state.drafts.find(draft => draft.id === draftId && draft.updatedAt < openedAt),
  );

  const saveDraftLater = useMemo(
    () =>
      debounce(
        (id: string) => void (isSaved() || drafts.saveDraft(id, JSON.stringify(form.getValues()))),
        DRAFT_SAVE_DELAY_MS,
      ),
    [drafts, form, isSaved],
  );

  useEffect(() => {
    if (!draftId || !hasUnsavedChanges) {
      return;
    }
    saveDraftLater(draftId);
    const unsubscribe = form.subscribe({
      formState: {values: true},
      callback: () => saveDraftLater(draftId),
    });
    return () => {
      unsubscribe();
      saveDraftLater.cancel();
    };
  }, [draftId, form, hasUnsavedChanges, saveDraftLater]);

  useUnsavedGuard(hasUnsavedChanges, {
    isSaved,
    onDiscard() {
      saveDraftLater.cancel();
      if (draftId) {
        void drafts.saveDraft(draftId, null);
      }
    },
  });

  const json = earlierDraft?.json;
  if (!json || hasUnsavedChanges) {
    return null;
  }
  return (
    <Notice
      tone="info"
      icon="file-restore-outline"
      title={t('core.draftTitle')}
      detail={t('core.draftDetail', {time: formatDateTime(earlierDraft.updatedAt)})}
      onPress={() => form.reset(JSON.parse(json) as Values, {keepDefaultValues: true})}
    />
  );
}
