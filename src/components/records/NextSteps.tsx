import {compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import type {PendingStep} from '../../../domain/core/records';
import {describeAssignee, describeStep} from '../../locales/describe';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';
import {Notice} from '../blocks/Notice';

/** A yellow card for each pending step, naming who has it. */
export function NextSteps({
  steps = [],
  onPress,
}: {
  steps: readonly PendingStep[] | undefined;
  onPress?: () => void;
}): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  return steps.map(({type, assignee, dueDate}) => (
    <Notice
      key={type}
      icon="arrow-right-circle-outline"
      title={describeStep(type, 'title')}
      detail={compact([
        describeAssignee(company, assignee),
        dueDate && t('core.dueOn', {date: dueDate}),
      ]).join(' · ')}
      onPress={onPress}
    />
  ));
}
