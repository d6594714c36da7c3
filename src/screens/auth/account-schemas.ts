import Joi from 'joi';
import { MAX_NAME_LENGTH } from '../../constants/text-limits';
import { t } from '../../i18n/i18n';
import type { Schema } from '../../types/api';
import { normalizeMobileNumber } from '../../utils/mobile-numbers';
import { checkPasswordRules, MAX_PASSWORD_LENGTH } from '../../utils/password-rules';

const nameSchema = Joi.string()
  .trim()
  .max(MAX_NAME_LENGTH)
  .messages({
    'string.empty': t('account.validation.nameRequired'),
    'string.max': t('account.validation.tooLong', { count: MAX_NAME_LENGTH }),
  });

const emailSchema = Joi.string()
  .trim()
  .email({ tlds: false })
  .messages({
    'string.empty': t('account.validation.emailRequired'),
    'string.email': t('account.validation.emailInvalid'),
  });

const mobileSchema = Joi.string()
  .trim()
  .pattern(/\+/)
  .custom((text: string, helpers) => normalizeMobileNumber(text) ?? helpers.error('any.invalid'))
  .messages({
    'string.empty': t('account.validation.mobileRequired'),
    'string.pattern.base': t('account.validation.mobileWithoutCountryCode'),
    'any.invalid': t('account.validation.mobileInvalid'),
  });

const passwordSchema = Joi.string()
  .max(MAX_PASSWORD_LENGTH)
  .messages({
    'string.empty': t('account.validation.passwordRequired'),
    'string.max': t('account.validation.tooLong', { count: MAX_PASSWORD_LENGTH }),
  });

const newPasswordSchema = passwordSchema
  .custom((password: string, helpers) =>
    checkPasswordRules(password).every(({ isMet }) => isMet)
      ? password
      : helpers.error('any.invalid'),
  )
  .messages({
    'string.empty': t('account.validation.newPasswordRequired'),
    'any.invalid': t('account.validation.passwordWeak'),
  });

export const signInSchema = Joi.object<Schema<'SignInRequest'>>({
  email: emailSchema,
  password: passwordSchema,
});

export const registrationSchema = Joi.object<Schema<'RegistrationRequest'>>({
  name: nameSchema,
  email: emailSchema,
  mobile: mobileSchema,
  password: newPasswordSchema,
});

export const emailRequestSchema = Joi.object<Schema<'EmailRequest'>>({ email: emailSchema });

export const mobileRequestSchema = Joi.object<Schema<'MobileRequest'>>({ mobile: mobileSchema });

export const passwordUpdateSchema = Joi.object<Schema<'PasswordUpdateRequest'>>({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});

export const accountDeletionSchema = Joi.object<Schema<'AccountDeletionRequest'>>({
  password: passwordSchema,
});
