import {useState, type ReactNode} from 'react';
import {isCalendarDate} from '../../domain/core/dates';
import {ActionBar} from '../../src/components/frame/ActionBar';
import {Sheet} from '../../src/components/overlays/Sheet';
import {colors, radius, spacing} from '../../src/constants/theme';
import {useTranslate} from '../../src/locales/i18n';
import type {CalendarProps} from '../../src/services/types';

const INPUT_STYLE = {
  margin: spacing.gutter,
  padding: spacing.md,
  font: '16px Roboto',
  background: colors.strip,
  border: `1px solid ${colors.fieldBorder}`,
  borderRadius: radius.control,
};

export function BrowserCalendar({label, value, onChange, onClose}: CalendarProps): ReactNode {
  const t = useTranslate();
  const [date, setDate] = useState(value);

  function applyDate(): void {
    onClose();
    onChange(date);
  }

  const disabledReason = isCalendarDate(date) ? undefined : t('core.validation.date');
  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={
        <ActionBar actions={[{label: t('core.done'), onPress: applyDate, disabledReason}]} />
      }>
      <input
        type="date"
        aria-label={label}
        defaultValue={value}
        onChange={event => setDate(event.target.value)}
        style={INPUT_STYLE}
      />
    </Sheet>
  );
}
