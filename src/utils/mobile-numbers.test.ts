import { formatMobileNumber, normalizeMobileNumber } from './mobile-numbers';

it.each([
  '+44 7700 900123',
  '+44-7700-900-123',
  ' (+44) 7700 900123',
  '+44 (0)7700 900123',
  '\u202a+44\u00a07700\u2011900123\u202c',
])('normalizes %j to E.164', text => {
  expect(normalizeMobileNumber(text)).toBe('+447700900123');
});

it.each(['07700 900123', '+44 77', '+999 7700 900123', '+1 555 0100', '+44 7700 900123 ext 4'])(
  'rejects %j',
  text => {
    expect(normalizeMobileNumber(text)).toBeNull();
  },
);

it('formats a number in groups', () => {
  expect(formatMobileNumber('+447700900123')).toBe('+44 7700 900123');
});
