import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Period} from '../../../domain/core/dates';
import {hasErrorCode} from '../../../domain/core/errors';
import {useApiQuery} from '../../api/useApiQuery';
import {layout} from '../../components/base/layout';
import {Notice} from '../../components/blocks/Notice';
import {PeriodFilter} from '../../components/frame/PeriodFilter';
import {getPresetPeriod} from '../../components/frame/periodPresets';
import {Screen} from '../../components/frame/Screen';
import {ScrollBody} from '../../components/frame/ScrollBody';
import {Strip, StripItem} from '../../components/frame/Strip';
import {useTranslate} from '../../locales/i18n';
import type {ScreenProps} from '../../navigation/types';
import {useInbox} from '../../store/InboxProvider';
import {useCaller} from '../../store/MemberContext';
import {DueReminders} from '../tasks/DueReminders';
import {HomeFigures} from './HomeFigures';
import {ModuleTiles} from './ModuleTiles';
import {PendingCounts} from './PendingCounts';
import {SetupSteps} from './SetupSteps';

const MIN_TWO_COLUMN_WIDTH = 740;

export function HomeScreen({navigation}: ScreenProps<'Home'>): ReactNode {
  const t = useTranslate();
  const {company} = useCaller();
  const {dueReminders} = useInbox();
  const [width, setWidth] = useState(0);
  // Home stays mounted for days, so the default follows the calendar instead of being stored.
  const [chosenPeriod, setPeriod] = useState<Period>();
  const period = chosenPeriod ?? getPresetPeriod('thisMonth');
  const {
    data: summary,
    error,
    refetch,
  } = useApiQuery('home.getSummary', {period}, {keepsPreviousData: true});
  const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH;
  return (
    <Screen
      title={t('core.appName')}
      background="page"
      actions={[
        {icon: 'magnify', label: t('core.search'), onPress: () => navigation.push('Search')},
        {
          icon: 'bell-outline',
          label: t('home.reminders'),
          badgeCount: dueReminders.filter(reminder => !reminder.isRead).length,
          onPress: () => navigation.push('Reminders'),
        },
      ]}>
      <Strip isFullWidth>
        <StripItem icon="domain" label={company.name} />
        <PeriodFilter value={period} onChange={setPeriod} />
      </Strip>
      <ScrollBody isFullWidth onRefresh={refetch}>
        <View
          onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width || width)}
          style={hasTwoColumns && styles.columns}>
          <View style={hasTwoColumns && layout.fill}>
            <HomeFigures figures={summary?.figures} period={period} />
            {error && !hasErrorCode(error, 'core.offline') && (
              <Notice
                tone="danger"
                title={t('home.figuresFailed')}
                detail={t('core.retry')}
                onPress={refetch}
              />
            )}
            <PendingCounts />
            <DueReminders />
            <SetupSteps loadedSteps={summary?.setupSteps} />
          </View>
          <View style={hasTwoColumns && layout.fill}>
            <ModuleTiles />
          </View>
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: {flexDirection: 'row'},
});
