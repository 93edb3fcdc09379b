import {compact} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import type {Decimal} from '../../../../domain/core/decimal';
import {INSPECTION_LIMITS, readingSchema} from '../../../../domain/production/batchOperations';
import {isWithinLimits} from '../../../../domain/production/inspectionFindings';
import type {QualityCheck} from '../../../../domain/routes/records';
import {Paragraph} from '../../../components/blocks/containers';
import {Grid} from '../../../components/blocks/Grid';
import {ActionBar} from '../../../components/frame/ActionBar';
import {ComputedField} from '../../../components/inputs/FieldFrame';
import {DecimalInput} from '../../../components/inputs/numberInputs';
import {Sheet} from '../../../components/overlays/Sheet';
import {formatNumber} from '../../../locales/format';
import {useTranslate} from '../../../locales/i18n';
import {describeCheck} from '../productionText';

interface ReadingsSheetProps {
  check: QualityCheck;
  readings: readonly Decimal[];
  /** Without it the readings are read-only. */
  onChange?: (readings: Decimal[]) => void;
  onClose: () => void;
}

function isValidReading(text: string): boolean {
  return !readingSchema.validate(text).error;
}

/** One field per measured unit, with an empty one always at the end. Closing keeps what was typed. */
export function ReadingsSheet({check, readings, onChange, onClose}: ReadingsSheetProps): ReactNode {
  const t = useTranslate();
  const [texts, setTexts] = useState<readonly (string | null)[]>(readings);
  const needsEmptyField =
    onChange && texts[texts.length - 1] !== null && texts.length < INSPECTION_LIMITS.readings;
  const fieldTexts = needsEmptyField ? [...texts, null] : texts;
  const isValid = compact(texts).every(isValidReading);

  function describeProblem(text: string): string | undefined {
    if (!isValidReading(text)) {
      return t('production.checks.invalidReading');
    }
    return isWithinLimits(check, text.trim()) ? undefined : t('production.checks.outsideLimit');
  }

  function saveAndClose(): void {
    if (isValid) {
      onChange?.(compact(texts).map(text => text.trim()));
      onClose();
    }
  }

  return (
    <Sheet
      title={check.name}
      onClose={saveAndClose}
      footer={
        <ActionBar
          actions={[
            onChange && {
              label: t('core.done'),
              onPress: saveAndClose,
              disabledReason: isValid ? undefined : t('core.checkFields'),
            },
          ]}
        />
      }>
      <Paragraph>{describeCheck(check)}</Paragraph>
      <Grid minCellWidth={110}>
        {fieldTexts.map((text, index) => {
          const fieldProps = {
            label: t('production.checks.reading', {position: index + 1}),
            errorMessage: text ? describeProblem(text) : undefined,
          };
          return onChange ? (
            <DecimalInput
              key={index}
              {...fieldProps}
              autoFocus={readings.length === 0 && index === 0}
              isSigned={[check.min, check.max].some(limit => limit !== null && Number(limit) <= 0)}
              value={text}
              onChange={value =>
                setTexts(
                  fieldTexts.map((other, otherIndex) => (otherIndex === index ? value : other)),
                )
              }
            />
          ) : (
            <ComputedField key={index} {...fieldProps} value={formatNumber(text)} />
          );
        })}
      </Grid>
    </Sheet>
  );
}
