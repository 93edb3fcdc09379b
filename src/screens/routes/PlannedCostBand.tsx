import type {ReactNode} from 'react';
import type {PlannedCost} from '../../../domain/routes/plannedCost';
import {TotalsBand} from '../../components/frame/TotalsBand';
import {formatPrice} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';

export function PlannedCostBand({cost}: {cost: Partial<PlannedCost>}): ReactNode {
  const t = useTranslate();
  const {baseCurrency} = useCaller().company;
  return (
    <TotalsBand
      label={t('routes.plannedUnitCost')}
      value={formatPrice(cost.unitCost, baseCurrency)}
      breakdown={[
        {label: t('routes.materials'), value: formatPrice(cost.materialCost, baseCurrency)},
        {label: t('routes.labor'), value: formatPrice(cost.laborCost, baseCurrency)},
      ]}
    />
  );
}
