import {joiResolver} from '@hookform/resolvers/joi';
import {mapValues} from 'es-toolkit';
import type Joi from 'joi';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import {VALIDATION_OPTIONS, VALIDATION_RULES} from '../../domain/core/validation';
import {translate} from '../locales/i18n';

/** A form's initial state: a field that the user must still fill in is null. */
export type FormValues<T> = {
  [Key in keyof T]: T[Key] extends readonly (infer Item)[]
    ? (Item extends object ? FormValues<Item> : Item)[]
    : T[Key] extends object
      ? FormValues<T[Key]>
      : T[Key] | null;
};

function getJoiMessages(): Joi.LanguageMessages {
  // Joi fills in {#limit}. The key '*' is its fallback for all other error types.
  const messages = mapValues(VALIDATION_RULES, rule =>
    translate(`core.validation.${rule}`, {limit: '{#limit}'}),
  );
  return {...messages, '*': translate('core.validation.invalid')};
}

/** A form validated by the same schema as the server, with translated messages. */
export function useSchemaForm<Values extends FieldValues>(
  schema: Joi.ObjectSchema<Values>,
  initialValues: FormValues<Values>,
): UseFormReturn<Values> {
  const resolver: Resolver<Values> = (...args) =>
    joiResolver(schema, {...VALIDATION_OPTIONS, messages: getJoiMessages()})(...args);
  return useForm<Values>({resolver, defaultValues: initialValues as DefaultValues<Values>});
}
