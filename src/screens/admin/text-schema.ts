import Joi from 'joi';

/** Required text. Pasted tabs and line breaks, which the server refuses, become spaces. */
export function buildTextSchema(requiredMessage: string): Joi.StringSchema {
  return Joi.string().trim().replace(/\s+/g, ' ').messages({ 'string.empty': requiredMessage });
}
