import {sumBy} from 'es-toolkit';
import type {ReactNode} from 'react';
import {sumAmounts} from '../../../domain/core/decimal';
import type {StageTotals} from '../../../domain/opportunities/operations';
import type {OpportunityStage} from '../../../domain/opportunities/records';
import {BarRow} from '../../components/blocks/bars';
import {createBarScale} from '../../components/blocks/barScale';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {TotalsBand} from '../../components/frame/TotalsBand';
import {formatMoney} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';

interface PipelineProps {
  pipeline: readonly StageTotals[];
}

export function PipelineChart({
  pipeline,
  onSelect,
}: PipelineProps & {onSelect: (stage: OpportunityStage) => void}): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const getFraction = createBarScale(pipeline.map(totals => totals.amount));
  if (pipeline.every(totals => totals.count === 0)) {
    return null;
  }
  return (
    <>
      <SectionHeading icon="chart-timeline" title={t('home.figures.pipeline')} />
      {pipeline.map(({stage, count, amount}) => (
        <BarRow
          key={stage}
          label={t('opportunities.stageWithCount', {
            stage: t(`opportunities.stages.${stage}`),
            count,
          })}
          value={formatMoney(amount, company.baseCurrency)}
          fraction={getFraction(amount)}
          onPress={() => onSelect(stage)}
        />
      ))}
      <SectionHeading icon="target" title={t('opportunities.newestFirst')} />
    </>
  );
}

export function PipelineTotal({pipeline}: PipelineProps): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const count = sumBy(pipeline, totals => totals.count);
  if (count === 0) {
    return null;
  }
  return (
    <TotalsBand
      label={t('opportunities.total', {count})}
      value={formatMoney(sumAmounts(pipeline.map(totals => totals.amount)), company.baseCurrency)}
    />
  );
}
