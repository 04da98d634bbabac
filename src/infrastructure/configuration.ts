import { z } from 'zod';

const configurationSchema = z.object({
  apiBaseUrl: z.url({ protocol: /^https$/ }).transform((url) => url.replace(/\/+$/, '')),
  firebase: z.object({
    apiKey: z.string().min(1),
    projectId: z.string().min(1),
    appId: z.string().min(1),
  }),
  /** Without it, crashes are not reported. */
  sentryDsn: z.preprocess((dsn) => (dsn === '' ? undefined : dsn), z.url().optional()),
});
export type Configuration = z.infer<typeof configurationSchema>;

/** Reads the variables of `.env.example`. Expo inlines only literal `process.env.NAME` accesses. */
export function readConfiguration(): Configuration {
  const result = configurationSchema.safeParse({
    apiBaseUrl: process.env.EXPO_PUBLIC_API_BASE_URL,
    firebase: {
      apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  });
  if (!result.success) {
    throw new Error(`invalid EXPO_PUBLIC_* configuration:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
