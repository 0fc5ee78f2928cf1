/** One user's unsent messages: saved first, and then sent one at a time in the order written. */
import * as z from 'zod';
import {MAX_UNSENT_MESSAGES, MAX_UNSENT_PHOTOS} from '../../domain/model/chat';
import {refuse} from '../../domain/refusal';
import {DAY, SECOND} from '../../domain/time';
import {platform} from '../platform/current';
import {deliver, newDocumentId, parcelSchema, type Parcel} from './chat';
import {serverNow} from './clock';
import {forget, readSaved, save, savedKeys} from './storage';

const RETRY_PAUSE = 2 * SECOND;
/** A pro who lost the booking can't open its chat to remove what failed there. */
const FAILED_LIFE = 7 * DAY;

// Each message is its own record: Android can't read one over 2 MB, and a bad one costs only itself.
const FOLDER = 'outbox/';

const unsentSchema = parcelSchema.extend({
  /** Rises with each message, even if the clock is put back. */
  queuedAt: z.number(),
  failedAt: z.number().nullable(),
});
export type Unsent = z.infer<typeof unsentSchema>;

export type Outbox = ReturnType<typeof openOutbox>;

export function openOutbox(uid: string, onChange: (queue: Unsent[]) => void) {
  let queue: Unsent[] = [];
  let open = true;
  let sending = false;
  const {reportCrash} = platform();

  function show(next: Unsent[]) {
    queue = next.sort((a, b) => a.queuedAt - b.queuedAt);
    if (open) onChange(queue);
  }
  const without = (id: string) => queue.filter(message => message.id !== id);

  async function keep(message: Unsent) {
    show([...without(message.id), message]);
    // With no room on the device, the message is still sent from memory.
    if (open) await save(uid, FOLDER + message.id, message).catch(reportCrash);
  }

  async function remove(id: string) {
    show(without(id));
    await forget(uid, FOLDER + id).catch(reportCrash);
  }

  async function sendAll(): Promise<void> {
    const next = queue.find(({failedAt}) => failedAt === null);
    if (!next || !open || sending) return;
    sending = true;
    const outcome = await deliver(next);
    if (outcome === 'stored') await remove(next.id);
    else if (outcome === 'refused') await keep({...next, failedAt: serverNow()});
    else await new Promise<void>(resume => setTimeout(resume, RETRY_PAUSE));
    sending = false;
    return sendAll();
  }

  async function restore() {
    const keys = (await savedKeys(uid)).filter(key => key.startsWith(FOLDER));
    const restored: Unsent[] = [];
    for (const key of keys) {
      const {data} = unsentSchema.safeParse(await readSaved(uid, key));
      if (data && serverNow() < (data.failedAt ?? Infinity) + FAILED_LIFE) restored.push(data);
      else await forget(uid, key);
    }
    show(restored);
    sendAll().catch(reportCrash);
  }
  const ready = restore().catch(reportCrash);

  async function enqueue(parcel: Parcel) {
    const queuedAt = Math.max(serverNow(), (queue.at(-1)?.queuedAt ?? 0) + 1);
    await keep({...parcel, queuedAt, failedAt: null});
    sendAll().catch(reportCrash);
  }

  return {
    /** Resolves once the message is on the device. A full queue refuses it. */
    async send(message: Omit<Parcel, 'id' | 'senderId'>): Promise<void> {
      await ready;
      if (queue.length >= MAX_UNSENT_MESSAGES) refuse('tooManyUnsent', {max: MAX_UNSENT_MESSAGES});
      if (message.photo && queue.filter(({photo}) => photo).length >= MAX_UNSENT_PHOTOS) {
        refuse('tooManyUnsentPhotos', {max: MAX_UNSENT_PHOTOS});
      }
      await enqueue({...message, id: newDocumentId(), senderId: uid});
    },
    /** Puts a failed message at the back of the queue. */
    retry: enqueue,
    remove,
    close: () => void (open = false),
  };
}
