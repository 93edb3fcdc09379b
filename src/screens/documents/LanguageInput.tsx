import type {ReactNode} from 'react';
import {LANGUAGES, type Language} from '../../../domain/core/languages';
import {FieldFrame} from '../../components/inputs/FieldFrame';
import {FieldRow} from '../../components/inputs/FieldGroup';
import {Checkbox} from '../../components/inputs/toggles';
import {useTranslate} from '../../locales/i18n';

interface LanguageInputProps {
  value: Language;
  onChange: (language: Language) => void;
}

export function LanguageInput({value, onChange}: LanguageInputProps): ReactNode {
  const t = useTranslate();
  return (
    <FieldFrame label={t('documents.language')}>
      <FieldRow>
        {LANGUAGES.map(language => (
          <Checkbox
            key={language}
            role="radio"
            label={t(`documents.languages.${language}`)}
            value={language === value}
            onChange={() => onChange(language)}
          />
        ))}
      </FieldRow>
    </FieldFrame>
  );
}
