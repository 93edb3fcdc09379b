import {useMutation} from '@tanstack/react-query';
import {FirebaseError} from 'firebase/app';
import type Joi from 'joi';
import type {FieldValues, UseFormReturn} from 'react-hook-form';
import {useSchemaForm, type FormValues} from '../../hooks/useSchemaForm';
import {describeError} from '../../locales/describe';
import {translate, type TranslationKey} from '../../locales/i18n';

const AUTH_ERROR_KEYS: Partial<Record<string, TranslationKey>> = {
  'auth/invalid-credential': 'account.errors.wrongPassword',
  'auth/wrong-password': 'account.errors.wrongPassword',
  'auth/user-not-found': 'account.errors.wrongPassword',
  'auth/invalid-email': 'core.validation.email',
  'auth/user-disabled': 'core.errors.deactivated',
  'auth/email-already-in-use': 'account.errors.emailInUse',
  'auth/weak-password': 'account.errors.weakPassword',
  'auth/too-many-requests': 'account.errors.tooManyAttempts',
  'auth/network-request-failed': 'account.errors.noConnection',
};

function describeAuthError(error: Error): string {
  const key = error instanceof FirebaseError ? AUTH_ERROR_KEYS[error.code] : undefined;
  return key ? translate(key) : describeError(error);
}

export interface AuthForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  submit: () => void;
  isLoading: boolean;
  errorMessage: string | undefined;
  /** The values of the last submission, if it succeeded. */
  acceptedValues: Values | undefined;
}

/** A form that submits to Firebase Auth or to an account operation. */
export function useAuthForm<Values extends FieldValues>(
  schema: Joi.ObjectSchema<Values>,
  initialValues: FormValues<Values>,
  send: (values: Values) => Promise<unknown>,
): AuthForm<Values> {
  const form = useSchemaForm(schema, initialValues);
  const mutation = useMutation({mutationFn: send});
  return {
    form,
    submit: () => void form.handleSubmit(values => mutation.mutate(values))(),
    isLoading: mutation.isPending,
    errorMessage: mutation.error ? describeAuthError(mutation.error) : undefined,
    acceptedValues: mutation.isSuccess ? mutation.variables : undefined,
  };
}
