import {useState, type ComponentProps, type ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {TextField} from '../../components/forms/fields';
import {useTranslate} from '../../locales/i18n';

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: ComponentProps<typeof TextField<Values>> & {isNew?: boolean}): ReactNode {
  const t = useTranslate();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...props}
      hint={isNew ? t('account.passwordHint') : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailingAction={{
        icon: isVisible ? 'eye-off-outline' : 'eye-outline',
        label: t(isVisible ? 'account.hidePassword' : 'account.showPassword'),
        onPress: () => setIsVisible(!isVisible),
      }}
    />
  );
}
