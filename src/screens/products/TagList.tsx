import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/base/Button';
import {layout} from '../../components/base/layout';
import {Text} from '../../components/base/Text';
import {colors, radius, spacing} from '../../constants/theme';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useTranslate} from '../../locales/i18n';

const COLLAPSED_TAG_COUNT = 12;

/** Short texts that wrap and can be copied, such as OEM numbers. */
export function TagList({tags}: {tags: readonly string[]}): ReactNode {
  const t = useTranslate();
  const expansion = useDisclosure();
  const shownTags = expansion.isOpen ? tags : tags.slice(0, COLLAPSED_TAG_COUNT);
  return (
    <>
      <View style={[layout.gutter, styles.tags]}>
        {tags.length === 0 && <Text variant="meta">{t('products.notGiven')}</Text>}
        {shownTags.map((tag, index) => (
          <View key={index} style={[layout.shrink, styles.tag]}>
            <Text variant="label" selectable>
              {tag}
            </Text>
          </View>
        ))}
      </View>
      {shownTags.length < tags.length && (
        <Button variant="link" label={t('core.seeAll')} onPress={expansion.open} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tags: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  tag: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.stripRule,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
});
