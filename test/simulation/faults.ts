/** A server world in which everything outside the database goes wrong at random. */
import fc from 'fast-check';
import {AsyncLocalStorage} from 'node:async_hooks';
import {Refusal} from '../../domain/refusal';
import {createServer} from '../../functions/src/server';
import {createServerWorld, Outage} from '../support/serverWorld';

/** How often each fault strikes. Marketplaces differ, from fair to stormy. */
const WEATHER = fc.record({
  refusal: fc.constantFrom(0.03, 0.1, 0.2),
  outage: fc.constantFrom(0.03, 0.1, 0.25),
  slowRefund: fc.constantFrom(0.2, 0.6),
  failedRefund: fc.constantFrom(0.1, 0.4),
  strayWebhook: fc.constantFrom(0.2, 0.5, 0.9),
  death: fc.constantFrom(0.02, 0.05, 0.12),
});

class ServerDied extends Error {
  name = 'ServerDied';
}

const wasProvoked = ({name, cause}) =>
  ['ServerDied', 'Outage', 'GatewayRefusal'].includes(name) || (!!cause && wasProvoked(cause));

/** The request that the code now running belongs to. */
const requests = new AsyncLocalStorage();

/** Takes each entry of the server's log. A failure that no fault provoked fails the run. */
export function hearLog(entry) {
  if (wasProvoked(entry.error)) return;
  requests.getStore().report.problem(`The server logged ${JSON.stringify(entry)}`);
}

export function faultyWorld(dice, report) {
  let weather = {};
  const storm = dice.draw(WEATHER);
  const lateWebhooks = new Set();
  const keys = new Map();

  const roll = () => requests.getStore().dice;
  const strikes = fault => fault in weather && roll().chance(weather[fault]);
  const counted = (kind, fault) => (report.count('faults', `${kind}: ${fault}`), fault);
  function stayAlive() {
    if (requests.getStore()?.dead) throw new ServerDied();
  }

  const channel = {
    async send() {
      stayAlive();
      if (strikes('outage')) throw new Outage(counted('SMS or mail', 'down'));
    },
  };
  const world = createServerWorld({sms: channel, mail: channel});

  /** Runs one request, and says how it ended: `done`, `died`, or the code of a refusal. */
  const request = (what, ownDice, run, {mortal = true} = {}) =>
    requests.run({dice: ownDice.fork(), report, mortal}, run).then(
      result => ({outcome: 'done', result}),
      error => {
        if (error instanceof Refusal) return {outcome: error.code, params: error.params};
        if (!(error instanceof ServerDied)) report.problem(`${what} failed: ${error.stack}`);
        return {outcome: 'died'};
      },
    );

  // A dead server's `catch` blocks still run here, but can reach neither a transaction nor a port.
  const runTransaction = world.db.runTransaction.bind(world.db);
  world.db.runTransaction = async body => {
    stayAlive();
    const result = await runTransaction(body);
    if (strikes('death') && requests.getStore().mortal) {
      requests.getStore().dead = counted('server', 'died after a commit');
    }
    stayAlive();
    return result;
  };

  // Within one instance searches take turns, which would hide the races between instances.
  const instances = [1, 2, 3].map(() => createServer(world.app, world.ports));
  let served = 0;
  for (const way of ['call', 'webhook', 'runDue']) {
    world.server[way] = (...input) => instances[served++ % instances.length][way](...input);
  }

  // The gateway swallows what its webhooks meet, so they are requests of their own.
  const takeWebhook = world.server.webhook;
  world.server.webhook = async (...webhook) => {
    const {outcome} = await request('A webhook', roll(), () => takeWebhook(...webhook));
    if (outcome !== 'done' && outcome !== 'died') report.problem(`A webhook met ${outcome}`);
  };

  world.faults.call = (name, {key}) => {
    stayAlive();
    // A gateway that turned down a key's first request turns down its repeats.
    if (keys.get(key) === 'refused') return 'refused';
    let fault = null;
    if (strikes('outage')) fault = roll().pick(['down', 'lostReply']);
    else if (name !== 'lookUp' && strikes('refusal')) fault = 'refused';
    if (key && fault !== 'down' && !keys.has(key)) keys.set(key, fault);
    return fault && counted('gateway', fault);
  };
  world.faults.refund = () => {
    if (strikes('slowRefund')) return counted('refund', 'pending');
    return strikes('failedRefund') ? counted('refund', 'failed') : 'done';
  };
  world.faults.holdWebhook = webhook => {
    if (!strikes('strayWebhook')) return false;
    const fate = counted('webhook', roll().pick(['late', 'twice', 'never']));
    if (fate !== 'never') lateWebhooks.add(webhook);
    return fate !== 'twice';
  };

  return {
    ...world,
    request,
    /** Held back, to be delivered in any order. */
    lateWebhooks,
    startFaults: () => void (weather = storm),
    stopFaults: () => void (weather = {}),
  };
}
