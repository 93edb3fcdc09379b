import {useState, type ReactNode} from 'react';
import {normalizeSearchText} from '../../../domain/core/searchText';
import {MenuRow, MenuSheet} from './MenuSheet';
import {Picker} from './Picker';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

export interface OptionPickerProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

const MAX_SHEET_OPTIONS = 12;

/** A sheet for a short list of options, and a full-screen search for a long one. */
export function OptionPicker<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionPickerProps<Value>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const items = options.map(option => ({
    id: String(option.value),
    label: option.label,
    detail: option.detail,
    isSelected: option.value === value,
    onPress: () => onChange(option.value),
  }));
  if (items.length <= MAX_SHEET_OPTIONS) {
    return <MenuSheet title={title} items={items} onClose={onClose} />;
  }

  const searchKey = normalizeSearchText(searchText);
  return (
    <Picker
      title={title}
      search={{text: searchText, onChange: setSearchText}}
      source={{
        data: items.filter(item =>
          normalizeSearchText(`${item.label}${item.detail ?? ''}`).includes(searchKey),
        ),
      }}
      renderRow={item => (
        <MenuRow
          {...item}
          onPress={() => {
            onClose();
            item.onPress();
          }}
        />
      )}
      onClose={onClose}
    />
  );
}
