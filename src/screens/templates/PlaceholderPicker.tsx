import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  EMAIL_PLACEHOLDERS,
  type EmailEntity,
  type Placeholder,
} from '../../../domain/templates/emailTemplates';
import {Text} from '../../components/base/Text';
import {Touchable} from '../../components/base/Touchable';
import {FieldFrame} from '../../components/inputs/FieldFrame';
import {colors, radius, sizes, spacing} from '../../constants/theme';
import {useTranslate} from '../../locales/i18n';

export function PlaceholderPicker({
  entity,
  onPick,
}: {
  entity: EmailEntity;
  onPick: (placeholder: Placeholder) => void;
}): ReactNode {
  const t = useTranslate();
  return (
    <FieldFrame label={t('templates.insertPlaceholder')}>
      <View style={styles.chips}>
        {EMAIL_PLACEHOLDERS[entity].map(placeholder => (
          <Touchable key={placeholder} onPress={() => onPick(placeholder)} style={styles.target}>
            <View style={styles.chip}>
              <Text variant="label">{t(`templates.placeholders.${placeholder}`)}</Text>
            </View>
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
  target: {minHeight: sizes.touchTarget, justifyContent: 'center'},
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radius.control,
    backgroundColor: colors.accentSoft,
  },
});
