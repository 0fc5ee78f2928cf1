import type {ErrorEvent} from '@sentry/browser';

/** What people typed reaches an error's text in quotes, as JSON or in a link. */
const PERSONAL: [RegExp, string][] = [
  [/\{.*\}/gs, '[data]'],
  [/"[^"]*"|“[^”]*”/g, '[text]'],
  // Engines put a property's name in single quotes, which is worth keeping.
  [/\B'(?![a-z_$][\w$]*')[^']*'\B/g, '[text]'],
  [/\b[a-z]+:\/\/\S+/gi, '[link]'],
  [/[^\s@]+@[^\s@]+/g, '[email]'],
  [/\+?\d(?:[\s().-]{0,2}\d){3,}/g, '[number]'],
];
const MAX_TEXT_LENGTH = 2000;

const scrubText = (text: string | undefined) =>
  text && text.length > MAX_TEXT_LENGTH
    ? '[data]'
    : PERSONAL.reduce((rest, [pattern, mark]) => rest?.replace(pattern, mark), text);

function scrubEvent(event: ErrorEvent): ErrorEvent {
  const {user, breadcrumbs, request, extra, logentry, transaction, server_name, ...kept} = event;
  const {app, os, device: {name, ...device} = {}} = event.contexts ?? {};
  const browser = request?.headers?.['User-Agent'];
  return {
    ...kept,
    request: browser ? {headers: {'User-Agent': browser}} : undefined,
    contexts: {app, os, device},
    message: scrubText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map(error => ({...error, value: scrubText(error.value)})),
    },
  };
}

/** A report says what broke, where in the code and on what device, and nothing about who. */
export const crashReportOptions = (dsn: string) => ({
  dsn,
  sendDefaultPii: false,
  // Breadcrumbs hold console lines, links and touched labels, and a native crash skips beforeSend.
  maxBreadcrumbs: 0,
  beforeSend: scrubEvent,
});
