import i18next from 'i18next';
import openApi from '../../server/openapi.json';

// The app never causes the first two, and it reports any 5xx answer as a transport error.
const UNTRANSLATED_CODES = [
  'badRequest',
  'methodNotAllowed',
  'internalError',
  'serviceUnavailable',
];

it('has a message for every error code of the API', () => {
  const missingCodes = openApi.components.schemas.ErrorCode.enum
    .filter(code => !UNTRANSLATED_CODES.includes(code))
    .filter(code => !i18next.exists(`errors.${code}`, { count: 1 }));

  expect(missingCodes).toEqual([]);
});
