import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {hasModule, MODULES} from '../../../domain/access/permissions';
import {Icon} from '../../components/base/Icon';
import {Text} from '../../components/base/Text';
import {Touchable} from '../../components/base/Touchable';
import {Grid} from '../../components/blocks/Grid';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {colors, radius, sizes, spacing} from '../../constants/theme';
import {useTranslate} from '../../locales/i18n';
import {MODULE_DESTINATIONS} from '../../navigation/destinations';
import {openTab} from '../../navigation/navigationRef';
import {useCaller} from '../../store/MemberContext';

export function ModuleTiles(): ReactNode {
  const t = useTranslate();
  const {role} = useCaller();
  return (
    <>
      <SectionHeading icon="view-grid-outline" title={t('home.modules')} />
      <Grid minCellWidth={88} gap={0}>
        {MODULES.filter(module => hasModule(role, module)).map(module => (
          <Touchable key={module} onPress={() => openTab(role, module)} style={styles.tile}>
            <View style={styles.iconBox}>
              <Icon name={MODULE_DESTINATIONS[module].icon} size={sizes.barIcon} color="navy" />
            </View>
            <Text variant="caption" align="center">
              {t(`access.modules.${module}`)}
            </Text>
          </Touchable>
        ))}
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', gap: spacing.xs, paddingBottom: 10},
  iconBox: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.strip,
  },
});
