import {clamp} from 'es-toolkit';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {LIMITS} from '../../../domain/core/limits';
import {colors, radius, spacing} from '../../constants/theme';
import {useTranslate} from '../../locales/i18n';
import {Icon} from '../base/Icon';
import {layout} from '../base/layout';
import {Text} from '../base/Text';
import {Touchable} from '../base/Touchable';
import {BareInput} from './BareInput';
import {fieldStyles, type FieldProps} from './FieldFrame';
import {formatInteger, normalizeNumberText, parseInteger, representsInteger} from './numberText';

export interface StepperProps extends FieldProps {
  value: number | null;
  onChange: (value: number | null) => void;
  min?: number;
  max?: number;
}

/** A large quantity control for the shop floor. `label` is read by screen readers only. */
export function Stepper({
  label,
  hint,
  errorMessage,
  value,
  onChange,
  min = 0,
  max = LIMITS.quantity,
}: StepperProps): ReactNode {
  const t = useTranslate();
  const changeBy = (step: number): void => onChange(clamp((value || 0) + step, min, max));
  return (
    <View style={fieldStyles.frame}>
      <View style={styles.controls}>
        <Touchable
          aria-label={t('core.decrease')}
          onPress={() => changeBy(-1)}
          style={styles.button}>
          <Icon name="minus" size={28} color="navy" />
        </Touchable>
        <View style={[fieldStyles.box, layout.fill, Boolean(errorMessage) && fieldStyles.invalid]}>
          <BareInput
            aria-label={label}
            inputMode="numeric"
            selectTextOnFocus
            maxFontSizeMultiplier={1.3}
            value={formatInteger(value)}
            onChangeText={text => onChange(parseInteger(text))}
            normalizeText={normalizeNumberText}
            representsValue={representsInteger}
            style={styles.input}
          />
        </View>
        <Touchable
          aria-label={t('core.increase')}
          onPress={() => changeBy(1)}
          style={styles.button}>
          <Icon name="plus" size={28} color="navy" />
        </Touchable>
      </View>
      <Text aria-live="polite" variant="meta" color={errorMessage ? 'red' : 'muted'} align="center">
        {errorMessage ?? hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {flexDirection: 'row', gap: spacing.md},
  button: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.navy,
    borderRadius: radius.control,
  },
  input: {fontSize: 30, fontWeight: '700', textAlign: 'center'},
});
