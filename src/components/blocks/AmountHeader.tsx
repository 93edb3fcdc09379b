import type {ReactNode} from 'react';
import {View} from 'react-native';
import {layout} from '../base/layout';
import {Pill, type PillProps} from '../base/Pill';
import {Text} from '../base/Text';

interface AmountHeaderProps {
  label: string;
  /** Undefined when the role may not see it. */
  amount: string | undefined;
  pill: PillProps;
}

/** Opens the detail of a record that is about one amount. */
export function AmountHeader({label, amount, pill}: AmountHeaderProps): ReactNode {
  return (
    <View role="group" aria-label={label} style={[layout.block, layout.row]}>
      <View style={layout.fill}>
        <Text variant={amount ? 'meta' : 'heading'}>{label}</Text>
        {amount ? <Text variant="figure">{amount}</Text> : null}
      </View>
      <Pill {...pill} />
    </View>
  );
}
