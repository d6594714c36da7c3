import Joi from 'joi';
import { t } from '../../i18n/i18n';
import type { Schema } from '../../types/api';

const QR_TOKEN_LENGTH = 16;
// Phone keyboards can replace a typed hyphen with a dash from U+2010 to U+2015.
const SEPARATOR_PATTERN = /[\s\u2010-\u2015-]/g;

export const deskCodeSchema = Joi.object<Schema<'CheckInRequest'>>({
  qrToken: Joi.string()
    .replace(SEPARATOR_PATTERN, '')
    .uppercase()
    .length(QR_TOKEN_LENGTH)
    .messages({ '*': t('checkIn.deskCode.invalidLength') }),
});
