import {useRef, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Dropdown, type IDropdownRef} from 'react-native-element-dropdown';
import {colors, radius, sizes, spacing} from '../../constants/theme';
import {Text} from '../base/Text';
import type {Option} from '../overlays/OptionPicker';
import {PressableInput} from './PressableInput';
import type {SelectInputProps} from './SelectInput';

/** The half row shows that a longer list scrolls. */
const MAX_LIST_HEIGHT = 7.5 * sizes.touchTarget;

/** A list that drops down in place, for roles, suppliers and channels. */
export function DropdownInput({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectInputProps<string>): ReactNode {
  const dropdown = useRef<IDropdownRef>(null);
  return (
    <View>
      <PressableInput
        {...fieldProps}
        text={options.find(option => option.value === value)?.label}
        onPress={() => dropdown.current?.open()}
      />
      {/* The library's own trigger has no accessibility role, so it only anchors the list. */}
      <View aria-hidden style={styles.anchor}>
        <Dropdown
          ref={dropdown}
          data={[...options]}
          labelField="label"
          valueField="value"
          value={value}
          onChange={(option: Option<string>) => onChange(option.value)}
          autoScroll={false}
          inverted={false}
          maxHeight={MAX_LIST_HEIGHT}
          activeColor={colors.strip}
          containerStyle={styles.list}
          style={styles.trigger}
          renderRightIcon={() => null}
          renderItem={(option: Option<string>) => (
            <View role="button" style={styles.option}>
              <Text variant="input">{option.label}</Text>
            </View>
          )}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {position: 'absolute', left: 0, right: 0, bottom: 0, opacity: 0},
  trigger: {height: 1, overflow: 'hidden'},
  list: {borderRadius: radius.control, borderColor: colors.fieldBorder},
  option: {minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md},
});
