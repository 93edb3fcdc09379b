import type {ReactNode} from 'react';
import type {QualityCheck} from '../../../domain/routes/records';
import {Panel, Paragraph} from '../../components/blocks/containers';
import {DetailList} from '../../components/blocks/DetailList';
import {translate} from '../../locales/i18n';
import {describeLimits} from '../production/productionText';
import {StepRow} from './StepRow';
import type {RouteReply} from './types';

function describeCheck(check: QualityCheck): string {
  return check.kind === 'yesNo' ? translate('routes.checks.yesNo') : describeLimits(check);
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
                value: describeCheck(check),
              }))}
            />
          </Panel>
        )
      }
    />
  ));
}
