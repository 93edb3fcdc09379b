import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useTranslate} from '../../locales/i18n';
import {Icon, type IconName} from '../base/Icon';
import {IconButton} from '../base/IconButton';
import {layout} from '../base/layout';
import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';
import {FieldFrame, fieldStyles, type FieldProps} from './FieldFrame';

interface PressableInputProps extends FieldProps {
  text: string | null | undefined;
  onPress: () => void;
  onClear?: () => void;
  icon?: IconName;
}

/** A field that shows a chosen value and opens a picker. */
export function PressableInput({
  text,
  onPress,
  onClear,
  icon = 'chevron-down',
  ...frameProps
}: PressableInputProps): ReactNode {
  const t = useTranslate();
  const shownText = text || t('core.select');
  return (
    <FieldFrame {...frameProps}>
      <View style={layout.row}>
        <Touchable
          aria-label={`${frameProps.label}: ${shownText}`}
          onPress={onPress}
          style={[
            fieldStyles.box,
            layout.fill,
            Boolean(frameProps.errorMessage) && fieldStyles.invalid,
          ]}>
          <Text variant="input" color={text ? 'ink' : 'muted'} style={fieldStyles.value}>
            {shownText}
          </Text>
          <Icon name={icon} />
        </Touchable>
        {onClear && text ? (
          <IconButton icon="close" color="muted" label={t('core.clear')} onPress={onClear} />
        ) : null}
      </View>
    </FieldFrame>
  );
}
