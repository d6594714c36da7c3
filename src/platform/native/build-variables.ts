import Joi from 'joi';

const DEVELOPMENT_API_PORT = 8000;

interface BuildVariables {
  apiUrl: string;
  sentryDsn?: string;
}

/** Validates the values of .env. `metroUrl` is null in a release build. */
export function parseBuildVariables(
  variables: Record<string, string | undefined>,
  metroUrl: string | null,
): BuildVariables {
  const optionalText = Joi.string().trim().empty('');
  const apiUrl =
    metroUrl === null
      ? optionalText.uri({ scheme: 'https' }).required()
      : optionalText
          .uri({ scheme: ['http', 'https'] })
          .default(`http://${new URL(metroUrl).hostname}:${DEVELOPMENT_API_PORT}`);
  const schema = Joi.object<{ API_URL: string; SENTRY_DSN?: string }>({
    API_URL: apiUrl,
    SENTRY_DSN: optionalText.uri({ scheme: 'https' }),
  }).unknown();

  const { API_URL, SENTRY_DSN } = Joi.attempt(variables, schema, 'Invalid .env:');
  return { apiUrl: API_URL.replace(/\/+$/, ''), sentryDsn: SENTRY_DSN };
}
