import type {ReactNode} from 'react';
import type {LotOrigin, LotTrace} from '../../../domain/quality/trace';
import {ListRow} from '../../components/blocks/ListRow';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {TreeIndent} from '../../components/blocks/TreeIndent';
import {formatReference} from '../../locales/format';
import {translate, useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {InspectionListRow} from './InspectionListRow';
import {LotRow} from './LotRow';

function describeOrigin({plan, partyName, kind}: LotOrigin): string {
  return plan
    ? translate('quality.trace.madeBy', {number: plan.number})
    : partyName || translate(`stock.movementKinds.${kind}`);
}

export function BackwardTraceView({trace}: {trace: LotTrace}): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const {lot, inspections, componentLots} = trace;
  return (
    <>
      <ListRow
        title={describeOrigin(lot)}
        facts={[formatReference(lot.lotNumber), t('quality.trace.receivedOn', {date: lot.date})]}
        onPress={
          lot.plan ? getOpener('productionPlans', lot.plan.id) : getOpener('stockDocs', lot.lotId)
        }
      />
      {inspections.length > 0 && (
        <SectionHeading
          icon="check-decagram-outline"
          title={t('quality.trace.inspections')}
          count={inspections.length}
        />
      )}
      {inspections.map(inspection => (
        <InspectionListRow key={inspection.id} inspection={inspection} />
      ))}
      {componentLots.length > 0 && (
        <SectionHeading
          icon="file-tree-outline"
          title={t('quality.componentLots')}
          count={componentLots.length}
        />
      )}
      {componentLots.map((component, index) => (
        <LotRow
          key={index}
          lot={component}
          facts={[describeOrigin(component)]}
          leading={<TreeIndent depth={component.depth - 1} />}
        />
      ))}
    </>
  );
}
