import type {ReactNode} from 'react';
import {Panel, Paragraph} from '../../components/blocks/containers';
import {DetailList} from '../../components/blocks/DetailList';
import {describeCheck} from '../production/productionText';
import {StepRow} from './StepRow';
import type {RouteReply} from './types';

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
