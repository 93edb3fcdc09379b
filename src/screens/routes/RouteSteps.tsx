import type {ReactNode} from 'react';
import type {QualityCheck} from '../../../domain/routes/records';
import {Panel, Paragraph} from '../../components/blocks/containers';
import {DetailList} from '../../components/blocks/DetailList';
import {translate} from '../../locales/i18n';
import {StepRow} from './StepRow';
import type {RouteReply} from './types';

function describeTolerance(check: QualityCheck): string {
  if (check.kind === 'yesNo') {
    return translate('routes.checks.yesNo');
  }
  if (check.min === null) {
    return translate('routes.checks.atMost', check);
  }
  return translate(check.max === null ? 'routes.checks.atLeast' : 'routes.checks.between', check);
}

export function RouteSteps({detail}: {detail: RouteReply}): ReactNode {
  return detail.steps.map((step, index) => (
    <StepRow
      key={step.id}
      step={step}
      index={index}
      workCenters={detail.workCenters}
      footer={
        (step.instructions !== '' || step.checks.length > 0) && (
          <Panel>
            {step.instructions ? <Paragraph variant="body">{step.instructions}</Paragraph> : null}
            <DetailList
              details={step.checks.map(check => ({
                label: check.name,
                value: describeTolerance(check),
              }))}
            />
          </Panel>
        )
      }
    />
  ));
}
