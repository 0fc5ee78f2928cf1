import type {App} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import type {Reply, Subject} from '../../domain/api';
import {accountHandlers} from './accounts/handlers';
import {accountTasks} from './accounts/tasks';
import {alertTasks} from './alerts/tasks';
import {dispatchHandlers} from './bookings/dispatch';
import {bookingHandlers} from './bookings/handlers';
import {recheckPro} from './bookings/timers';
import {chatHandlers} from './chat/handlers';
import type {Caller, Context} from './core/context';
import type {Ports, WebhookHeaders} from './core/ports';
import {route, type AllHandlers} from './core/router';
import {createTurns} from './core/turns';
import {settlePayment, takeWebhook} from './payments/settle';
import {placeHandlers} from './places/handlers';
import {rewardHandlers} from './rewards/handlers';
import {reviewCase} from './staff/cases';
import {staffHandlers} from './staff/handlers';
import {runDue} from './sweep';

const handlers: AllHandlers = {
  accounts: accountHandlers,
  bookings: bookingHandlers,
  rewards: rewardHandlers,
  places: placeHandlers,
  chat: chatHandlers,
  staff: {...staffHandlers, ...dispatchHandlers},
};

const tasks: Context['tasks'] = {
  gateway: settlePayment,
  proChanged: recheckPro,
  reviewCase,
  ...alertTasks,
  ...accountTasks,
};

/** The whole server as plain functions, with no Cloud Functions around it. */
export function createServer(app: App, ports: Ports) {
  const takeTurn: Context['takeTurn'] = createTurns();
  const context = async (): Promise<Context> => ({
    db: getFirestore(app),
    auth: getAuth(app),
    ports,
    tasks,
    takeTurn,
    now: await ports.clock.now(),
  });

  return {
    context,
    async call(subject: Subject, request: unknown, caller: Caller): Promise<Reply<unknown>> {
      const current = await context();
      const started = performance.now();
      const result = await route(current, handlers, subject, request, caller);
      return {now: Math.round(current.now + performance.now() - started), result: result ?? null};
    },
    webhook: async (body: Buffer, headers: WebhookHeaders) =>
      takeWebhook(await context(), body, headers),
    runDue: async () => runDue(await context()),
  };
}

export type Server = ReturnType<typeof createServer>;
