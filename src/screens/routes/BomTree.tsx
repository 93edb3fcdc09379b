import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {getEntryName} from '../../../domain/company/directory';
import {IconButton} from '../../components/base/IconButton';
import {Paragraph} from '../../components/blocks/containers';
import {ListRow} from '../../components/blocks/ListRow';
import {TreeIndent} from '../../components/blocks/TreeIndent';
import {sizes} from '../../constants/theme';
import {formatPrice, formatUnits} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {useCaller} from '../../store/MemberContext';
import type {ComponentReply, RouteReply} from './types';

interface BomNodeProps {
  detail: RouteReply;
  line: ComponentReply;
  depth: number;
}

// A shared sub-assembly repeats under each of its parents, so a large tree opens one node at a time.
const MAX_EXPANDED_ASSEMBLIES = 5;

function BomNode({detail, line, depth}: BomNodeProps): ReactNode {
  const t = useTranslate();
  const {baseCurrency} = useCaller().company;
  const getOpener = useRecordOpener();
  const [isExpanded, setIsExpanded] = useState(
    depth === 0 && detail.subAssemblies.length <= MAX_EXPANDED_ASSEMBLIES,
  );
  const childLines = detail.subAssemblies.find(
    ({productId}) => productId === line.productId,
  )?.lines;
  return (
    <>
      <ListRow
        title={line.name}
        amount={formatUnits(Number(line.quantityPerUnit), line.unit)}
        facts={[
          line.sku,
          depth === 0 && getEntryName(detail.steps, line.stepId),
          line.unitCost !== undefined && formatPrice(line.unitCost, baseCurrency),
          t('routes.available', {count: line.available}),
        ]}
        onPress={getOpener(childLines ? 'routes' : 'products', line.productId)}
        leading={<TreeIndent depth={depth} />}
        trailing={
          detail.subAssemblies.length > 0 && (
            <View style={styles.toggle}>
              {Boolean(childLines?.length) && (
                <IconButton
                  icon={isExpanded ? 'chevron-up' : 'chevron-down'}
                  label={t(isExpanded ? 'routes.collapse' : 'routes.expand', {sku: line.sku})}
                  onPress={() => setIsExpanded(!isExpanded)}
                />
              )}
            </View>
          )
        }
      />
      {isExpanded &&
        childLines?.map(child => (
          <BomNode key={child.id} detail={detail} line={child} depth={depth + 1} />
        ))}
    </>
  );
}

export function BomTree({detail}: {detail: RouteReply}): ReactNode {
  const t = useTranslate();
  if (detail.bom.length === 0) {
    return <Paragraph>{t('routes.noMaterials')}</Paragraph>;
  }
  return detail.bom.map(line => <BomNode key={line.id} detail={detail} line={line} depth={0} />);
}

const styles = StyleSheet.create({
  // Also reserved on rows without a toggle, so that the quantities line up.
  toggle: {width: sizes.touchTarget},
});
