import {sumBy} from 'es-toolkit';
import type {ReactNode} from 'react';
import {CHECK_NAMES} from '../../../domain/integrity/operations';
import {Notice} from '../../components/blocks/Notice';
import {ActionBar} from '../../components/frame/ActionBar';
import {Screen} from '../../components/frame/Screen';
import {ScrollBody} from '../../components/frame/ScrollBody';
import {describeError} from '../../locales/describe';
import {useTranslate} from '../../locales/i18n';
import {CheckRow} from './CheckRow';
import {useDataCheck, type DataCheck} from './useDataCheck';

function RunSummary({status, results, currentCheck}: DataCheck): ReactNode {
  const t = useTranslate();
  if (status === 'idle') {
    return (
      <Notice
        tone="info"
        icon="database-check-outline"
        title={t('company.dataCheckSummary')}
        detail={t('integrity.introduction')}
      />
    );
  }
  if (currentCheck) {
    const position = {current: CHECK_NAMES.indexOf(currentCheck) + 1, total: CHECK_NAMES.length};
    return (
      <Notice
        tone="info"
        icon={status === 'running' ? 'progress-clock' : 'pause-circle-outline'}
        title={t(status === 'running' ? 'integrity.running' : 'integrity.paused', position)}
        detail={t('integrity.keepOpen')}
      />
    );
  }
  const findingCount = sumBy(Object.values(results), result => result.findingCount);
  return findingCount === 0 ? (
    <Notice tone="success" title={t('integrity.allPassed')} detail={t('integrity.allPassedHelp')} />
  ) : (
    <Notice
      tone="danger"
      title={t('integrity.findingCount', {count: findingCount})}
      detail={t('integrity.findingsHelp')}
    />
  );
}

export function DataCheckScreen(): ReactNode {
  const t = useTranslate();
  const dataCheck = useDataCheck();
  const {status, results, currentCheck, error, startRun, pauseRun} = dataCheck;
  const isRunning = status === 'running';
  return (
    <Screen title={t('company.dataCheck')}>
      <ScrollBody>
        <RunSummary {...dataCheck} />
        {CHECK_NAMES.map(check => (
          <CheckRow
            key={check}
            check={check}
            progress={results[check]}
            isRunning={isRunning && check === currentCheck}
          />
        ))}
      </ScrollBody>
      <ActionBar
        errorMessage={error ? describeError(error) : undefined}
        actions={[
          {
            label: t(`integrity.actions.${status}`),
            variant: isRunning ? 'outline' : 'primary',
            onPress: isRunning ? pauseRun : startRun,
          },
        ]}
      />
    </Screen>
  );
}
