import type {ReactNode} from 'react';
import {getEntryName} from '../../../domain/company/directory';
import type {InspectionRow} from '../../../domain/quality/inspectionRows';
import {Text} from '../../components/base/Text';
import {ListRow} from '../../components/blocks/ListRow';
import {formatDate, formatList, formatNumber, formatReference} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';

export function InspectionListRow({inspection}: {inspection: InspectionRow}): ReactNode {
  const t = useTranslate();
  const {members} = useCaller().company;
  const getOpener = useRecordOpener();
  const {passedQuantity, reportedQuantity, inspectedDate, defects} = inspection;
  const defectTexts = defects.map(
    ({reason, quantity}) => `${reason || t('production.noReason')} × ${formatNumber(quantity)}`,
  );
  return (
    <ListRow
      title={`${inspection.sku} ${inspection.stepName}`}
      amount={t('quality.passedOf', {passedQuantity, inspectedQuantity: reportedQuantity})}
      facts={[
        formatReference(inspection.number),
        inspectedDate && formatDate(inspectedDate),
        getEntryName(members, inspection.inspectorId),
      ]}
      pill={inspection.isRework && {label: t('production.rework'), tone: 'warning'}}
      onPress={getOpener('batches', inspection.id)}>
      {defectTexts.length > 0 && (
        <Text variant="meta" color="red">
          {formatList(defectTexts)}
        </Text>
      )}
    </ListRow>
  );
}
