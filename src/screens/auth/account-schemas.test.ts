import { registrationSchema } from './account-schemas';

const VALID_VALUES = {
  name: 'Ann Weber',
  email: 'ann@example.com',
  mobile: '+447700900500',
  password: 'abcdefg1',
};

it.each([
  ['name', '  ', 'Enter your full name.'],
  ['name', 'a'.repeat(101), 'Use at most 100 characters.'],
  ['email', 'ann', 'That doesn’t look like an email address.'],
  ['mobile', '07700 900500', 'Start with your country code, such as +44.'],
  ['mobile', '+44 77', 'That doesn’t look like a mobile number.'],
  ['password', '', 'Choose a password.'],
  ['password', 'abcdef1', 'Use at least 8 characters, with a letter and a digit.'],
  ['password', 'abcdefgh', 'Use at least 8 characters, with a letter and a digit.'],
  ['password', '12345678', 'Use at least 8 characters, with a letter and a digit.'],
  ['password', 'a1'.repeat(65), 'Use at most 128 characters.'],
])('explains an invalid %s of %j', (field, value, expectedMessage) => {
  const { error } = registrationSchema.validate({ ...VALID_VALUES, [field]: value });

  expect(error?.message).toBe(expectedMessage);
});

it('accepts a password whose letters are not Latin', () => {
  const { error } = registrationSchema.validate({ ...VALID_VALUES, password: 'пароль12' });

  expect(error).toBeUndefined();
});
