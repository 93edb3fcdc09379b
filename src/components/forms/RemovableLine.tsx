import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../constants/theme';
import {IconButton} from '../base/IconButton';
import {ListRow, type ListRowProps} from '../blocks/ListRow';

interface RemovableLineProps extends Pick<ListRowProps, 'title' | 'facts'> {
  removeLabel: string;
  onRemove: () => void;
  /** The line's fields. */
  children: ReactNode;
}

/** One line of a form's list, with its fields below its title. */
export function RemovableLine({
  removeLabel,
  onRemove,
  children,
  ...rowProps
}: RemovableLineProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      trailing={<IconButton icon="close" color="muted" label={removeLabel} onPress={onRemove} />}
      footer={<View style={styles.fields}>{children}</View>}
    />
  );
}

const styles = StyleSheet.create({fields: {gap: spacing.sm, paddingBottom: spacing.md}});
