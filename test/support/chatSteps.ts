import {portrait} from '../../dev/sample/portraits';

export const WITH_MICROPHONE = {permissions: ['microphone']};

export async function sendText(page, text) {
  await page.field(page.t('chat.message')).fill(text);
  await page.press(page.t('common.send'));
}

export async function sendPhoto(page) {
  await page.press(page.t('common.photo.add'));
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.press(page.t('common.photo.library')),
  ]);
  const buffer = Buffer.from(portrait('woman', 2), 'base64');
  await chooser.setFiles({name: 'photo.jpg', mimeType: 'image/jpeg', buffer});
  await page.seesNo(page.t('common.photo.library'));
}

/**
 * Starts the app afresh with no connection, as a phone can: the app's own files load, and nothing
 * else does. `context.setOffline(false)` brings the connection back.
 */
export async function restartOffline(page, path) {
  const context = page.context();
  const files = `${new URL(page.url()).origin}/assets/**`;
  await page.goto('about:blank');
  await context.setOffline(false);

  // The page itself comes over the network. Its scripts are held until the network has gone.
  let release;
  const offline = new Promise(resolve => (release = resolve));
  await page.route(files, async route => {
    await offline;
    const file = await fetch(route.request().url());
    const body = Buffer.from(await file.arrayBuffer());
    await route.fulfill({body, contentType: file.headers.get('content-type')});
  });
  await page.goto(`/${path}`, {waitUntil: 'commit'});
  await context.setOffline(true);
  release();
}
