import type { Schema } from './api';

/** A desk whose state is `unknown` until availability has loaded for the selection. */
export interface FloorDesk extends Omit<Schema<'DeskAvailability'>, 'state'> {
  state: Schema<'DeskState'> | 'unknown';
}
