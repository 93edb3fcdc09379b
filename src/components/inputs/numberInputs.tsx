import type {ReactNode} from 'react';
import type {Decimal} from '../../../domain/core/decimal';
import {formatInteger, normalizeNumberText, parseInteger, representsInteger} from './numberText';
import {TextInput, type TextInputProps} from './TextInput';

interface NumberInputProps<Value> extends Omit<TextInputProps, 'value' | 'onChange'> {
  value: Value | null | undefined;
  /** Receives null for empty text. */
  onChange: (value: Value | null) => void;
}

export type IntegerInputProps = NumberInputProps<number>;
export type DecimalInputProps = NumberInputProps<Decimal>;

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
export function DecimalInput({onChange, ...props}: DecimalInputProps): ReactNode {
  return (
    <TextInput
      inputMode="decimal"
      selectTextOnFocus
      {...props}
      onChange={text => onChange(text === '' ? null : text)}
      normalizeText={normalizeNumberText}
    />
  );
}
