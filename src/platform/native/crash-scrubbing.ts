import type { Breadcrumb, ErrorEvent } from '@sentry/react-native';

const PLACEHOLDER = '[Filtered]';
const SENSITIVE_KEY = /password|token|authorization|email|mobile|^code$/i;
const SENSITIVE_TEXT_PATTERNS = Object.values({
  queryString: /\?[\w-]+=[^\s"']*/g,
  secretField: /(password|token)["']?\s*[:=]\s*("(\\.|[^"\\])*"|.*)/gi,
  bearerToken: /Bearer\s+\S+/gi,
  email: /[^\s"<>@]{1,64}@[^\s"'<>@]+/g,
  // Longer than a UUID, so that record ids stay readable.
  opaqueToken: /[\w-]{40,}/g,
  mobile: /(\+|\b0)[\d ()][\d ()-]{5,}\d\b/g,
  smsCode: /\b\d{6}\b/g,
  deskCode: /\b([A-Z\d]{4}[ -]?){3}[A-Z\d]{4}\b/g,
});

function scrubText(text: string): string {
  return SENSITIVE_TEXT_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, PLACEHOLDER),
    text,
  );
}

/** A nested value, such as a request body or a console argument, is removed whole. */
function scrubField(key: string, value: unknown): unknown {
  if (SENSITIVE_KEY.test(key) || typeof value === 'object') {
    return PLACEHOLDER;
  }
  return typeof value === 'string' ? scrubText(value) : value;
}

function scrubFields(fields: Record<string, unknown>): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(fields).map(([key, value]) => [key, scrubField(key, value)]),
  );
}

export function scrubBreadcrumb(breadcrumb: Breadcrumb): Breadcrumb {
  const { message, data } = breadcrumb;
  return { ...breadcrumb, message: message && scrubText(message), data: data && scrubFields(data) };
}

export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { message, exception, extra, breadcrumbs } = event;

  return {
    ...event,
    user: undefined,
    request: undefined,
    message: message && scrubText(message),
    exception: exception && {
      values: exception.values?.map(error => ({
        ...error,
        value: error.value && scrubText(error.value),
      })),
    },
    extra: extra && scrubFields(extra),
    breadcrumbs: breadcrumbs?.map(scrubBreadcrumb),
  };
}
