import type {Platform} from '../types';

export const openCheckout: Platform['openCheckout'] = url =>
  new Promise(resolve => {
    // Until the browser brings this page back, any change to its history would cancel the leaving.
    addEventListener('pageshow', () => resolve(), {once: true});
    // Navigation first puts the booking's address in history, for Back to return to.
    setTimeout(() => location.assign(url));
  });
