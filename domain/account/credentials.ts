import Joi from 'joi';
import {createObjectSchema, emailSchema} from '../core/schemas';

export interface Credentials {
  email: string;
  password: string;
}

export const currentPasswordSchema = Joi.string().max(200);
export const newPasswordSchema = currentPasswordSchema.min(8);

export const signInSchema = createObjectSchema<Credentials>({
  email: emailSchema,
  password: currentPasswordSchema,
});
export const signUpSchema = createObjectSchema<Credentials>({
  email: emailSchema,
  password: newPasswordSchema,
});
export const resetPasswordSchema = createObjectSchema<Pick<Credentials, 'email'>>({
  email: emailSchema,
});
