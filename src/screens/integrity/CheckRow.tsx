import {mapValues} from 'es-toolkit';
import type {ReactNode} from 'react';
import type {Decimal} from '../../../domain/core/decimal';
import {formatMoney, formatNumber} from '../../../domain/core/numberFormat';
import type {Finding} from '../../../domain/integrity/findings';
import type {CheckName} from '../../../domain/integrity/operations';
import type {CheckProgress} from '../../../domain/integrity/progress';
import {Icon, type IconName} from '../../components/base/Icon';
import type {PillProps} from '../../components/base/Pill';
import {Text} from '../../components/base/Text';
import {ProgressBar} from '../../components/blocks/bars';
import {Panel, Paragraph} from '../../components/blocks/containers';
import {ListRow} from '../../components/blocks/ListRow';
import {formatDate} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';

const CHECK_ICONS: Record<CheckName, IconName> = {
  ledger: 'warehouse',
  locks: 'lock-outline',
  production: 'factory',
  collections: 'cash-multiple',
  shipments: 'truck-outline',
  purchasing: 'cart-outline',
  reports: 'chart-bar',
  tasks: 'clipboard-check-outline',
};

/** Amounts arrive with two decimal places, and quantities with none. */
function formatFigure(value: Decimal): string {
  return value.includes('.') ? formatMoney(value) : formatNumber(value);
}

function FindingRow({finding}: {finding: Finding}): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const {record, reference, subject, values} = finding;
  const onPress = record ? getOpener(record.collection, record.id) : undefined;
  return (
    <ListRow
      title={record ? reference || t('integrity.unnumberedRecord') : formatDate(reference)}
      onPress={onPress}
      trailing={onPress && <Icon name="chevron-right" />}>
      <Text variant="meta" color="ink">
        {t(`integrity.subjects.${subject}`)}
      </Text>
      {values && (
        <Text variant="meta">{t('integrity.values', mapValues(values, formatFigure))}</Text>
      )}
    </ListRow>
  );
}

function FindingList({findings, findingCount}: CheckProgress): ReactNode {
  const t = useTranslate();
  return (
    <Panel>
      {findings.map((finding, index) => (
        <FindingRow key={index} finding={finding} />
      ))}
      {findingCount > findings.length && (
        <Paragraph>
          {t('integrity.moreFindings', {count: findingCount - findings.length})}
        </Paragraph>
      )}
    </Panel>
  );
}

interface CheckRowProps {
  check: CheckName;
  /** Undefined until the check's first page has arrived. */
  progress: CheckProgress | undefined;
  isRunning: boolean;
}

function useResultPill({progress, isRunning}: CheckRowProps): PillProps | null {
  const t = useTranslate();
  if (progress?.findingCount) {
    return {label: t('integrity.findingCount', {count: progress.findingCount}), tone: 'danger'};
  }
  if (progress?.nextPosition === null) {
    return {label: t('integrity.passed'), tone: 'success'};
  }
  return isRunning ? {label: t('integrity.checking'), tone: 'info'} : null;
}

export function CheckRow(props: CheckRowProps): ReactNode {
  const t = useTranslate();
  const {check, progress} = props;
  return (
    <ListRow
      leading={<Icon name={CHECK_ICONS[check]} size={22} color="navy" />}
      title={t(`integrity.checks.${check}`)}
      facts={[
        progress
          ? t('integrity.checkedCount', {count: progress.checkedCount})
          : t('integrity.notChecked'),
      ]}
      pill={useResultPill(props)}
      footer={progress && progress.findingCount > 0 && <FindingList {...progress} />}>
      {progress?.nextPosition && (
        <ProgressBar
          segments={[{value: progress.checkedCount, color: 'navy'}]}
          total={progress.totalCount}
        />
      )}
    </ListRow>
  );
}
