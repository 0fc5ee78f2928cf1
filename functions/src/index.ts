/** The production entry. A payment or SMS adapter is handed in here. */
import {createBackend} from './backend';

export const {accounts, bookings, rewards, places, chat, staff, paymentWebhook, sweep} =
  createBackend({
    clock: {now: async () => Date.now()},
    webUrl: process.env.WEB_URL,
    nominatimUrl: process.env.NOMINATIM_URL,
  });
