import * as z from 'zod';
import {api, type Subject} from '../../../domain/api';
import type {Action} from '../../../domain/api/action';
import {paths} from '../../../domain/paths';
import {refuse} from '../../../domain/refusal';
import type {Caller, Context, Handlers} from './context';
import {parse, tidy} from './input';
import {noting} from './log';
import {read} from './store';

export type AllHandlers = {[S in Subject]: Handlers<(typeof api)[S]>};

type AnyHandler = (context: object, input: unknown) => Promise<unknown>;

const requestSchema = z.object({action: z.string(), input: z.unknown()});

/** A token stays valid for an hour after it is revoked, so the account's own document decides. */
async function admitCaller(context: Context, {who}: Action, {session}: Caller) {
  if (who === 'anyone') return null;
  if (!session) refuse('signedOut');
  const user = await read(context, paths.user(session.uid));
  if (user && (user.deletedAt || session.authTime < user.sessionsFrom)) refuse('signedOut');
  if (who !== 'signedIn' && !(user && who.includes(user.role))) refuse('notAllowed');
  return user;
}

/** A token also outlives a sign-in that was deleted in Firebase itself. */
function refuseLostLogin(error: NodeJS.ErrnoException): never {
  if (error.code === 'auth/user-not-found') refuse('signedOut');
  throw error;
}

/** Finds the action, checks the caller and the input against the contract, and runs its handler. */
export async function route(
  context: Context,
  handlers: AllHandlers,
  subject: Subject,
  request: unknown,
  caller: Caller,
): Promise<unknown> {
  const {action: name, input} = parse(requestSchema, tidy(request));
  const action = new Map<string, Action>(Object.entries(api[subject])).get(name);
  const handler = (handlers[subject] as Record<string, AnyHandler>)[name];
  if (!action || !handler) refuse('badInput', {field: 'action'});

  const user = await admitCaller(context, action, caller);
  const run = async () => handler({...context, ...caller, user}, parse(action.input, input));
  return run()
    .catch(refuseLostLogin)
    .catch(noting({action: name}));
}
