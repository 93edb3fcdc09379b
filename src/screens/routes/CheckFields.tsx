import type {ReactNode} from 'react';
import {useFieldArray, type Control} from 'react-hook-form';
import {createId} from '../../../domain/core/ids';
import {ROUTE_LIMITS} from '../../../domain/routes/limits';
import type {QualityCheck} from '../../../domain/routes/records';
import type {RouteStepInput} from '../../../domain/routes/schemas';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {DecimalField, TextField} from '../../components/forms/fields';
import {ButtonRow} from '../../components/frame/ActionBar';
import {FieldGroup, FieldRow} from '../../components/inputs/FieldGroup';
import {useTranslate} from '../../locales/i18n';

const CHECK_KINDS: QualityCheck['kind'][] = ['measure', 'yesNo'];

export function CheckFields({control}: {control: Control<RouteStepInput>}): ReactNode {
  const t = useTranslate();
  const {fields, append, remove} = useFieldArray({control, name: 'checks', keyName: 'fieldKey'});
  const limit = ROUTE_LIMITS.checksPerStep;
  return (
    <>
      <SectionHeading icon="ruler" title={t('routes.checks.title')} count={fields.length} />
      {fields.map(({fieldKey, kind}, index) => (
        <FieldGroup key={fieldKey}>
          <TextField
            control={control}
            name={`checks.${index}.name`}
            label={t(`routes.checks.names.${kind}`, {position: index + 1})}
            trailingAction={{
              icon: 'close',
              label: t('routes.checks.remove', {position: index + 1}),
              onPress: () => remove(index),
            }}
          />
          {kind === 'measure' && (
            <FieldRow>
              <DecimalField
                isSigned
                control={control}
                name={`checks.${index}.min`}
                label={t('routes.checks.min')}
              />
              <DecimalField
                isSigned
                control={control}
                name={`checks.${index}.max`}
                label={t('routes.checks.max')}
              />
              <TextField
                control={control}
                name={`checks.${index}.unitLabel`}
                label={t('routes.checks.unit')}
                autoCapitalize="none"
                autoCorrect={false}
              />
            </FieldRow>
          )}
        </FieldGroup>
      ))}
      <FieldGroup>
        <ButtonRow
          actions={CHECK_KINDS.map(kind => ({
            label: t(`routes.checks.${kind}`),
            icon: 'plus',
            variant: 'outline',
            disabledReason:
              fields.length >= limit ? t('core.validation.maxItems', {limit}) : undefined,
            onPress: () =>
              append({id: createId(), name: '', kind, min: null, max: null, unitLabel: ''}),
          }))}
        />
      </FieldGroup>
    </>
  );
}
