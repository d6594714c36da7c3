import { createFakeState } from '../../../../dev/fake-api/fake-state';
import { buildDomainSchema, settingsSchema } from './settings-schemas';

const domainSchema = buildDomainSchema(['example.com']);

it('requires a bookable weekday', () => {
  const { error } = settingsSchema.validate({
    ...createFakeState().settings,
    bookableWeekdays: [],
  });

  expect(error?.message).toBe('Choose at least one day.');
});

it.each(['', '@', 'acme', 'ann@acme.com', '*.acme.com', 'https://acme.com'])(
  'refuses the domain "%s"',
  domain => {
    expect(domainSchema.validate({ domain }).error?.message).toBe(
      'Enter the part after the @, such as example.com.',
    );
  },
);

it('recognises a listed domain in another spelling', () => {
  expect(domainSchema.validate({ domain: ' @Example.COM' }).error?.message).toBe(
    'This domain is already on the list.',
  );
});
