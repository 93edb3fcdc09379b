import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useTranslate} from '../../locales/i18n';
import {Icon} from '../base/Icon';
import {IconButton} from '../base/IconButton';
import {layout} from '../base/layout';
import {BareInput} from '../inputs/BareInput';
import {Strip} from './Strip';

export interface SearchState {
  text: string;
  onChange: (text: string) => void;
  placeholder?: string;
}

export function SearchStrip({
  text,
  onChange,
  placeholder,
  autoFocus,
}: SearchState & {autoFocus?: boolean}): ReactNode {
  const t = useTranslate();
  return (
    <Strip>
      <View style={[layout.row, layout.fill]}>
        <Icon name="magnify" />
        <BareInput
          role="searchbox"
          aria-label={t('core.search')}
          placeholder={placeholder ?? t('core.search')}
          value={text}
          onChangeText={onChange}
          autoFocus={autoFocus}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={100}
        />
        {text !== '' && (
          <IconButton
            icon="close"
            color="muted"
            label={t('core.clear')}
            onPress={() => onChange('')}
          />
        )}
      </View>
    </Strip>
  );
}
