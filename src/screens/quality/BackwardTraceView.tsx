import type {ReactNode} from 'react';
import {getEntryName} from '../../../domain/company/directory';
import type {InspectionRow, LotOrigin, LotTrace} from '../../../domain/quality/trace';
import {Text} from '../../components/base/Text';
import {ListRow} from '../../components/blocks/ListRow';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {formatDate, formatNumber, formatReference} from '../../locales/format';
import {translate, useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import {TreeIndent} from '../routes/TreeIndent';
import {LotRow} from './LotRow';

function describeOrigin({plan, partyName, kind}: LotOrigin): string {
  return plan
    ? translate('quality.trace.madeBy', {number: plan.number})
    : partyName || translate(`stock.movementKinds.${kind}`);
}

function InspectionListRow({inspection}: {inspection: InspectionRow}): ReactNode {
  const t = useTranslate();
  const {members} = useCaller().company;
  const getOpener = useRecordOpener();
  const {passedQuantity, reportedQuantity, inspectedDate, defects} = inspection;
  const defectTexts = defects.map(
    ({reason, quantity}) => `${reason || t('production.noReason')} × ${formatNumber(quantity)}`,
  );
  return (
    <ListRow
      title={inspection.stepName}
      amount={t('quality.passedOf', {passedQuantity, inspectedQuantity: reportedQuantity})}
      facts={[
        formatReference(inspection.number),
        inspectedDate && formatDate(inspectedDate),
        getEntryName(members, inspection.inspectorId),
      ]}
      pill={inspection.isRework && {label: t('quality.trace.rework'), tone: 'warning'}}
      onPress={getOpener('batches', inspection.id)}>
      {defectTexts.length > 0 && (
        <Text variant="meta" color="red">
          {defectTexts.join(', ')}
        </Text>
      )}
    </ListRow>
  );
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
