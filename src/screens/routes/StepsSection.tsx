import {useState, type ReactNode} from 'react';
import {useController, type UseFormReturn} from 'react-hook-form';
import {ZERO_AMOUNT} from '../../../domain/core/decimal';
import {createId} from '../../../domain/core/ids';
import {upsertById} from '../../../domain/core/upsertById';
import {ROUTE_LIMITS} from '../../../domain/routes/limits';
import type {WorkCenter} from '../../../domain/routes/records';
import type {RouteStepInput, SaveRouteInput} from '../../../domain/routes/schemas';
import {moveStepUp, requireFinalInspection} from '../../../domain/routes/editing';
import {IconButton} from '../../components/base/IconButton';
import {Notice} from '../../components/blocks/Notice';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {useTranslate} from '../../locales/i18n';
import {getAddAction} from './getAddAction';
import {StepRow} from './StepRow';
import {StepSheet} from './StepSheet';

interface StepsSectionProps {
  form: UseFormReturn<SaveRouteInput>;
  workCenters: readonly WorkCenter[];
}

function buildEmptyStep(): RouteStepInput {
  return {
    id: createId(),
    name: '',
    workCenterId: null,
    minutesPerUnit: '1',
    laborRate: ZERO_AMOUNT,
    instructions: '',
    needsInspection: true,
    aql: null,
    checks: [],
  };
}

export function StepsSection({form, workCenters}: StepsSectionProps): ReactNode {
  const t = useTranslate();
  const {field, fieldState} = useController({control: form.control, name: 'steps'});
  const [editedStep, setEditedStep] = useState<RouteStepInput | null>(null);
  const steps = field.value;
  const isNewStep = !steps.some(({id}) => id === editedStep?.id);
  const addStep = (): void => setEditedStep(buildEmptyStep());

  function applySteps(newSteps: RouteStepInput[]): void {
    field.onChange(requireFinalInspection(newSteps));
    setEditedStep(null);
    // The materials of a removed step move to the first step.
    const [firstStep] = newSteps;
    for (const [index, {stepId}] of form.getValues('bom').entries()) {
      if (firstStep && !newSteps.some(({id}) => id === stepId)) {
        form.setValue(`bom.${index}.stepId`, firstStep.id, {shouldDirty: true});
      }
    }
  }

  function removeEditedStep(): void {
    applySteps(steps.filter(({id}) => id !== editedStep?.id));
  }

  return (
    <>
      <SectionHeading
        icon="source-commit"
        title={t('routes.stepsTitle')}
        count={steps.length}
        action={getAddAction(steps.length, ROUTE_LIMITS.steps, {
          label: t('routes.editor.addStep'),
          onPress: addStep,
        })}
      />
      {steps.length === 0 && (
        <Notice
          tone={fieldState.error ? 'danger' : 'warning'}
          icon="plus-circle-outline"
          title={t('routes.editor.firstStep')}
          detail={t('routes.editor.stepsHelp')}
          onPress={addStep}
        />
      )}
      {steps.map((step, index) => (
        <StepRow
          key={step.id}
          step={step}
          index={index}
          workCenters={workCenters}
          onPress={() => setEditedStep(step)}
          trailing={
            steps.length > 1 && (
              <IconButton
                icon={index === 0 ? 'arrow-down' : 'arrow-up'}
                label={t(index === 0 ? 'routes.editor.moveDown' : 'routes.editor.moveUp', {
                  name: step.name,
                })}
                onPress={() => applySteps(moveStepUp(steps, Math.max(index, 1)))}
              />
            )
          }
        />
      ))}
      {editedStep && (
        <StepSheet
          step={editedStep}
          workCenters={workCenters}
          isLastStep={isNewStep || steps[steps.length - 1]?.id === editedStep.id}
          onSubmit={step => applySteps(upsertById(steps, step))}
          onRemove={isNewStep ? undefined : removeEditedStep}
          onClose={() => setEditedStep(null)}
        />
      )}
    </>
  );
}
