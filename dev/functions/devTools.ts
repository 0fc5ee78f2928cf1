/** What the dev panel and the ticker call, and the stand-in gateway's page. */
import {onRequest} from 'firebase-functions/https';
import {REGION} from '../../domain/api/region';
import type {Booking} from '../../domain/model/booking';
import type {PastOffer} from '../../domain/model/offer';
import type {Provider} from '../../domain/model/provider';
import {paths} from '../../domain/paths';
import type {Context} from '../../functions/src/core/context';
import {list, read} from '../../functions/src/core/store';
import type {Server} from '../../functions/src/server';
import {checkoutPage} from '../standIns/checkoutPage';
import type {StandIns} from '../standIns/onStack';

async function lastOffered({db}: Context): Promise<string | undefined> {
  const [pros, past] = await Promise.all([
    list<Provider>(db.collection('providers')),
    list<PastOffer>(db.collection('offers').orderBy('createdAt', 'desc').limit(1)),
  ]);
  const all = [...pros.flatMap(({offers}) => offers), ...past];
  return all.sort((a, b) => b.createdAt - a.createdAt)[0]?.bookingId;
}

function toolsOn(server: Server, {clock, inbox}: StandIns) {
  return {
    clock: () => clock.now(),
    sweep: () => server.runDue().then(clock.now),
    /** Time only goes forward, since deadlines that have fired can't unfire. */
    async jump(to: string) {
      if (Number(to) > (await clock.now())) await clock.set(Number(to));
      return server.runDue().then(clock.now);
    },
    inbox: () => inbox(),
    token: async (uid: string) => (await server.context()).auth.createCustomToken(uid),
    /** The booking on screen, or else the one offered last. */
    async job(bookingId: string) {
      const context = await server.context();
      const id = bookingId || (await lastOffered(context));
      const booking: Booking | null = id ? await read(context, paths.booking(id)) : null;
      if (!booking) return null;
      const proId = booking.providerId ?? booking.round?.offer?.providerId ?? null;
      return {proId, scheduledAt: booking.scheduledAt};
    },
  };
}

export type DevTools = ReturnType<typeof toolsOn>;

export function createDevTools(server: Server, standIns: StandIns) {
  const {gateway, ports} = standIns;
  const tools = new Map<string, (argument: string) => Promise<unknown>>(
    Object.entries(toolsOn(server, standIns)),
  );

  return onRequest(
    {region: REGION, cors: ports.webUrl?.slice(0, -1)},
    async (request, response) => {
      const [, name = '', argument = ''] = request.path.split('/');
      const tool = tools.get(name);
      if (tool) return void response.json(await tool(argument));

      const entry = name === 'checkout' && argument && (await gateway.entry(argument));
      if (!entry) return void response.sendStatus(404);
      if (request.method !== 'POST') return void response.send(checkoutPage(entry));
      await gateway.decide(argument, request.body.decision === 'pay' ? 'pay' : 'decline');
      response.redirect(303, entry.returnUrl);
    },
  );
}
