/** The production entry. A payment or SMS adapter joins its ports in settings.ts. */
import {onInit, setGlobalOptions} from 'firebase-functions';
import {createBackend} from './backend';
import type {Ports} from './core/ports';
import {portsFromSettings, SERVER_SECRETS} from './settings';

const ports: Ports = {clock: {now: async () => Date.now()}};

setGlobalOptions({secrets: [SERVER_SECRETS]});
onInit(() => Object.assign(ports, portsFromSettings()));

export const {accounts, bookings, rewards, places, chat, staff, paymentWebhook, sweep} =
  createBackend(ports);
