/** Fixtures for browser tests: a `world` on the emulators, and `open` for each person's browser. */
import {test as base, expect} from '@playwright/test';
import {initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {createInstance} from 'i18next';
import {stackPorts} from '../../dev/stack/environment';
import {PROJECT_ID, webUrl} from '../../dev/stack/ports';
import {standInsOn} from '../../dev/standIns/onStack';
import {formatPesos} from '../../domain/money';
import {createServer} from '../../functions/src/server';
import en from '../../src/i18n/locales/en';
import fil from '../../src/i18n/locales/fil';
import {emptyProject, START, worldOf} from './world';

export {expect};
export {at} from './world';

const app = initializeApp({projectId: PROJECT_ID});

/** A refusal is an HTTP 400, and tests go offline on purpose; Chromium and Firestore log both. */
const EXPECTED_NOISE = /Failed to load resource|Could not reach Cloud Firestore/;

function translator(lng) {
  const words = createInstance();
  const resources = {en: {translation: en}, fil: {translation: fil}};
  words.init({lng, resources, initAsync: false, interpolation: {escapeValue: false}});
  words.services.formatter.add('pesos', formatPesos);
  return words.t;
}

/** Shorthands on a page. Earlier screens stay in the document, hidden, so only what shows counts. */
export function withShorthands(page, language) {
  const control = name =>
    ['radio', 'checkbox', 'tab', 'switch', 'link']
      .reduce((all, role) => all.or(page.getByRole(role, {name})), page.getByRole('button', {name}))
      .filter({visible: true});
  const text = words => page.getByText(words).filter({visible: true});
  const whole = name =>
    typeof name === 'string' ? new RegExp(`^${name.replace(/[^\w ]/g, '\\$&')}($|\\s)`) : name;

  return Object.assign(page, {
    t: translator(language),
    text,
    /** A control whose name is, or starts with, these words. A sheet's wins over the screen's. */
    control: name => control(whole(name)).last(),
    press: name => control(whole(name)).last().click(),
    field: name => page.getByLabel(name, {exact: true}).filter({visible: true}).last(),
    sees: words => expect(text(words).first()).toBeVisible(),
    seesNo: words => expect(text(words)).toHaveCount(0),
  });
}

export const test = base.extend({
  /** `test.use({catalogue: false})` starts from a wholly empty project. */
  catalogue: [true, {option: true}],

  world: async ({catalogue, browser}, use) => {
    await emptyProject(PROJECT_ID);
    const db = getFirestore(app);
    const {clock, gateway, inbox, ports} = standInsOn(db, stackPorts());
    async function set(time) {
      await clock.set(time);
      const pages = browser.contexts().flatMap(context => context.pages());
      const resync = page =>
        page.evaluate(now => new BroadcastChannel('clock').postMessage(now), time);
      // A page that is loading can't be told, and asks the server itself.
      await Promise.allSettled(pages.map(resync));
    }
    await set(START);
    const world = worldOf({
      server: createServer(app, ports),
      db,
      gateway,
      inbox,
      clock: {...clock, set},
    });
    if (catalogue) await world.loadCatalogue();
    await use(world);
  },

  /** `open('bea', {path: 'bookings'})`, or `open(null)` signed out. A console error fails the test. */
  open: async ({browser, world: _world}, use) => {
    const contexts = [];
    const errors = [];
    await use(
      async (
        uid,
        {
          path = '',
          language = 'en',
          dark = false,
          width = 390,
          height = 844,
          panel = false,
          textScale = 1,
          expectedError = EXPECTED_NOISE,
          ...options
        } = {},
      ) => {
        const context = await browser.newContext({
          baseURL: webUrl(stackPorts()),
          viewport: {width, height},
          colorScheme: dark ? 'dark' : 'light',
          reducedMotion: 'reduce',
          // Far from Manila, so that any use of the device's zone shows.
          timezoneId: 'America/Los_Angeles',
          ...options,
        });
        contexts.push(context);
        await context.addInitScript(
          wanted => {
            if (!location.host) return;
            if (wanted.textScale !== 1) {
              // As a phone's text-size setting does, this grows the words and nothing else.
              const sheet = new CSSStyleSheet();
              sheet.replaceSync(
                `[dir=auto]:not([role=tab] *, [aria-hidden] *) { zoom: ${wanted.textScale} }`,
              );
              document.adoptedStyleSheets.push(sheet);
            }
            if (!wanted.panel) localStorage.hideDevPanel = 'yes';
            localStorage['ginhawa/1/device/preferences'] ??= JSON.stringify({
              language: wanted.language,
            });
          },
          {language, panel, textScale},
        );
        context.on('weberror', error => errors.push(error.error().stack));
        context.on('console', message => {
          if (message.type() === 'error' && !expectedError.test(message.text()))
            errors.push(message.text());
        });
        context.on('page', page => withShorthands(page, language));
        const page = await context.newPage();
        await page.goto(`/${path}${uid ? `${path.includes('?') ? '&' : '?'}as=${uid}` : ''}`);
        return page;
      },
    );
    await Promise.all(contexts.map(context => context.close()));
    expect(errors).toEqual([]);
  },
});

/** On the gateway's page, which it waits for. */
export async function onGateway(page, decision = 'Pay') {
  await page.waitForURL(/checkout/);
  await page.press(decision);
  await page.waitForURL(/\/booking\//);
  return new URL(page.url()).pathname.split('/')[2];
}
