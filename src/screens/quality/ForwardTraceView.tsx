import type {ReactNode} from 'react';
import {getLotKey, type ForwardTrace} from '../../../domain/quality/trace';
import {Paragraph} from '../../components/blocks/containers';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {formatDate, formatReference} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {LotRow} from './LotRow';

interface ForwardTraceViewProps {
  trace: ForwardTrace;
  canSeeAllDeliveries: boolean;
}

export function ForwardTraceView({trace, canSeeAllDeliveries}: ForwardTraceViewProps): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const {deliveries, uses, remainingLots} = trace;
  return (
    <>
      <SectionHeading
        icon="ferry"
        title={t('quality.trace.deliveries')}
        count={deliveries.length}
      />
      {!canSeeAllDeliveries && <Paragraph>{t('quality.trace.limitedAccess')}</Paragraph>}
      {canSeeAllDeliveries && deliveries.length === 0 && (
        <Paragraph>{t('quality.trace.noDeliveries')}</Paragraph>
      )}
      {deliveries.map((delivery, index) => (
        <LotRow
          key={index}
          lot={delivery}
          title={delivery.customerName}
          facts={[formatReference(delivery.noteNumber), formatDate(delivery.date)]}
          onPress={getOpener('stockDocs', delivery.noteId)}
        />
      ))}
      {uses.length > 0 && (
        <SectionHeading icon="factory" title={t('quality.trace.uses')} count={uses.length} />
      )}
      {uses.map((use, index) => (
        <LotRow
          key={index}
          lot={use}
          title={`${use.plan.number} ${use.madeProduct.name}`}
          onPress={getOpener('productionPlans', use.plan.id)}
        />
      ))}
      {remainingLots.length > 0 && (
        <SectionHeading
          icon="package-variant-closed"
          title={t('quality.trace.remaining')}
          count={remainingLots.length}
        />
      )}
      {remainingLots.map(lot => (
        <LotRow key={getLotKey(lot)} lot={lot} onPress={getOpener('products', lot.productId)} />
      ))}
    </>
  );
}
