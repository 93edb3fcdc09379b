import {useLayoutEffect, type ReactNode} from 'react';
import type {Language} from '../../domain/core/languages';
import {getCacheNamespace} from '../cache/cacheNamespace';
import {LoadingState} from '../components/states/EmptyState';
import {i18n} from '../locales/i18n';
import {InboxProvider} from '../store/InboxProvider';
import {MemberProvider} from '../store/MemberProvider';
import {useSessionStore, type SessionState} from '../store/session';
import {AccountNavigator} from './AccountNavigator';
import {MemberNavigator} from './MemberNavigator';

function getSessionLanguage(session: SessionState): Language {
  if (session.status === 'member') {
    return session.caller.user.language ?? session.caller.company.language;
  }
  return Intl.DateTimeFormat().resolvedOptions().locale.startsWith('zh') ? 'zh' : 'en';
}

export function RootNavigator(): ReactNode {
  const session = useSessionStore();
  const language = getSessionLanguage(session);
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);

  if (session.status === 'starting') {
    return <LoadingState />;
  }
  if (session.status !== 'member') {
    return <AccountNavigator key={session.status} status={session.status} />;
  }
  return (
    <MemberProvider key={getCacheNamespace(session.caller)} caller={session.caller}>
      <InboxProvider>
        <MemberNavigator />
      </InboxProvider>
    </MemberProvider>
  );
}
