import Joi from 'joi';
import { t } from '../../i18n/i18n';
import type { Schema } from '../../types/api';

const emailSchema = Joi.string()
  .trim()
  .email({ tlds: false })
  .messages({
    'string.empty': t('account.validation.emailRequired'),
    'string.email': t('account.validation.emailInvalid'),
  });

export const signInSchema = Joi.object<Schema<'SignInRequest'>>({
  email: emailSchema,
  password: Joi.string().messages({ 'string.empty': t('account.validation.passwordRequired') }),
});
