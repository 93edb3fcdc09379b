import Big from 'big.js';
import {useState, type ReactNode} from 'react';
import {Figures} from '../../components/blocks/Figures';
import {Segments} from '../../components/blocks/Segments';
import {HistoryList} from '../../components/records/HistoryList';
import {formatNumber} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {ProductCostHistory} from '../quality/ProductCostHistory';
import {BomTree} from './BomTree';
import {RouteCost} from './RouteCost';
import {RouteSteps} from './RouteSteps';
import type {RouteReply} from './types';
import {WhereUsed} from './WhereUsed';

type Segment = 'steps' | 'materials' | 'cost' | 'usedIn' | 'history';

export function RouteOverview({detail}: {detail: RouteReply}): ReactNode {
  const t = useTranslate();
  const [segment, setSegment] = useState<Segment>('steps');
  const {productId} = detail.product;
  const minutes = detail.steps.reduce((sum, step) => sum.plus(step.minutesPerUnit), Big(0));
  return (
    <>
      <Figures
        figures={[
          {label: t('routes.stepsTitle'), value: formatNumber(detail.steps.length)},
          {label: t('routes.materials'), value: formatNumber(detail.bom.length)},
          {
            label: t('routes.timePerUnit'),
            value: t('routes.minutes', {minutes: minutes.toFixed()}),
          },
        ]}
      />
      <Segments
        value={segment}
        onChange={setSegment}
        options={[
          {value: 'steps', label: t('routes.stepsTitle')},
          {value: 'materials', label: t('routes.materials')},
          detail.plannedCost && {value: 'cost', label: t('routes.cost')},
          {value: 'usedIn', label: t('routes.usedIn')},
          {value: 'history', label: t('core.historyTitle')},
        ]}
      />
      {segment === 'steps' && <RouteSteps detail={detail} />}
      {segment === 'materials' && <BomTree detail={detail} />}
      {segment === 'cost' && (
        <>
          <RouteCost detail={detail} />
          <ProductCostHistory productId={productId} />
        </>
      )}
      {segment === 'usedIn' && <WhereUsed detail={detail} />}
      {segment === 'history' && <HistoryList collection="routes" id={productId} />}
    </>
  );
}
