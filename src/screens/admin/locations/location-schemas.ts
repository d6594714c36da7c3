import Joi from 'joi';
import { t } from '../../../i18n/i18n';
import type { Schema } from '../../../types/api';
import { buildTextSchema } from '../text-schema';

export type LocationValues = Omit<Schema<'LocationCreate'>, 'id'>;
export type FloorValues = Omit<Schema<'FloorCreate'>, 'id'>;

export const locationSchema = Joi.object<LocationValues>({
  name: buildTextSchema(t('adminLocations.location.nameRequired')),
  city: buildTextSchema(t('adminLocations.location.cityRequired')),
});

export const floorSchema = Joi.object<FloorValues>({
  name: buildTextSchema(t('adminLocations.floor.nameRequired')),
});
