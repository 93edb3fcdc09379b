import type {ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {useTranslate} from '../../locales/i18n';
import {useServices} from '../../services/ServicesContext';
import {EmptyState} from './EmptyState';

/** Reports a render error and offers to remount its children, which returns to Home. */
export function CrashBoundary({children}: {children: ReactNode}): ReactNode {
  const t = useTranslate();
  const {crashReporter} = useServices();
  return (
    <ErrorBoundary
      onError={error => crashReporter.reportError(error)}
      fallbackRender={({resetErrorBoundary}) => (
        <EmptyState
          icon="alert-circle-outline"
          title={t('core.crashTitle')}
          message={t('core.crashHelp')}
          action={{label: t('core.backToHome'), onPress: resetErrorBoundary}}
        />
      )}>
      {children}
    </ErrorBoundary>
  );
}
