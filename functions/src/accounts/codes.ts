import {scrypt, timingSafeEqual} from 'node:crypto';
import {promisify} from 'node:util';
import type {SentCode} from '../../../domain/api/accounts';
import type {Language} from '../../../domain/language';
import type {Contact} from '../../../domain/model/contact';
import {top} from '../../../domain/paths';
import {admit, keptFor, type ShortLived} from '../../../domain/rateLimit';
import {refuse} from '../../../domain/refusal';
import * as figures from '../../../domain/signIn';
import {SECOND} from '../../../domain/time';
import type {Context} from '../core/context';
import {logFailure} from '../core/log';
import {random, transact} from '../core/store';
import {digest} from '../core/digest';
import {deliver} from './deliver';
import {codeMessage} from './messages';

/** A code works only for the user who asked for it, or for signing in if nobody was signed in. */
interface Purpose {
  contact: Contact;
  userId: string | null;
}

interface Codes extends ShortLived {
  sentAt: number[];
  /** Null once it has been used. */
  latest: {
    /** Salts the hash, and is the message's idempotency key. */
    id: string;
    userId: string | null;
    hash: string;
    at: number;
    triesLeft: number;
  } | null;
}

const pathOf = ({value}: Contact) => top<Codes>('codes')(digest('code', value));

/** A slow hash, since there are only a million codes to try against a leaked one. */
const hashOf = (code: string, salt: string) =>
  promisify<string, string, number, Buffer>(scrypt)(code, salt, 32);

export async function sendCode(
  context: Context,
  {contact, userId}: Purpose,
  language: Language,
): Promise<SentCode> {
  const path = pathOf(contact);
  const code = random('0123456789', figures.CODE_DIGITS);

  const {key, at} = await transact(context, async ({records, load}) => {
    const {now} = records;
    await load(path);
    const {latest, sentAt = []} = records.find(path) ?? {};
    const wait = latest ? latest.at + figures.RESEND_WAIT - now : 0;
    if (latest && wait > 0) {
      // A retry after a lost reply goes on with the code that is already on its way.
      if (latest.userId === userId && latest.triesLeft > 0) return {key: null, at: latest.at};
      refuse('resendTooSoon', {seconds: Math.ceil(wait / SECOND)});
    }
    const id = records.newId();
    const times = admit(sentAt, figures.CODES_TO_A_RECIPIENT, now);
    const hash = (await hashOf(code, id)).toString('base64');
    records.put(path, {
      sentAt: times,
      latest: {id, userId, hash, at: now, triesLeft: figures.CODE_TRIES},
      ...keptFor(figures.CODES_TO_A_RECIPIENT, now),
    });
    return {key: id, at: now};
  });

  // Not left as owed work, which would have to store the code as it is.
  try {
    if (key) await deliver(context.ports, contact, {key, ...codeMessage(code, language)});
  } catch (error) {
    logFailure('A code was not sent', {kind: contact.kind}, error);
    await context.db.doc(path).update({latest: null});
    refuse('notDelivered');
  }
  return {contact, resendAt: at + figures.RESEND_WAIT};
}

/** Uses the code up, or refuses. A wrong guess is counted before it is answered. */
export async function spendCode(context: Context, {contact, userId}: Purpose, code: string) {
  const path = pathOf(contact);
  const missed = await transact(context, async ({records, load}) => {
    await load(path);
    const codes = records.find(path);
    const latest = codes?.latest;
    if (!latest || latest.userId !== userId || records.now >= latest.at + figures.CODE_LIFE) {
      refuse('codeExpired');
    }
    if (latest.triesLeft === 0) refuse('codeLocked');

    const right = timingSafeEqual(
      await hashOf(code, latest.id),
      Buffer.from(latest.hash, 'base64'),
    );
    codes.latest = right ? null : {...latest, triesLeft: latest.triesLeft - 1};
    return codes.latest;
  });
  if (missed) refuse(missed.triesLeft > 0 ? 'codeWrong' : 'codeLocked', {left: missed.triesLeft});
}
