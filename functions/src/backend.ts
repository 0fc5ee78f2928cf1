import {initializeApp} from 'firebase-admin/app';
import {HttpsError, onCall, onRequest} from 'firebase-functions/https';
import {onSchedule} from 'firebase-functions/scheduler';
import type {Subject} from '../../domain/api';
import {REGION} from '../../domain/api/region';
import {Refusal} from '../../domain/refusal';
import {logFailure} from './core/log';
import type {Ports} from './core/ports';
import {createServer} from './server';

const options = {region: REGION, memory: '512MiB'} as const;

/** The Cloud Functions: one callable a subject, the gateway's webhook, and the sweep. */
export function createBackend(ports: Ports, app = initializeApp()) {
  const server = createServer(app, ports);

  const callable = (subject: Subject) =>
    onCall(options, async ({data, auth, rawRequest}) => {
      const session = auth ? {uid: auth.uid, authTime: auth.token.auth_time} : null;
      // Google's front end appends the address it saw; whatever comes before is the caller's claim.
      const ip = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? '';
      try {
        return await server.call(subject, data, {session, ip});
      } catch (error) {
        if (error instanceof Refusal) {
          const details = {code: error.code, params: error.params, now: await ports.clock.now()};
          throw new HttpsError('failed-precondition', error.code, details);
        }
        logFailure('A call failed', {subject}, error);
        throw new HttpsError('internal', 'internal');
      }
    });

  return {
    accounts: callable('accounts'),
    bookings: callable('bookings'),
    rewards: callable('rewards'),
    places: callable('places'),
    chat: callable('chat'),
    staff: callable('staff'),
    paymentWebhook: onRequest(options, async (request, response) => {
      try {
        await server.webhook(request.rawBody ?? Buffer.alloc(0), request.headers);
        response.sendStatus(204);
      } catch (error) {
        if (error instanceof Refusal) return void response.status(400).json({code: error.code});
        logFailure('A webhook failed', {}, error);
        response.sendStatus(500);
      }
    }),
    sweep: onSchedule(
      {...options, schedule: 'every 1 minutes', timeoutSeconds: 300},
      server.runDue,
    ),
  };
}
