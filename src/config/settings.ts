import * as z from 'zod';

const text = z.string().trim().min(1);
const address = text.regex(/^https?:\/\/[^\s/]+(\/\S*)?$/);
const origin = text.regex(/^https?:\/\/[^\s/]+\/?$/).transform(url => url.replace(/\/?$/, '/'));

export interface Settings {
  firebase: {apiKey: string; projectId: string; appId?: string};
  /** Ends in a slash. */
  webUrl: string;
  tileUrl?: string;
  tileCredit?: string;
  mapsKey?: string;
  sentryDsn?: string;
}

/** `.env.example` explains each of these. */
export const settingsSchema = z
  .object({
    GINHAWA_APP_FIREBASE_API_KEY: text,
    GINHAWA_APP_FIREBASE_PROJECT_ID: text,
    GINHAWA_APP_FIREBASE_APP_ID: text,
    GINHAWA_APP_WEB_URL: origin,
    GINHAWA_APP_TILE_URL: address.includes('{z}').optional(),
    GINHAWA_APP_TILE_CREDIT: text.optional(),
    GINHAWA_APP_MAPS_KEY: text.optional(),
    GINHAWA_APP_SENTRY_DSN: address.optional(),
  })
  .transform((env): Settings => ({
    firebase: {
      apiKey: env.GINHAWA_APP_FIREBASE_API_KEY,
      projectId: env.GINHAWA_APP_FIREBASE_PROJECT_ID,
      appId: env.GINHAWA_APP_FIREBASE_APP_ID,
    },
    webUrl: env.GINHAWA_APP_WEB_URL,
    tileUrl: env.GINHAWA_APP_TILE_URL,
    tileCredit: env.GINHAWA_APP_TILE_CREDIT,
    mapsKey: env.GINHAWA_APP_MAPS_KEY,
    sentryDsn: env.GINHAWA_APP_SENTRY_DSN,
  }));

/** The settings, or the names of those that are missing or malformed. */
export function readSettings(
  env: Record<string, string | undefined>,
): {settings: Settings; faulty?: never} | {settings?: never; faulty: string[]} {
  const {data, error} = settingsSchema.safeParse(env);
  if (!error) return {settings: data};
  return {faulty: Object.keys(z.flattenError(error).fieldErrors)};
}
