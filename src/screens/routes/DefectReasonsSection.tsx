import {union, without} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';
import {createObjectSchema} from '../../../domain/core/schemas';
import {ROUTE_LIMITS} from '../../../domain/routes/limits';
import {labelSchema, type VersionedWorkshop} from '../../../domain/routes/schemas';
import {IconButton} from '../../components/base/IconButton';
import {Paragraph} from '../../components/blocks/containers';
import {ListRow} from '../../components/blocks/ListRow';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {TextField} from '../../components/forms/fields';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {useTranslate} from '../../locales/i18n';
import {EntrySheet, type EntryCallbacks} from './EntrySheet';
import {getAddAction} from './getAddAction';

interface ReasonValues {
  reason: string;
}

const reasonValuesSchema = createObjectSchema<ReasonValues>({reason: labelSchema});

function NewReasonSheet(callbacks: EntryCallbacks<ReasonValues>): ReactNode {
  const t = useTranslate();
  const form = useSchemaForm(reasonValuesSchema, {reason: ''});
  return (
    <EntrySheet {...callbacks} title={t('routes.workshop.addReason')} form={form}>
      <FieldGroup>
        <TextField control={form.control} name="reason" label={t('core.reason')} autoFocus />
      </FieldGroup>
    </EntrySheet>
  );
}

export function DefectReasonsSection({control}: {control: Control<VersionedWorkshop>}): ReactNode {
  const t = useTranslate();
  const sheet = useDisclosure();
  const {field, fieldState} = useController({control, name: 'defectReasons'});
  const reasons = field.value;

  function addReason({reason}: ReasonValues): void {
    field.onChange(union(reasons, [reason]));
    sheet.close();
  }

  return (
    <>
      <SectionHeading
        icon="alert-circle-outline"
        title={t('routes.workshop.defectReasons')}
        count={reasons.length}
        action={getAddAction(reasons.length, ROUTE_LIMITS.defectReasons, {
          label: t('routes.workshop.addReason'),
          onPress: sheet.open,
        })}
      />
      {reasons.map(reason => (
        <ListRow
          key={reason}
          title={reason}
          trailing={
            <IconButton
              icon="close"
              color="muted"
              label={t('routes.removeNamed', {name: reason})}
              onPress={() => field.onChange(without(reasons, reason))}
            />
          }
        />
      ))}
      {fieldState.error && <Paragraph color="red">{fieldState.error.message}</Paragraph>}
      {sheet.isOpen && <NewReasonSheet onSubmit={addReason} onClose={sheet.close} />}
    </>
  );
}
