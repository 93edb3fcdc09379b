import type {ReactNode} from 'react';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import type {PlanCostReport} from '../../../../domain/production/costReport';
import {TotalsBand} from '../../../components/frame/TotalsBand';
import {formatMoney} from '../../../locales/format';
import {useTranslate} from '../../../locales/i18n';
import {useCaller} from '../../../store/MemberContext';

interface PlanCostBandProps {
  report: Redacted<PlanCostReport>;
  isRunning: boolean;
}

export function PlanCostBand({report, isRunning}: PlanCostBandProps): ReactNode {
  const t = useTranslate();
  const {baseCurrency} = useCaller().company;
  return (
    <TotalsBand
      label={t(isRunning ? 'production.cost.soFar' : 'production.cost.total')}
      value={formatMoney(report.totalCost, baseCurrency)}
      breakdown={[
        {label: t('production.materials'), value: formatMoney(report.materialCost, baseCurrency)},
        {label: t('production.cost.labor'), value: formatMoney(report.laborCost, baseCurrency)},
        {
          label: t('production.cost.received'),
          value: formatMoney(report.receivedCost, baseCurrency),
        },
        {
          label: t(isRunning ? 'production.cost.unreceived' : 'production.cost.loss'),
          value: formatMoney(report.unreceivedCost, baseCurrency),
        },
      ]}
    />
  );
}
