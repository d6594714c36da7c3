import { ApiError } from '../../services/http/http-errors';
import { getRefusalMessage } from './refusal-messages';

it.each([
  [1, 'Too many attempts. Try again in 1 second.'],
  [42, 'Too many attempts. Try again in 42 seconds.'],
  [60, 'Too many attempts. Try again in 1 minute.'],
  [841, 'Too many attempts. Try again in 15 minutes.'],
])('says how long to wait when retryAfterSeconds is %i', (retryAfterSeconds, expectedMessage) => {
  const error = new ApiError(429, { code: 'rateLimited', message: '', retryAfterSeconds });

  expect(getRefusalMessage(error)).toBe(expectedMessage);
});
