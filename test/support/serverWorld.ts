/** The real handlers in the test's own process, on a project of its own in the emulators. */
import {deleteApp, initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {randomUUID} from 'node:crypto';
import {createGateway} from '../../dev/standIns/gateway';
import {GatewayRefusal} from '../../functions/src/core/ports';
import {createServer} from '../../functions/src/server';
import {emptyProject, START, worldOf} from './world';

export function memoryLedger() {
  const entries = new Map();
  const copy = entry => JSON.parse(JSON.stringify(entry ?? null));
  return {
    async update(id, change) {
      const entry = change(copy(entries.get(id)));
      if (entry) entries.set(id, entry);
      return copy(entry);
    },
    all: async () => [...entries.values()].map(copy),
  };
}

/** An outside service that a test made fail. */
export class Outage extends Error {
  name = 'Outage';
}

/** `faults.call` says how a gateway call goes: `refused`, `down`, `lostReply`, or else well. */
function withFaults(service, faults, calls) {
  const faulty = name => async request => {
    calls.push(name);
    const fault = faults.call(name, request);
    if (fault === 'refused') throw new GatewayRefusal('Refused');
    if (fault === 'down') throw new Outage('Timed out before acting');
    const reply = await service[name](request);
    if (fault === 'lostReply') throw new Outage('Timed out after acting');
    return reply;
  };
  const names = ['createCheckout', 'lookUp', 'capture', 'release', 'refund'];
  return {...service, ...Object.fromEntries(names.map(name => [name, faulty(name)]))};
}

/**
 * A read that loses a lock ends its transaction, and the SDK then runs the transaction again. It
 * knows that error by Firestore's words for it, which are not the emulator's.
 */
function retryAsOnFirestore(db) {
  const runTransaction = db.runTransaction.bind(db);
  db.runTransaction = body =>
    runTransaction(transaction =>
      body(transaction).catch(error => {
        error.message = error.message.replace(
          'Transaction is invalid or closed',
          'transaction has expired',
        );
        throw error;
      }),
    );
}

/** `ports` replaces any of the stand-ins. The clock stands still until a test moves it. */
export function createServerWorld(ports = {}) {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const app = initializeApp({projectId}, projectId);
  let now = START;
  const clock = {now: async () => now, set: async time => void (now = time)};

  const faults = {
    call: (_name, _request) => null,
    refund: () => 'done',
    holdWebhook: _webhook => false,
  };
  const webhooks = [];
  const deliver = ({body, headers}) => server.webhook(Buffer.from(body), headers);
  const ledger = memoryLedger();
  const gateway = createGateway({
    ledger,
    clock,
    pageUrl: id => `https://gateway.example/${id}`,
    refundOutcome: () => faults.refund(),
    async deliver(webhook) {
      webhooks.push(webhook);
      if (!faults.holdWebhook(webhook)) await deliver(webhook);
    },
  });

  const gatewayCalls = [];
  const sent = [];
  const channel = {send: async message => void sent.unshift({subject: null, ...message})};
  const allPorts = {
    clock,
    payments: withFaults(gateway.service, faults, gatewayCalls),
    sms: channel,
    mail: channel,
    webUrl: 'https://ginhawa.example/',
    ...ports,
  };
  const server = createServer(app, allPorts);
  const db = getFirestore(app);
  retryAsOnFirestore(db);

  return {
    ...worldOf({server, db, gateway, clock, inbox: async () => sent}),
    ...{app, projectId, ports: allPorts, faults, ledger, gatewayCalls, webhooks, deliver},
    async close() {
      await db.terminate();
      await Promise.all([emptyProject(projectId), deleteApp(app)]);
    },
  };
}

/** Gives each test of a file a fresh world with the launch catalogue, on Friday at 08:00. */
export function freshWorld(ports = {}) {
  const world = {} as ReturnType<typeof createServerWorld>;
  beforeEach(() => Object.assign(world, createServerWorld(ports)).loadCatalogue());
  afterEach(() => world.close());
  return world;
}
