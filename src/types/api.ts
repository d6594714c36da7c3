import type { components } from '../services/http/schema';

/** A schema of the server's OpenAPI file, such as `Schema<'Booking'>`. */
export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];
