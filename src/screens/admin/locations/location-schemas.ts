import Joi from 'joi';
import { t } from '../../../i18n/i18n';
import type { Schema } from '../../../types/api';

export const MAX_NAME_LENGTH = 100;

function buildNameSchema(requiredMessage: string): Joi.StringSchema {
  return Joi.string().trim().messages({ 'string.empty': requiredMessage });
}

export const locationSchema = Joi.object<Schema<'LocationCreate'>>({
  name: buildNameSchema(t('adminLocations.location.nameRequired')),
  city: buildNameSchema(t('adminLocations.location.cityRequired')),
});

export const floorSchema = Joi.object<Schema<'FloorCreate'>>({
  name: buildNameSchema(t('adminLocations.floor.nameRequired')),
});
