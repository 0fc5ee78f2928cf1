import type {App} from 'firebase-admin/app';
import {addDays, dayOf, HOUR, startOf} from '../../domain/time';
import {createServer} from '../../functions/src/server';
import {createGateway} from '../standIns/gateway';
import type {StandIns} from '../standIns/onStack';
import {jobsOn} from './jobs';
import {actAs} from './people';

/** The real server on a clock of its own, so that sample stories can be played out in the past. */
export function createStage(app: App, {ports, ledger, pageUrl}: StandIns, present: number) {
  let now = present;
  const clock = {now: async () => now};
  const setClock = (at: number) => void (now = at);
  const gateway = createGateway({
    ...{ledger, clock, pageUrl},
    deliver: ({body, headers}): Promise<void> => server.webhook(Buffer.from(body), headers),
  });
  // Texts from the past would only clutter the dev panel's inbox.
  const sms = {send: async () => {}};
  const server = createServer(app, {clock, sms, payments: gateway.service, webUrl: ports.webUrl});

  return {
    ...{server, present, setClock},
    ...jobsOn(server, gateway, setClock),
    as: (id: string) => actAs(server, id),
    /** An hour of a day, counted from today. */
    on: (days: number, hour: number) => startOf(addDays(dayOf(present), days)) + hour * HOUR,
  };
}

export type Stage = ReturnType<typeof createStage>;
