import type { ErrorEvent } from '@sentry/react-native';

const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  [/\b[a-z][a-z0-9+.-]{0,20}:\/\/\S+/gi, '[url]'],
  [/[^\s@=]{1,64}@[^\s@]+/g, '[email]'],
  // Decimal degrees, and integers long enough to be grid metres, tile indexes or parcel ids.
  [/-?\d+[.,]\d+|-?\d{4,}/g, '[number]'],
];

function redactText(text: string | undefined): string | undefined {
  return REDACTIONS.reduce(
    (result, [pattern, replacement]) => result?.replace(pattern, replacement),
    text,
  );
}

/** Removes coordinates, URLs and email addresses from an event before it leaves the device. */
export function redactCrashEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    message: redactText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({
        ...exception,
        value: redactText(exception.value),
      })),
    },
    breadcrumbs: undefined,
    extra: undefined,
    logentry: undefined,
    request: undefined,
    transaction: undefined,
    user: undefined,
  };
}
