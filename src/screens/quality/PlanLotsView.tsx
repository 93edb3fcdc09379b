import type {ReactNode} from 'react';
import {getLotKey} from '../../../domain/quality/trace';
import {useApiQuery} from '../../api/useApiQuery';
import {Paragraph} from '../../components/blocks/containers';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {QueryView} from '../../components/states/QueryView';
import {useTranslate} from '../../locales/i18n';
import {LotRow} from './LotRow';

export function PlanLotsView({planId}: {planId: string}): ReactNode {
  const t = useTranslate();
  return (
    <QueryView query={useApiQuery('quality.getPlanLots', {id: planId})}>
      {({outputLots, componentLots}) => (
        <>
          <SectionHeading
            icon="package-variant-closed"
            title={t('quality.outputLots')}
            count={outputLots.length}
          />
          {outputLots.length === 0 && <Paragraph>{t('quality.noOutputLots')}</Paragraph>}
          {outputLots.map(lot => (
            <LotRow key={getLotKey(lot)} lot={lot} />
          ))}
          <SectionHeading
            icon="cube-outline"
            title={t('quality.componentLots')}
            count={componentLots.length}
          />
          {componentLots.length === 0 && <Paragraph>{t('quality.noComponentLots')}</Paragraph>}
          {componentLots.map(lot => (
            <LotRow key={getLotKey(lot)} lot={lot} />
          ))}
        </>
      )}
    </QueryView>
  );
}
