import {orderBy} from 'es-toolkit';
import {calculatePercent, prorateAmount, type Decimal} from '../core/decimal';
import {CHANNELS, type Channel} from '../leads/channels';
import {FUNNEL_STAGES, type FunnelStage} from '../leads/progress';
import {sumCentsCounter, sumCounter} from './counters';
import type {DailyTotals, LeadCounters} from './records';

export interface StageFigures {
  stage: FunnelStage;
  leadCount: number;
  /** The share that reached the next stage. Null for an empty stage and for the last one. */
  nextStagePercent: Decimal | null;
}

export interface AcquisitionFigures {
  leadCount: number;
  convertedCount: number;
  convertedPercent: Decimal | null;
  spend: Decimal;
  /** Null when nobody converted. */
  spendPerCustomer: Decimal | null;
}

export interface Funnel {
  stages: StageFigures[];
  total: AcquisitionFigures;
  channels: (AcquisitionFigures & {channel: Channel})[];
}

function sumAcquisition(groups: (LeadCounters | undefined)[]): AcquisitionFigures {
  const leadCount = sumCounter(groups, 'created');
  const convertedCount = sumCounter(groups, 'converted');
  const spend = sumCentsCounter(groups, 'spendCents');
  return {
    leadCount,
    convertedCount,
    convertedPercent: calculatePercent(convertedCount, leadCount),
    spend,
    spendPerCustomer: convertedCount === 0 ? null : prorateAmount(spend, 1, convertedCount),
  };
}

export function buildFunnel(days: readonly Pick<DailyTotals, 'leadsByChannel'>[]): Funnel {
  const groups = days.flatMap(day => Object.values(day.leadsByChannel ?? {}));
  const stages = FUNNEL_STAGES.map((stage, index) => {
    const leadCount = sumCounter(groups, stage);
    const nextStage = FUNNEL_STAGES[index + 1];
    return {
      stage,
      leadCount,
      nextStagePercent: nextStage
        ? calculatePercent(sumCounter(groups, nextStage), leadCount)
        : null,
    };
  });
  const channels = CHANNELS.map(channel => ({
    channel,
    ...sumAcquisition(days.map(day => day.leadsByChannel?.[channel])),
  })).filter(figures => figures.leadCount > 0);
  return {
    stages,
    total: sumAcquisition(groups),
    channels: orderBy(channels, ['convertedCount', 'leadCount'], ['desc', 'desc']),
  };
}
