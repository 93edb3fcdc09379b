import {Fragment, type ReactNode} from 'react';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import type {PlanDetail} from '../../../../domain/production/replies';
import {SectionHeading} from '../../../components/blocks/SectionHeading';
import {EmptyState} from '../../../components/states/EmptyState';
import {useTranslate} from '../../../locales/i18n';
import {RequirementsView} from '../../planning/RequirementsView';
import {MaterialListRow} from '../MaterialListRow';

/** What each step needs and has drawn, and whether stock covers the rest. */
export function PlanMaterials({plan}: {plan: Redacted<PlanDetail>}): ReactNode {
  const t = useTranslate();
  if (plan.materials.length === 0) {
    return <EmptyState icon="cube-outline" message={t('production.plan.noMaterials')} />;
  }
  const sections = plan.steps.map((step, stepIndex) => {
    const materials = plan.materials.filter(material => material.stepIndex === stepIndex);
    return (
      materials.length > 0 && (
        <Fragment key={step.id}>
          <SectionHeading icon="cube-outline" title={step.name} count={materials.length} />
          {materials.map(material => (
            <MaterialListRow key={material.id} material={material} productUnit={plan.unit} />
          ))}
        </Fragment>
      )
    );
  });
  const hasUndrawnMaterial = plan.materials.some(
    material => material.usedQuantity + material.heldQuantity < material.neededQuantity,
  );
  return (
    <>
      {sections}
      {hasUndrawnMaterial && (
        <>
          <SectionHeading icon="dolly" title={t('production.plan.stillToDraw')} />
          <RequirementsView planId={plan.id} />
        </>
      )}
    </>
  );
}
