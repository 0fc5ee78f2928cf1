import type {Task, Work} from '../../../domain/model/work';
import {paths} from '../../../domain/paths';
import type {Context, TaskHandler} from './context';
import {logFailure} from './log';

async function bookingCodeOf({db}: Context, work: Work): Promise<string | undefined> {
  if ('notification' in work) return work.notification.booking?.code;
  if (!('bookingId' in work)) return undefined;
  return (await db.doc(paths.booking(work.bookingId)).get()).get('code');
}

/** Tries an owed task once. If it fails it stays owed, and the sweep comes back to it. */
export async function doWork(context: Context, work: Work): Promise<void> {
  const handler = context.tasks[work.kind] as TaskHandler<Task['kind']>;
  try {
    const outcome = await handler(context, work);
    if (outcome !== 'standing') await context.db.doc(paths.work(work.id)).delete();
  } catch (error) {
    const booking = await bookingCodeOf(context, work).catch(() => undefined);
    logFailure('Owed work failed', {kind: work.kind, workId: work.id, booking}, error);
  }
}
