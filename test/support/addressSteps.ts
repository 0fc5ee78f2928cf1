import {aimAt, cameraOf, groundOf, toScreen} from '../../src/components/map/camera';
import {expect} from './browser';

export const PLACES = {
  antipolo: {lat: 14.587, lng: 121.176},
  ayala: {lat: 14.551, lng: 121.025},
  bgc: {lat: 14.5507, lng: 121.051},
  /** Where Pasig meets Cainta. */
  edge: {lat: 14.59, lng: 121.108},
};

/** Options for `open`: a browser that is allowed to say that it is here. */
export const standingAt = ({lat, lng}) => ({
  permissions: ['geolocation'],
  geolocation: {latitude: lat, longitude: lng},
});

export const typeAddress = (page, text) => page.field(page.t('address.text.label')).fill(text);

export async function saveAddress(page) {
  await page.press(page.t('address.save'));
  await expect(page.field(page.t('address.text.label'))).toHaveCount(0);
}

/** From the open Address screen to saved. The text must name one place in Metro Manila. */
export async function addAddress(page, text) {
  await typeAddress(page, text);
  await saveAddress(page);
}

export const movableMap = page => page.getByRole('img', {name: page.t('address.map.movable')});

/** Where a point is in the window, while the map is centred on `pin` or shows the whole area. */
export async function onMap(page, point, pin = null) {
  await movableMap(page).scrollIntoViewIfNeeded();
  const frame = await movableMap(page).boundingBox();
  const {x, y} = toScreen(cameraOf(aimAt(pin), frame), groundOf(point));
  return {x: frame.x + x, y: frame.y + y};
}

export async function tapMap(page, point, pin = null) {
  const {x, y} = await onMap(page, point, pin);
  await page.mouse.click(x, y);
}
