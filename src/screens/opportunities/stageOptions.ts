import {OPPORTUNITY_STAGES, type OpportunityStage} from '../../../domain/opportunities/records';
import type {Option} from '../../components/overlays/OptionPicker';
import {translate} from '../../locales/i18n';

export function getStageOptions(): Option<OpportunityStage>[] {
  return OPPORTUNITY_STAGES.map(stage => ({
    value: stage,
    label: translate(`opportunities.stages.${stage}`),
  }));
}
