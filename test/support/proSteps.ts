/** What a pro does through their screens, in the page's own language. */
import {expect} from './browser';

/** A control by any of its wordings; a key can hold one for each kind of job. */
function anyOf(page, ...keys) {
  const labels = keys
    .map(key => page.t(key, {returnObjects: true}))
    .flatMap(words => (typeof words === 'string' ? words : Object.values(words)));
  return new RegExp(`^(${labels.join('|')})$`);
}

/** Takes the offer in the sheet, or the last one on Jobs, and ends on its Job Detail. */
export async function acceptOffer(page) {
  const before = page.url();
  await page.press(page.t('pro.offer.accept'));
  await page.waitForURL(url => url.href !== before && url.pathname.startsWith('/booking/'));
  await page.sees(page.t('pro.situation.assigned.title'));
}

/** On Job Detail. The clock must already allow each step. */
export async function takeSteps(page, ...steps) {
  for (const step of steps) {
    const button = anyOf(page, `pro.step.${step}`);
    await page.press(button);
    if (step === 'complete') {
      await page.press(page.t('pro.step.finish.confirm'));
      await expect(page.control(page.t('pro.job.toJobs'))).toBeVisible();
    }
    await expect(page.control(button)).toBeHidden();
  }
}

/** Submits a final price, or corrects the pending one. */
export async function sendFinalPrice(page, typedAmount, reason) {
  const {t} = page;
  await page.press(anyOf(page, 'pro.price.open', 'pro.price.correct'));
  await page.field(t('pro.price.amount')).fill(typedAmount);
  await page.field(t('pro.price.reason')).fill(reason);
  await page.press(t('common.send'));
  await expect(page.field(t('pro.price.reason'))).toBeHidden();
  await page.sees(t('pro.situation.quoted.title'));
}

/** Waits for the sheet about a job: `cancelled`, `jobMoved`, `jobAssigned` or `jobTakenAway`. */
export async function acknowledgeNews(page, kind) {
  const sheet = page.getByRole('dialog', {name: page.t('pro.news.title')});
  await expect(sheet).toContainText(page.t(`pro.news.${kind}.title`));
  await page.press(page.t('pro.news.acknowledge'));
  await expect(sheet).toBeHidden();
}
