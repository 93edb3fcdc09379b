import Big from 'big.js';
import {uniq} from 'es-toolkit';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Decimal} from '../../../../domain/core/decimal';
import {countCheckFailures, getCheckResult} from '../../../../domain/production/inspectionFindings';
import type {CheckResult} from '../../../../domain/production/records';
import type {QualityCheck} from '../../../../domain/routes/records';
import type {PillProps} from '../../../components/base/Pill';
import {Text} from '../../../components/base/Text';
import {ListRow} from '../../../components/blocks/ListRow';
import {SectionHeading} from '../../../components/blocks/SectionHeading';
import {Checkbox} from '../../../components/inputs/toggles';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {formatNumber} from '../../../locales/format';
import {translate, useTranslate} from '../../../locales/i18n';
import {describeCheck} from '../productionText';
import {ReadingsSheet} from './ReadingsSheet';

type ResultHandler = (result: CheckResult) => void;

interface CheckRowProps {
  check: QualityCheck;
  result: CheckResult;
  onChange: ResultHandler | undefined;
}

function getVerdictPill(failureCount: number): PillProps {
  return failureCount > 0
    ? {label: translate('production.checks.fail'), tone: 'danger'}
    : {label: translate('production.checks.pass'), tone: 'success'};
}

/** "17.3 – 17.6 mm". */
function formatReadingRange(readings: readonly Decimal[], unitLabel: string): string {
  const sorted = [...readings].sort((a, b) => Big(a).cmp(b));
  const range = uniq([sorted[0], sorted[sorted.length - 1]].map(formatNumber)).join(' – ');
  return `${range} ${unitLabel}`.trim();
}

function VerdictRadios({
  result,
  onChange,
}: {
  result: CheckResult;
  onChange: ResultHandler;
}): ReactNode {
  const t = useTranslate();
  return [true, false].map(isConforming => (
    <View key={String(isConforming)} style={isConforming ? styles.passRadio : styles.failRadio}>
      <Checkbox
        role="radio"
        label={t(isConforming ? 'production.checks.pass' : 'production.checks.fail')}
        value={result.isConforming === isConforming}
        onChange={() => onChange({...result, isConforming})}
      />
    </View>
  ));
}

function CheckRow({check, result, onChange}: CheckRowProps): ReactNode {
  const t = useTranslate();
  const sheet = useDisclosure();
  const {readings} = result;
  const isMeasured = check.kind === 'measure';
  const hasReadings = readings.length > 0;
  const takesVerdict = onChange !== undefined && !hasReadings;
  const failureCount = countCheckFailures(check, [result]);
  return (
    <>
      <ListRow
        title={check.name}
        amount={hasReadings ? formatReadingRange(readings, check.unitLabel) : undefined}
        facts={[
          (isMeasured || !takesVerdict) && describeCheck(check),
          hasReadings && t('production.checks.readingCount', {count: readings.length}),
          hasReadings &&
            failureCount > 0 &&
            t('production.checks.outside', {quantity: failureCount}),
        ]}
        pill={!takesVerdict && getVerdictPill(failureCount)}
        onPress={isMeasured && (hasReadings || onChange) ? sheet.open : undefined}
        trailing={takesVerdict && <VerdictRadios result={result} onChange={onChange} />}>
        {isMeasured && takesVerdict && (
          <Text variant="label" color="navy">
            {t('production.checks.enterReadings')}
          </Text>
        )}
      </ListRow>
      {sheet.isOpen && (
        <ReadingsSheet
          check={check}
          readings={readings}
          onChange={
            onChange &&
            (newReadings =>
              onChange({
                ...result,
                readings: newReadings,
                isConforming: result.isConforming ?? true,
              }))
          }
          onClose={sheet.close}
        />
      )}
    </>
  );
}

interface CheckListProps {
  checks: readonly QualityCheck[];
  results: readonly CheckResult[];
  /** Without it the results are read-only. */
  onChange?: (results: CheckResult[]) => void;
}

export function CheckList({checks, results, onChange}: CheckListProps): ReactNode {
  const t = useTranslate();
  const replaceResult: ResultHandler | undefined =
    onChange &&
    (result => onChange([...results.filter(other => other.checkId !== result.checkId), result]));
  if (checks.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading icon="ruler" title={t('production.checks.title')} count={checks.length} />
      {checks.map(check => (
        <CheckRow
          key={check.id}
          check={check}
          result={getCheckResult(check, results)}
          onChange={replaceResult}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  passRadio: {minWidth: 66},
  failRadio: {minWidth: 76},
});
