import {chunk, isEqual} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import type {Period} from '../../../domain/core/dates';
import {useDisclosure} from '../../hooks/useDisclosure';
import {formatPeriod} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {DateInput} from '../inputs/DateInput';
import {FieldGroup, FieldRow} from '../inputs/FieldGroup';
import {Sheet} from '../overlays/Sheet';
import {ActionBar, ButtonRow} from './ActionBar';
import {getPresetPeriod, PERIOD_PRESETS, type PeriodPreset} from './periodPresets';
import {StripItem} from './Strip';

interface PeriodFilterProps {
  value: Period | undefined;
  onChange: (period: Period) => void;
  /** Offers "Any date". */
  onClear?: () => void;
}

function findPreset(period: Period | undefined): PeriodPreset | undefined {
  return PERIOD_PRESETS.find(preset => isEqual(getPresetPeriod(preset), period));
}

function PeriodSheet({
  value,
  onChange,
  onClear,
  onClose,
}: PeriodFilterProps & {onClose: () => void}): ReactNode {
  const t = useTranslate();
  const [period, setPeriod] = useState(value ?? getPresetPeriod('thisMonth'));

  function applyPeriod(newPeriod: Period | undefined): void {
    onClose();
    if (newPeriod) {
      onChange(newPeriod);
    } else {
      onClear?.();
    }
  }

  return (
    <Sheet
      title={t('core.period.title')}
      onClose={onClose}
      footer={
        <ActionBar
          actions={[
            onClear && {
              label: t('core.period.anyDate'),
              variant: 'secondary',
              onPress: () => applyPeriod(undefined),
            },
            {
              label: t('core.apply'),
              onPress: () => applyPeriod(period),
              disabledReason:
                period.from > period.to ? t('core.validation.periodOrder') : undefined,
            },
          ]}
        />
      }>
      <FieldGroup>
        <FieldRow>
          <DateInput
            label={t('core.period.from')}
            value={period.from}
            onChange={from => from && setPeriod({...period, from})}
          />
          <DateInput
            label={t('core.period.to')}
            value={period.to}
            onChange={to => to && setPeriod({...period, to})}
          />
        </FieldRow>
        {chunk(PERIOD_PRESETS, 2).map(presets => (
          <ButtonRow
            key={presets[0]}
            actions={presets.map(preset => ({
              label: t(`core.period.${preset}`),
              variant: preset === findPreset(value) ? 'primary' : 'outline',
              onPress: () => applyPeriod(getPresetPeriod(preset)),
            }))}
          />
        ))}
      </FieldGroup>
    </Sheet>
  );
}

/** A StripItem that shows the current period and opens the period sheet. */
export function PeriodFilter(props: PeriodFilterProps): ReactNode {
  const t = useTranslate();
  const sheet = useDisclosure();
  const preset = findPreset(props.value);
  const label =
    props.value && !preset ? formatPeriod(props.value) : t(`core.period.${preset ?? 'anyDate'}`);
  return (
    <>
      <StripItem icon="calendar" label={label} trailingIcon="chevron-down" onPress={sheet.open} />
      {sheet.isOpen && <PeriodSheet {...props} onClose={sheet.close} />}
    </>
  );
}
