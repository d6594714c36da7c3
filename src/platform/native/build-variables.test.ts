import { parseBuildVariables } from './build-variables';

const METRO_URL = 'http://192.168.1.20:8081/index.bundle?platform=ios';

describe('a debug build', () => {
  it("uses the development server on Metro's host without an API_URL", () => {
    expect(parseBuildVariables({}, METRO_URL).apiUrl).toBe('http://192.168.1.20:8000');
  });

  it('accepts an http API_URL', () => {
    const { apiUrl } = parseBuildVariables({ API_URL: 'http://localhost:9000' }, METRO_URL);

    expect(apiUrl).toBe('http://localhost:9000');
  });
});

describe('a release build', () => {
  it('requires API_URL', () => {
    expect(() => parseBuildVariables({}, null)).toThrow('"API_URL" is required');
  });

  it('rejects an http API_URL', () => {
    expect(() => parseBuildVariables({ API_URL: 'http://desks.example.com' }, null)).toThrow(
      /"API_URL" .* https/,
    );
  });

  it('removes spaces and a trailing slash from API_URL', () => {
    const { apiUrl } = parseBuildVariables({ API_URL: 'https://example.com/desks/ ' }, null);

    expect(apiUrl).toBe('https://example.com/desks');
  });

  it('treats an empty SENTRY_DSN as absent', () => {
    const { sentryDsn } = parseBuildVariables(
      { API_URL: 'https://example.com', SENTRY_DSN: '' },
      null,
    );

    expect(sentryDsn).toBeUndefined();
  });

  it('rejects a SENTRY_DSN that is not a URL', () => {
    expect(() =>
      parseBuildVariables({ API_URL: 'https://example.com', SENTRY_DSN: 'abc' }, null),
    ).toThrow('"SENTRY_DSN" must be a valid uri');
  });

  it("ignores the other fields of Android's BuildConfig", () => {
    const variables = parseBuildVariables(
      { API_URL: 'https://example.com', BUILD_TYPE: 'release' },
      null,
    );

    expect(variables).toEqual({ apiUrl: 'https://example.com' });
  });
});
