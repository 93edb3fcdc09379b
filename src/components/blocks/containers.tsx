import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radius, spacing} from '../../constants/theme';
import {layout} from '../base/layout';
import {Text, type TextProps} from '../base/Text';

/** A white bordered block on the 'page' background. */
export function Card({children}: {children: ReactNode}): ReactNode {
  return (
    <View testID="card" style={[layout.gutter, styles.card]}>
      {children}
    </View>
  );
}

/** The pale blue block to which a ListRow opens. Its children bring their own side margins. */
export function Panel({children}: {children: ReactNode}): ReactNode {
  return <View style={styles.panel}>{children}</View>;
}

/** A line of help, or a note, on a page. */
export function Paragraph({variant = 'meta', ...props}: Omit<TextProps, 'style'>): ReactNode {
  return <Text variant={variant} {...props} style={[layout.gutter, styles.paragraph]} />;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    marginTop: 10,
    padding: spacing.md,
    backgroundColor: colors.white,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radius.panel,
  },
  panel: {
    marginBottom: 10,
    paddingVertical: spacing.sm,
    backgroundColor: colors.strip,
    borderRadius: radius.control,
  },
  paragraph: {marginVertical: 6},
});
