import {useState, type ReactNode} from 'react';
import {useController, type Control} from 'react-hook-form';
import type {SaveProductInput} from '../../../domain/products/operations';
import {splitTextList, type TextListName} from '../../../domain/products/textLists';
import {TextInput} from '../../components/inputs/TextInput';
import {useTranslate} from '../../locales/i18n';

interface TextListFieldProps {
  control: Control<SaveProductInput>;
  name: TextListName;
}

/** Edits a list as free text, so that many entries can be pasted at once. */
export function TextListField({control, name}: TextListFieldProps): ReactNode {
  const t = useTranslate();
  const {field, formState} = useController({control, name});
  const [storedEntries] = useState(field.value);
  const splitText = (text: string): string[] => splitTextList(name, text, storedEntries);
  const error = formState.errors[name];
  return (
    <TextInput
      ref={field.ref}
      label={t(`products.fields.${name}`)}
      hint={t(`products.${name}Hint`)}
      errorMessage={error?.message ?? error?.find?.(Boolean)?.message}
      multiline
      autoCorrect={false}
      autoCapitalize={name === 'oemNumbers' ? 'characters' : 'words'}
      value={field.value.join('\n')}
      onChange={text => field.onChange(splitText(text))}
      representsValue={(text, value) => splitText(text).join('\n') === value}
    />
  );
}
