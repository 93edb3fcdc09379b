import type {ReactNode} from 'react';
import {LIMITS} from '../../../domain/core/limits';
import {Screen} from '../../components/frame/Screen';
import {ScrollBody} from '../../components/frame/ScrollBody';
import {EmptyState} from '../../components/states/EmptyState';
import {useTranslate} from '../../locales/i18n';
import {openTab} from '../../navigation/navigationRef';
import {useInbox} from '../../store/InboxProvider';
import {useCaller} from '../../store/MemberContext';
import {ReminderRows} from './ReminderRows';

export function RemindersScreen(): ReactNode {
  const t = useTranslate();
  const {role} = useCaller();
  const reminders = useInbox().reminders.slice(0, LIMITS.pageSize);
  return (
    <Screen title={t('tasks.reminders')}>
      <ScrollBody>
        {reminders.length > 0 ? (
          <ReminderRows key={reminders.map(({id}) => id).join()} reminders={reminders} />
        ) : (
          <EmptyState
            icon="alarm"
            message={t('tasks.noReminders')}
            action={{label: t('tasks.openTasks'), onPress: () => openTab(role, 'tasks')}}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
