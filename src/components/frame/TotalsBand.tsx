import {compact} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../../constants/theme';
import {Icon} from '../base/Icon';
import {layout} from '../base/layout';
import type {OptionalItems} from '../base/optionalItems';
import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';
import {DetailList, type Detail} from '../blocks/DetailList';

interface TotalsBandProps {
  label: string;
  value: string;
  breakdown?: OptionalItems<Detail>;
}

export function TotalsBand({label, value, breakdown = []}: TotalsBandProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const hasBreakdown = compact(breakdown).length > 0;
  return (
    <View style={styles.band}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={hasBreakdown ? () => setIsExpanded(!isExpanded) : undefined}
        style={[layout.band, layout.contentWidth, styles.total]}>
        <Text variant="label" color="white" style={styles.label}>
          {label}
        </Text>
        <Text variant="total" color="white">
          {value}
        </Text>
        {hasBreakdown && (
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-right'} color="white" />
        )}
      </Touchable>
      {isExpanded && (
        <View style={styles.breakdown}>
          <View style={layout.contentWidth}>
            <DetailList details={breakdown} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {backgroundColor: colors.navy},
  total: {flexWrap: 'wrap', alignContent: 'center', rowGap: 0},
  label: {flexGrow: 1, flexBasis: '30%', fontWeight: '600', textTransform: 'uppercase'},
  breakdown: {paddingVertical: spacing.xs, backgroundColor: colors.strip},
});
