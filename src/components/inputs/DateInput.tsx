import type {ReactNode} from 'react';
import type {CalendarDate} from '../../../domain/core/dates';
import {useDisclosure} from '../../hooks/useDisclosure';
import {formatDate} from '../../locales/format';
import {useServices} from '../../services/ServicesContext';
import {getToday} from '../../store/companyClock';
import type {FieldProps} from './FieldFrame';
import {PressableInput} from './PressableInput';

export interface DateInputProps extends FieldProps {
  value: CalendarDate | null | undefined;
  onChange: (date: CalendarDate | null) => void;
  isClearable?: boolean;
}

export function DateInput({
  value,
  onChange,
  isClearable,
  ...fieldProps
}: DateInputProps): ReactNode {
  const {Calendar} = useServices();
  const calendar = useDisclosure();
  return (
    <>
      <PressableInput
        {...fieldProps}
        icon="calendar"
        text={value && formatDate(value, 'compact')}
        onPress={calendar.open}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      {calendar.isOpen && (
        <Calendar
          label={fieldProps.label}
          value={value ?? getToday()}
          onChange={onChange}
          onClose={calendar.close}
        />
      )}
    </>
  );
}
