/** The server's limits on single-line text, in characters. */
export const MAX_NAME_LENGTH = 100;
export const MAX_REASON_LENGTH = 200;
