import Joi from 'joi';
import { t } from '../../../i18n/i18n';
import type { Schema } from '../../../types/api';
import { convertTimeToMinutes } from '../../../utils/times-of-day';
import { SETTING_STEPS } from './setting-steps';

type AdminSettings = Schema<'AdminSettings'>;

function buildRangeSchema(name: keyof typeof SETTING_STEPS): Joi.NumberSchema {
  const steps = SETTING_STEPS[name];
  return Joi.number()
    .integer()
    .min(Math.min(...steps))
    .max(Math.max(...steps));
}

function getOpenMinutes({ state }: Joi.CustomHelpers): number {
  const { openTime, closeTime }: AdminSettings = state.ancestors[0];
  return convertTimeToMinutes(closeTime) - convertTimeToMinutes(openTime);
}

const validateCloseTime: Joi.CustomValidator<string> = (closeTime, helpers) =>
  getOpenMinutes(helpers) > 0
    ? closeTime
    : helpers.message({ custom: t('errors.closeNotAfterOpen') });

const validateMinBooking: Joi.CustomValidator<number> = (minutes, helpers) => {
  const openMinutes = getOpenMinutes(helpers);
  // Reversed hours are reported once, at closeTime.
  const exceedsHours = openMinutes > 0 && minutes > openMinutes;
  return exceedsHours ? helpers.message({ custom: t('errors.minBookingExceedsHours') }) : minutes;
};

export const settingsSchema = Joi.object<AdminSettings>({
  openTime: Joi.string(),
  closeTime: Joi.string().custom(validateCloseTime),
  timezone: Joi.string(),
  bookableWeekdays: Joi.array().min(1).message(t('adminOffice.settings.hours.weekdayRequired')),
  horizonDays: buildRangeSchema('horizonDays'),
  maxDesksPerBooking: buildRangeSchema('maxDesksPerBooking'),
  minBookingMinutes: buildRangeSchema('minBookingMinutes').custom(validateMinBooking),
  checkInBeforeMin: buildRangeSchema('checkInBeforeMin'),
  checkInAfterMin: buildRangeSchema('checkInAfterMin'),
  allowedDomains: Joi.array().items(Joi.string()),
  retentionDays: buildRangeSchema('retentionDays').allow(null),
});

export function buildDomainSchema(existingDomains: string[]): Joi.ObjectSchema<{ domain: string }> {
  return Joi.object({
    domain: Joi.string()
      .trim()
      .lowercase()
      .replace(/^@/, '')
      .domain({ tlds: false })
      .invalid(...existingDomains)
      .messages({
        'string.empty': t('adminOffice.settings.domains.invalid'),
        'string.domain': t('adminOffice.settings.domains.invalid'),
        'any.invalid': t('adminOffice.settings.domains.duplicate'),
      }),
  });
}
