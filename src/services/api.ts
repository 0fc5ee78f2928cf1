import {FunctionsError, httpsCallable} from 'firebase/functions';
import type {ActionName, Input, Output, RefusalCode, Reply, Subject} from '../../domain/api';
import {Refusal, type RefusalParams} from '../../domain/refusal';
import {SECOND} from '../../domain/time';
import {platform} from '../platform/current';
import {clockTicket, syncClock} from './clock';

/** How long anything waits for the server. A phone with no load left still looks connected. */
export const TIMEOUT = 25 * SECOND;

/** Throws a `Refusal` for the server's "no". After any other error, the action may have run. */
export async function call<S extends Subject, A extends ActionName<S>>(
  subject: S,
  action: A,
  input: Input<S, A>,
): Promise<Output<S, A>> {
  const {functions} = platform().firebase;
  const callable = httpsCallable<unknown, Reply<Output<S, A>>>(functions, subject, {
    timeout: TIMEOUT,
  });
  const ticket = clockTicket();
  try {
    const {data} = await callable({action, input});
    syncClock(data.now, ticket);
    return data.result;
  } catch (error) {
    if (!(error instanceof FunctionsError && error.details)) throw error;
    const {code, params, now} = error.details as {
      code: RefusalCode;
      params: RefusalParams;
      now: number;
    };
    syncClock(now, ticket);
    throw new Refusal(code, params);
  }
}
