import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {countPendingByType} from '../../../domain/home/pendingCounts';
import {Text} from '../../components/base/Text';
import {Touchable} from '../../components/base/Touchable';
import {Grid} from '../../components/blocks/Grid';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {colors, radius, spacing} from '../../constants/theme';
import {describeStep} from '../../locales/describe';
import {formatNumber, UNKNOWN_FIGURE} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useAppNavigation} from '../../navigation/useAppNavigation';
import {useInbox} from '../../store/InboxProvider';
import {useCaller} from '../../store/MemberContext';

export function PendingCounts(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const {role} = useCaller();
  const {todoTasks, areTasksLoaded} = useInbox();
  return (
    <>
      <SectionHeading
        icon="checkbox-marked-circle-outline"
        title={t('home.pending')}
        count={areTasksLoaded ? todoTasks.length : undefined}
        action={{label: t('core.seeAll'), onPress: () => navigation.push('TaskList')}}
      />
      <Grid minCellWidth={88} isBalanced>
        {countPendingByType(role, todoTasks).map(({type, count}) => (
          <Touchable
            key={type}
            aria-label={t('home.pendingCount', {label: describeStep(type, 'label'), count})}
            onPress={() => navigation.push('TaskList', {type})}
            style={styles.tile}>
            <Text variant="figure" color={count > 0 ? 'navy' : 'muted'}>
              {areTasksLoaded ? formatNumber(count) : UNKNOWN_FIGURE}
            </Text>
            <Text variant="caption" align="center">
              {describeStep(type, 'label')}
            </Text>
          </Touchable>
        ))}
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    backgroundColor: colors.white,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radius.panel,
  },
});
