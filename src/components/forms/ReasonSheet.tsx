import type {ReactNode} from 'react';
import type {ReasonInput, VersionedInput} from '../../../domain/core/inputs';
import type {CommandName, CommandWithInput, InputOf} from '../../../domain/registry/operations';
import {useCommandForm, type CommandForm} from '../../hooks/useCommandForm';
import {useTranslate} from '../../locales/i18n';
import {Paragraph} from '../blocks/containers';
import {FieldGroup} from '../inputs/FieldGroup';
import {TextField} from './fields';
import {FormSheet} from './FormScreen';

interface ReasonSheetProps {
  operation: CommandWithInput<ReasonInput>;
  record: VersionedInput;
  /** A verb that names the action. It titles the sheet and its button. */
  label: string;
  /** Says what the action will do. */
  message?: string;
  onClose: () => void;
  onDone?: () => void;
}

/** Asks for a reason and runs a rejection, cancellation or reversal. */
export function ReasonSheet({
  operation,
  record,
  label,
  message,
  onClose,
  onDone,
}: ReasonSheetProps): ReactNode {
  const t = useTranslate();
  const input: ReasonInput = {id: record.id, version: record.version, reason: ''};
  const commandForm = useCommandForm<CommandName>(
    operation,
    input as unknown as InputOf<CommandName>,
    {
      onSaved() {
        onClose();
        onDone?.();
      },
    },
  ) as unknown as CommandForm<ReasonInput>;
  return (
    <FormSheet
      title={label}
      submitLabel={label}
      submitVariant="danger"
      commandForm={commandForm}
      onClose={onClose}>
      {message ? <Paragraph variant="body">{message}</Paragraph> : null}
      <FieldGroup>
        <TextField
          control={commandForm.control}
          name="reason"
          label={t('core.reason')}
          multiline
          autoFocus
        />
      </FieldGroup>
    </FormSheet>
  );
}
