import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {AQL_LEVELS, type WorkCenter} from '../../../domain/routes/records';
import {findToleranceError} from '../../../domain/routes/routeRules';
import {routeStepSchema, type RouteStepInput} from '../../../domain/routes/schemas';
import {Text} from '../../components/base/Text';
import {DecimalField, SelectField, SwitchField, TextField} from '../../components/forms/fields';
import {FieldGroup, FieldRow} from '../../components/inputs/FieldGroup';
import {useAccess} from '../../hooks/useAccess';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {describeError} from '../../locales/describe';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';
import {CheckFields} from './CheckFields';
import {EntrySheet, type EntryCallbacks} from './EntrySheet';

interface StepSheetProps extends EntryCallbacks<RouteStepInput> {
  step: RouteStepInput;
  workCenters: readonly WorkCenter[];
  isLastStep: boolean;
}

export function StepSheet({
  step,
  workCenters,
  isLastStep,
  onSubmit,
  ...callbacks
}: StepSheetProps): ReactNode {
  const t = useTranslate();
  const {canSee} = useAccess();
  const {baseCurrency} = useCaller().company;
  const form = useSchemaForm(routeStepSchema, step);
  const {control} = form;
  const needsInspection = useWatch({control, name: 'needsInspection'});

  function submitStep(values: RouteStepInput): void {
    for (const [index, check] of values.checks.entries()) {
      const error = findToleranceError(check);
      if (error) {
        form.setError(`checks.${index}.name`, {message: describeError(error)});
        return;
      }
    }
    onSubmit(values);
  }

  return (
    <EntrySheet
      {...callbacks}
      title={t(callbacks.onRemove ? 'routes.editor.editStep' : 'routes.editor.addStep')}
      form={form}
      onSubmit={submitStep}>
      <FieldGroup>
        <TextField
          control={control}
          name="name"
          label={t('routes.editor.stepName')}
          autoFocus={step.name === ''}
        />
        <SelectField
          control={control}
          name="workCenterId"
          label={t('routes.editor.workCenter')}
          hint={workCenters.length === 0 ? t('routes.editor.noWorkCenters') : undefined}
          options={[
            {value: null, label: t('core.none')},
            ...workCenters.map(({id, name}) => ({value: id, label: name})),
          ]}
        />
        <FieldRow>
          <DecimalField
            control={control}
            name="minutesPerUnit"
            label={t('routes.minutesPerUnit')}
          />
          {canSee('laborRate') && (
            <DecimalField
              control={control}
              name="laborRate"
              label={t('routes.editor.laborRate')}
              suffix={baseCurrency}
            />
          )}
        </FieldRow>
        <TextField
          control={control}
          name="instructions"
          label={t('routes.editor.instructions')}
          multiline
        />
        {isLastStep ? (
          <Text variant="meta">{t('routes.editor.lastStepHint')}</Text>
        ) : (
          <SwitchField
            control={control}
            name="needsInspection"
            label={t('routes.editor.needsInspection')}
          />
        )}
        <SelectField
          control={control}
          name="aql"
          label={t('routes.editor.sampling')}
          hint={needsInspection ? undefined : t('routes.editor.waivedHint')}
          options={[
            {value: null, label: t('routes.editor.noSampling')},
            ...AQL_LEVELS.map(aql => ({value: aql, label: t('routes.aqlLevel', {aql})})),
          ]}
        />
      </FieldGroup>
      <CheckFields control={control} />
    </EntrySheet>
  );
}
