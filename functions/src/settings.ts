/** The server's settings, as Firebase parameters. functions/.env.example describes each. */
import {defineInt, defineSecret, defineString} from 'firebase-functions/params';
import * as z from 'zod';
import type {Ports} from './core/ports';
import {createSmtpMail} from './mail/smtp';

const optional = (name: string) => defineString(name, {default: ''});

const WEB_URL = optional('WEB_URL');
const NOMINATIM_URL = optional('NOMINATIM_URL');
const SMTP_HOST = optional('SMTP_HOST');
const SMTP_PORT = defineInt('SMTP_PORT', {default: 587});
const SMTP_FROM = optional('SMTP_FROM');
const SMTP_USER = optional('SMTP_USER');
const SMTP_CA = optional('SMTP_CA');
const TURN_URLS = optional('TURN_URLS');

/** A declared secret must exist, so one holds them all, and can be `{}`. */
export const SERVER_SECRETS = defineSecret('SERVER_SECRETS', {
  description: 'JSON with smtpPassword and turnSecret, or {} for neither.',
});
const secretsSchema = z.strictObject({smtpPassword: z.string(), turnSecret: z.string()}).partial();

function missing(what: string): never {
  throw new Error(`The server's settings are incomplete: ${what}.`);
}

/** Parameters have their values only once a function runs, and not while it is being deployed. */
export function portsFromSettings(): Partial<Ports> {
  const {smtpPassword, turnSecret} = secretsSchema.parse(
    JSON.parse(SERVER_SECRETS.value() || '{}'),
  );
  const ports: Partial<Ports> = {};
  if (WEB_URL.value()) ports.webUrl = new URL(WEB_URL.value()).href.replace(/\/*$/, '/');
  if (NOMINATIM_URL.value()) ports.nominatimUrl = NOMINATIM_URL.value();
  if (SMTP_HOST.value()) {
    ports.mail = createSmtpMail({
      host: SMTP_HOST.value(),
      port: SMTP_PORT.value(),
      from: SMTP_FROM.value() || missing('SMTP_HOST needs SMTP_FROM'),
      user: SMTP_USER.value(),
      password: smtpPassword,
      ca: SMTP_CA.value(),
    });
  }
  const urls = TURN_URLS.value().match(/[^\s,]+/g);
  if (urls) ports.turn = {urls, secret: turnSecret || missing('TURN_URLS needs turnSecret')};
  return ports;
}
