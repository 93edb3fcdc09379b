import type {ReactNode} from 'react';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import type {BatchDetail} from '../../../../domain/production/replies';
import {getSamplingPlan} from '../../../../domain/production/sampling';
import {ProductStrip, Strip, StripItem} from '../../../components/frame/Strip';
import {useTranslate} from '../../../locales/i18n';
import {useRecordOpener} from '../../../navigation/useAppNavigation';

export function BatchStrips({batch}: {batch: Redacted<BatchDetail>}): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const {stepName, reportedQuantity: quantity, aql} = batch;
  return (
    <>
      <ProductStrip
        sku={batch.sku}
        name={batch.name}
        onPress={getOpener('products', batch.productId)}
      />
      <Strip>
        <StripItem
          icon="cog-outline"
          label={t(batch.isRework ? 'production.batch.reworkOf' : 'production.batch.batchOf', {
            stepName,
            quantity,
          })}
        />
        {aql && (
          <StripItem
            icon="flask-outline"
            label={t('production.samplingPlan', getSamplingPlan(aql, quantity))}
          />
        )}
      </Strip>
    </>
  );
}
