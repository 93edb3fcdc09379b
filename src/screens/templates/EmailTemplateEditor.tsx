import {isEqual, pick} from 'es-toolkit';
import {useRef, type ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet, type TextInputSelectionChangeEvent} from 'react-native';
import {LANGUAGES, type Language} from '../../../domain/core/languages';
import {DEFAULT_EMAILS} from '../../../domain/templates/defaultEmails';
import {
  EMAIL_ENTITIES,
  type EmailText,
  type Placeholder,
} from '../../../domain/templates/emailTemplates';
import type {SaveEmailInput} from '../../../domain/templates/operations';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {SelectField, TextField} from '../../components/forms/fields';
import {FieldGroup} from '../../components/inputs/FieldGroup';
import {useCommandForm} from '../../hooks/useCommandForm';
import {useGoBackAfterSave} from '../../hooks/useGoBackAfterSave';
import {useTranslate} from '../../locales/i18n';
import {EmailPreview} from './EmailPreview';
import {PlaceholderPicker} from './PlaceholderPicker';
import {TemplateFormScreen} from './TemplateFormScreen';

interface TextSelection {
  field: keyof EmailText;
  start: number;
  end: number;
}

export function EmailTemplateEditor({template}: {template: SaveEmailInput}): ReactNode {
  const t = useTranslate();
  const commandForm = useCommandForm(
    'templates.saveEmail',
    pick(template, ['id', 'version', 'name', 'entity', 'subject', 'body']),
    {onSaved: useGoBackAfterSave()},
  );
  const {control, form} = commandForm;
  const [entity, subject, body] = useWatch({control, name: ['entity', 'subject', 'body']});
  const selection = useRef<TextSelection>({field: 'body', start: Infinity, end: Infinity});

  function trackSelection(
    field: keyof EmailText,
    {nativeEvent}: TextInputSelectionChangeEvent,
  ): void {
    selection.current = {field, ...nativeEvent.selection};
  }

  function insertPlaceholder(placeholder: Placeholder): void {
    const {field, start, end} = selection.current;
    const text = form.getValues(field);
    const head = `${text.slice(0, start)}{{${placeholder}}}`;
    form.setValue(field, head + text.slice(end), {shouldDirty: true});
    selection.current = {field, start: head.length, end: head.length};
  }

  function loadBuiltInText(language: Language): void {
    const text = DEFAULT_EMAILS[form.getValues('entity')][language];
    form.setValue('subject', text.subject, {shouldDirty: true});
    form.setValue('body', text.body, {shouldDirty: true});
  }

  /** Runs before the next render, so `entity` is still the previous one. */
  function replaceUneditedText(): void {
    const language = LANGUAGES.find(candidate =>
      isEqual(DEFAULT_EMAILS[entity][candidate], {subject, body}),
    );
    if (language) {
      loadBuiltInText(language);
    }
  }

  return (
    <TemplateFormScreen
      template={{...template, kind: 'email'}}
      commandForm={commandForm}
      menu={LANGUAGES.map(language => ({
        icon: 'restore',
        label: t(`templates.useBuiltIn.${language}`),
        onPress: () => loadBuiltInText(language),
      }))}>
      <FieldGroup>
        <TextField control={control} name="name" label={t('templates.name')} />
        <SelectField
          control={control}
          name="entity"
          label={t('templates.entity')}
          options={EMAIL_ENTITIES.map(value => ({
            value,
            label: t(`templates.emailEntities.${value}`),
          }))}
          onChange={replaceUneditedText}
        />
        <TextField
          control={control}
          name="subject"
          label={t('templates.subject')}
          onSelectionChange={event => trackSelection('subject', event)}
        />
        <TextField
          control={control}
          name="body"
          label={t('templates.body')}
          multiline
          style={styles.body}
          onSelectionChange={event => trackSelection('body', event)}
        />
        <PlaceholderPicker entity={entity} onPick={insertPlaceholder} />
      </FieldGroup>
      <SectionHeading icon="email-open-outline" title={t('importExport.preview')} />
      <EmailPreview entity={entity} template={{subject, body}} />
    </TemplateFormScreen>
  );
}

const styles = StyleSheet.create({
  body: {minHeight: 200},
});
