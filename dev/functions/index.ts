/** The dev entry: the same backend, with stand-ins handed in. */
import {initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {createBackend} from '../../functions/src/backend';
import {createServer} from '../../functions/src/server';
import {stackPorts} from '../stack/environment';
import {standInsOn} from '../standIns/onStack';
import {createDevTools} from './devTools';

const app = initializeApp();
const standIns = standInsOn(getFirestore(app), stackPorts());

export const {accounts, bookings, rewards, places, chat, staff, paymentWebhook} = createBackend(
  standIns.ports,
  app,
);

export const devTools = createDevTools(createServer(app, standIns.ports), standIns);
