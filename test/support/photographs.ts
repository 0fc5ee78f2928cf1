import AxeBuilder from '@axe-core/playwright';
import {expect, test} from './browser';

const LOOKS = {
  light: {width: 390, height: 844},
  dark: {width: 320, height: 700, dark: true, language: 'fil'},
  wide: {width: 1280, height: 800},
  large: {width: 360, height: 760, language: 'fil', textScale: 1.3},
};

/** Words that run off the window, or out of their own box, other than in a sideways scroller. */
function overflowingText() {
  const scrolls = node =>
    node && (/auto|scroll/.test(getComputedStyle(node).overflowX) || scrolls(node.parentElement));
  const texts = [...document.querySelectorAll('[dir=auto]')].filter(
    node => node.checkVisibility() && !node.closest('[aria-hidden=true]'),
  );
  return texts
    .filter(node => {
      const {left, right} = node.getBoundingClientRect();
      const spills =
        getComputedStyle(node).overflowX === 'visible' && node.scrollWidth > node.clientWidth + 1;
      return spills || ((left < -1 || right > innerWidth + 1) && !scrolls(node));
    })
    .map(node => node.textContent);
}

/** How much of the frontmost scrolling content is below the fold. */
function hiddenHeight() {
  const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
  const scrollers = [...front.querySelectorAll('[tabindex="0"]')].filter(
    node => node.checkVisibility() && !node.closest('[aria-hidden=true]'),
  );
  return Math.max(0, ...scrollers.map(node => node.scrollHeight - node.clientHeight));
}

async function photograph(page, file, {loading = false, whole = false} = {}) {
  if (!loading)
    await expect(page.locator('[aria-busy=true]').filter({visible: true})).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready);
  const size = page.viewportSize();
  if (whole)
    await page.setViewportSize({
      ...size,
      height: size.height + (await page.evaluate(hiddenHeight)),
    });
  await page.screenshot({path: `.local/screens/${file}.png`});

  expect.soft(await page.evaluate(overflowingText), `${file} overflows`).toEqual([]);
  const axe = new AxeBuilder({page})
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa']);
  const faults = (await axe.analyze()).violations.flatMap(({id, nodes}) =>
    nodes.map(({html, failureSummary}) => `${id}: ${html.slice(0, 120)} ${failureSummary}`),
  );
  expect.soft(faults, `${file} is not accessible`).toEqual([]);
  if (whole) await page.setViewportSize(size);
}

/**
 * Plays a scene once in each look. `shoot(page, 'home')` saves `.local/screens/<look>/home.png` and
 * checks it; `whole` grows the window to the content, and `loading` doesn't wait for skeletons.
 */
export function scene(title, play) {
  for (const [look, options] of Object.entries(LOOKS)) {
    test(`${title} @${look}`, ({world, open}) =>
      play({
        world,
        look,
        open: (uid, more = {}) => open(uid, {...options, ...more}),
        shoot: (page, name, how) => photograph(page, `${look}/${name}`, how),
      }));
  }
}
