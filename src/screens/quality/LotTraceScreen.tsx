import {uniqBy} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {getCallerAudienceKeys} from '../../../domain/access/scope';
import {getLotKey, TRACE_LIMITS, type LotTrace} from '../../../domain/quality/trace';
import {useApiQuery} from '../../api/useApiQuery';
import {Figures} from '../../components/blocks/Figures';
import {Notice} from '../../components/blocks/Notice';
import {Segments} from '../../components/blocks/Segments';
import {Screen} from '../../components/frame/Screen';
import {ScrollBody} from '../../components/frame/ScrollBody';
import {ProductStrip} from '../../components/frame/Strip';
import {QueryScreen} from '../../components/states/QueryScreen';
import {formatNumber} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {BackwardTraceView} from './BackwardTraceView';
import {ForwardTraceView} from './ForwardTraceView';

type Direction = 'backward' | 'forward';

function TraceBody({trace}: {trace: LotTrace}): ReactNode {
  const t = useTranslate();
  const {lot, deliveries, remainingLots} = trace;
  // A bought lot has no history in the workshop, so its trace opens on where it went.
  const [direction, setDirection] = useState<Direction>(lot.plan ? 'backward' : 'forward');
  const canSeeAllDeliveries = getCallerAudienceKeys(useCaller(), 'stockDocs') === null;
  const onHand = remainingLots.find(other => getLotKey(other) === getLotKey(lot))?.quantity ?? 0;
  const customerCount = uniqBy(deliveries, delivery => delivery.customerName).length;
  return (
    <>
      <Figures
        figures={[
          {label: t('quality.trace.received'), value: formatNumber(lot.quantity)},
          {label: t('quality.trace.onHand'), value: formatNumber(onHand)},
          canSeeAllDeliveries && {
            label: t('quality.trace.customers'),
            value: formatNumber(customerCount),
          },
        ]}
      />
      {trace.isTruncated && <Notice title={t('quality.trace.truncated', TRACE_LIMITS)} />}
      <Segments
        value={direction}
        onChange={setDirection}
        options={[
          {value: 'backward', label: t('quality.trace.backward')},
          {value: 'forward', label: t('quality.trace.forward')},
        ]}
      />
      {direction === 'backward' ? (
        <BackwardTraceView trace={trace} />
      ) : (
        <ForwardTraceView trace={trace} canSeeAllDeliveries={canSeeAllDeliveries} />
      )}
    </>
  );
}

export function LotTraceScreen({route}: ScreenProps<'LotTrace'>): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const {productId, lotId} = route.params;
  const query = useApiQuery('quality.traceLot', {productId, lotId});
  return (
    <QueryScreen title={t('quality.trace.title')} query={query}>
      {trace => (
        <Screen title={t('quality.lot', {number: trace.lot.lotNumber})}>
          <ProductStrip
            sku={trace.lot.sku}
            name={trace.lot.name}
            onPress={getOpener('products', productId)}
          />
          <ScrollBody onRefresh={query.refetch}>
            <TraceBody trace={trace} />
          </ScrollBody>
        </Screen>
      )}
    </QueryScreen>
  );
}
