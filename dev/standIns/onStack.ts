/** The stand-ins of a running stack. Its workers share no memory, so their state is in Firestore. */
import {GrpcStatus, type Firestore} from 'firebase-admin/firestore';
import {createHash} from 'node:crypto';
import type {Ports} from '../../functions/src/core/ports';
import {functionUrl, webUrl, type StackPorts} from '../stack/ports';
import {createGateway, type Ledger, type LedgerEntry} from './gateway';

/** An SMS or a mail that would have gone out. */
export interface Delivery {
  to: string;
  subject: string | null;
  text: string;
  html: string | null;
  at: number;
}

const LOST_RACE: unknown[] = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION];

function firestoreLedger(db: Firestore): Ledger {
  const entries = db.collection('devGateway');
  const update: Ledger['update'] = async (id, change) => {
    const doc = await entries.doc(id).get();
    const entry = change((doc.data() as LedgerEntry | undefined) ?? null);
    if (!entry || JSON.stringify(entry) === JSON.stringify(doc.data())) return entry;
    const written = doc.exists
      ? doc.ref.update({...entry}, {lastUpdateTime: doc.updateTime})
      : doc.ref.create(entry);
    return written.then(
      () => entry,
      error => (LOST_RACE.includes(error.code) ? update(id, change) : Promise.reject(error)),
    );
  };
  return {
    update,
    all: async () => (await entries.get()).docs.map(doc => doc.data() as LedgerEntry),
  };
}

export function standInsOn(db: Firestore, stack: StackPorts) {
  const offset = db.doc('devClock/offset');
  const clock = {
    now: async () => Number((await offset.get()).get('ms') ?? 0) + Date.now(),
    set: async (at: number) => void (await offset.set({ms: at - Date.now()})),
  };

  const deliveries = db.collection('devInbox');
  const send = async ({key, ...message}: {key: string} & Partial<Delivery>) => {
    const id = createHash('sha1').update(`${key} ${message.to}`).digest('hex');
    await deliveries.doc(id).set({subject: null, html: null, ...message, at: await clock.now()});
  };
  /** Newest first. */
  const inbox = async () =>
    (await deliveries.orderBy('at', 'desc').limit(50).get()).docs.map(
      doc => doc.data() as Delivery,
    );

  const ledger = firestoreLedger(db);
  const pageUrl = (paymentId: string) => functionUrl(stack, `devTools/checkout/${paymentId}`);
  const gateway = createGateway({
    ledger,
    clock,
    pageUrl,
    deliver: webhook => fetch(functionUrl(stack, 'paymentWebhook'), {method: 'POST', ...webhook}),
  });

  const ports: Ports = {
    clock,
    payments: gateway.service,
    sms: {send},
    mail: {send},
    webUrl: webUrl(stack),
  };
  return {clock, inbox, ledger, pageUrl, gateway, ports};
}

export type StandIns = ReturnType<typeof standInsOn>;
