import {isEqual, pick} from 'es-toolkit';
import type Joi from 'joi';
import {useCallback, useContext, useEffect, useEffectEvent, useRef, useState} from 'react';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {hasErrorCode} from '../../domain/core/errors';
import {
  getOperationDefinition,
  type CommandName,
  type InputOf,
} from '../../domain/registry/operations';
import type {Reply} from '../api/callOperation';
import {useCommand, type Command, type CommandOptions} from '../api/useCommand';
import {
  findSavesOfRecord,
  rebaseOnSentSave,
  type OutboxEntry,
  type QueueableInput,
} from '../cache/outboxEntries';
import {showToast} from '../components/overlays/dialogs';
import {describeError} from '../locales/describe';
import {useTranslate} from '../locales/i18n';
import {LocalDataContext} from '../store/MemberContext';
import {useSchemaForm, type FormValues} from './useSchemaForm';

interface CommandFormOptions<Name extends CommandName> extends Pick<
  CommandOptions<Name>,
  'getQueueLabel'
> {
  onSaved: (result: Reply<Name>, input: InputOf<Name>) => unknown;
  /** Runs when a queueable command is stored to be sent later. */
  onQueued?: (input: InputOf<Name>) => unknown;
  /** Groups of fields that are only valid together, such as prices and their currency. A conflict keeps or reloads a group whole. */
  linkedFields?: readonly (readonly (keyof InputOf<Name> & string)[])[];
}

export interface CommandForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  control: UseFormReturn<Values>['control'];
  submit: () => void;
  errorMessage: string | undefined;
  hasUnsavedChanges: boolean;
  /** True from the moment the current values are saved, before `hasUnsavedChanges` has re-rendered. */
  isSaved: () => boolean;
  /** Lets the screen be left without a question about its unsaved changes. */
  abandonChanges: () => void;
  buttonProps: Command<CommandName>['buttonProps'];
  /** Set for queueable saves, whose unsaved state is kept as a draft. */
  draftId: string | undefined;
}

/** Keeps each edited top-level field whole, because `keepDirtyValues` merges arrays by index and so mixes up lines. */
export function resetKeepingEdits<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  reloadedValues: Values,
  linkedFields: readonly (readonly string[])[],
): void {
  const loadedValues: FieldValues = form.formState.defaultValues ?? {};
  const currentValues: FieldValues = form.getValues();
  const editedFields = Object.keys(currentValues)
    .filter(field => field !== 'version' && !isEqual(currentValues[field], loadedValues[field]))
    .flatMap(field => linkedFields.find(group => group.includes(field)) ?? field);
  const editedValues = pick(currentValues, editedFields);
  form.reset(reloadedValues);
  form.reset({...reloadedValues, ...editedValues}, {keepDefaultValues: true});
}

/**
 * A form whose values are the input of the command `name`.
 * When `values.version` changes, the form adopts the reloaded record and keeps the fields the user edited.
 */
export function useCommandForm<Name extends CommandName>(
  name: Name,
  values: FormValues<InputOf<Name>>,
  {onSaved, onQueued, getQueueLabel, linkedFields = []}: CommandFormOptions<Name>,
): CommandForm<InputOf<Name>> {
  const t = useTranslate();
  const operation = getOperationDefinition(name);
  const localData = useContext(LocalDataContext);
  const {id, version} = values as unknown as QueueableInput;
  const getOutboxEntries = (): OutboxEntry[] => localData?.outbox.state.getState().entries ?? [];
  const [queuedSave] = useState(() =>
    findSavesOfRecord(getOutboxEntries(), {
      name,
      input: {id, version},
    }).pop(),
  );
  const form = useSchemaForm(
    operation.input as Joi.ObjectSchema<InputOf<Name>>,
    queuedSave ? {...values, ...queuedSave.input, version} : values,
  );
  const command = useCommand(name, {errorDisplay: 'inline', getQueueLabel});
  const submission = useRef({valuesJson: '', isAccepted: false});
  const isSaved = useCallback(
    () =>
      submission.current.isAccepted &&
      submission.current.valuesJson === JSON.stringify(form.getValues()),
    [form],
  );
  const draftId =
    operation.isQueueable && version !== undefined
      ? `${name}_${version === 0 ? 'new' : id}`
      : undefined;
  const {isDirty, dirtyFields, errors} = form.formState;

  // An edited form keeps its stale version until the server reports the conflict, so no change is overwritten unseen.
  const hasSeenRefusal =
    hasErrorCode(command.error, 'core.conflict') || queuedSave?.refusal !== undefined;
  const canAdoptVersion = hasSeenRefusal || (!queuedSave && Object.keys(dirtyFields).length === 0);
  const adoptVersion = useEffectEvent(() => {
    if ((form.getValues() as Partial<QueueableInput>).version !== version) {
      const wasSubmitted = submission.current.valuesJson === JSON.stringify(form.getValues());
      resetKeepingEdits(
        form,
        (queuedSave ? {...form.getValues(), version} : values) as InputOf<Name>,
        linkedFields,
      );
      // A save reloads its own record, which must not count as a new edit.
      if (wasSubmitted) {
        submission.current.valuesJson = JSON.stringify(form.getValues());
      }
    }
  });
  useEffect(() => {
    if (canAdoptVersion) {
      adoptVersion();
    }
  }, [canAdoptVersion, version]);

  async function sendInput(input: InputOf<Name>): Promise<void> {
    submission.current = {valuesJson: JSON.stringify(form.getValues()), isAccepted: false};
    // A reconnect can send the queued save while this form is open.
    const rebasedInput = rebaseOnSentSave(input as QueueableInput, queuedSave, getOutboxEntries());
    const outcome = await command.run(rebasedInput as InputOf<Name>);
    if (outcome.status !== 'done' && outcome.status !== 'queued') {
      return;
    }
    submission.current.isAccepted = true;
    if (draftId) {
      void localData?.drafts.saveDraft(draftId, null);
    }
    if (outcome.status === 'done') {
      onSaved(outcome.result, input);
    } else {
      showToast(t('core.queued'));
      onQueued?.(input);
    }
    form.reset(form.getValues());
  }

  const serverErrorMessage = command.error ? describeError(command.error) : undefined;
  return {
    form,
    control: form.control,
    submit: () => void form.handleSubmit(sendInput)(),
    errorMessage: Object.keys(errors).length > 0 ? t('core.checkFields') : serverErrorMessage,
    hasUnsavedChanges: isDirty,
    buttonProps: command.buttonProps,
    isSaved,
    abandonChanges() {
      submission.current = {valuesJson: JSON.stringify(form.getValues()), isAccepted: true};
    },
    draftId,
  };
}
