import type {ReactNode} from 'react';
import {Platform} from 'react-native';
import type {Decimal} from '../../../domain/core/decimal';
import {formatInteger, normalizeNumberText, parseInteger, representsInteger} from './numberText';
import {TextInput, type TextInputProps} from './TextInput';

interface NumberInputProps<Value> extends Omit<TextInputProps, 'value' | 'onChange'> {
  value: Value | null | undefined;
  /** Receives null for empty text. */
  onChange: (value: Value | null) => void;
}

export type IntegerInputProps = NumberInputProps<number>;
export interface DecimalInputProps extends NumberInputProps<Decimal> {
  /** Brings a keyboard with a minus key, which the decimal keypad lacks. */
  isSigned?: boolean;
}

const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** Reports NaN while the text is not a whole number; use `readTypedNumber` for live totals. */
export function IntegerInput({value, onChange, ...props}: IntegerInputProps): ReactNode {
  return (
    <TextInput
      inputMode="numeric"
      selectTextOnFocus
      {...props}
      value={formatInteger(value)}
      onChange={text => onChange(parseInteger(text))}
      normalizeText={normalizeNumberText}
      representsValue={representsInteger}
    />
  );
}

/** Reports the text as typed, which may be incomplete; use `readTypedNumber` for live totals. */
export function DecimalInput({onChange, isSigned, ...props}: DecimalInputProps): ReactNode {
  return (
    <TextInput
      {...(isSigned ? {keyboardType: SIGNED_KEYBOARD_TYPE} : {inputMode: 'decimal'})}
      selectTextOnFocus
      {...props}
      onChange={text => onChange(text === '' ? null : text)}
      normalizeText={normalizeNumberText}
    />
  );
}
