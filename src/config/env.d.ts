/** The `GINHAWA_APP_*` settings, which the bundler writes in. Only entries read it. */
declare const APP_ENV: Record<string, string | undefined>;
